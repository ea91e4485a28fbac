import Reply from 'lucide-react-native/icons/reply';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconCircle } from '../../../../ui/content/Icon';
import { ANIMATION_DURATION_MS } from '../../../../ui/tokens';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 72;
// The screen's left edge belongs to the system's back gesture.
const BACK_GESTURE_WIDTH = 24;
const ICON_STYLE = { position: 'absolute', top: 0, bottom: 0, left: 16, justifyContent: 'center' };

export function SwipeToReply({ isEnabled, onReply, children }) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(Math.min(Math.max(event.translationX, 0), MAX_DISTANCE)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX >= REPLY_DISTANCE) scheduleOnRN(onReply);
    })
    .onFinalize(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: offset.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="overflow-hidden">
        <Animated.View style={[ICON_STYLE, iconStyle]}>
          <IconCircle icon={Reply} tone="accent" size={32} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
