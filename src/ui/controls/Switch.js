import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mergeClasses } from '../theme';
import { ANIMATION_DURATION_MS } from '../tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 18;

export function Switch({ label, value, onChange, ...props }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={8}
      onPress={() => onChange(!value)}
      className={mergeClasses(
        'h-[30px] w-12 rounded-full p-0.5',
        value ? 'bg-accent' : 'bg-border',
      )}
      {...props}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[26px] w-[26px] rounded-full bg-on-inverse" />
      </Animated.View>
    </Touchable>
  );
}
