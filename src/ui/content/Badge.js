import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { mergeClasses, TONES } from '../theme';

export function Badge({ label, tone = 'neutral', icon, className }) {
  const { background, text, color } = TONES[tone];
  return (
    <View
      className={mergeClasses(
        'min-h-[22px] min-w-[22px] max-w-full flex-row items-center justify-center gap-1 rounded-bubble px-2',
        background,
        className,
      )}
    >
      {icon ? <Icon icon={icon} size={12} color={color} /> : null}
      <Text
        variant="caption"
        numberOfLines={2}
        className={mergeClasses('shrink font-semibold', text)}
      >
        {label}
      </Text>
    </View>
  );
}
