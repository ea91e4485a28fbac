import { memo } from 'react';
import { View } from 'react-native';

import { mergeClasses, TONES, useColors } from '../theme';

/** A decorative Lucide icon. `color` is a token name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
}) {
  const value = useColors()[color];
  return (
    <Glyph
      size={size}
      color={value}
      fill={isFilled ? value : 'none'}
      strokeWidth={1.9}
      aria-hidden
    />
  );
});

export function IconCircle({ icon, tone = 'neutral', size = 38, iconSize = size / 2, className }) {
  return (
    <View
      className={mergeClasses(
        'items-center justify-center rounded-full',
        TONES[tone].background,
        className,
      )}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={iconSize} color={TONES[tone].color} />
    </View>
  );
}
