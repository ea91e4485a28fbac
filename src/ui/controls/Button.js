import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { mergeClasses, useColors } from '../theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-accent', text: 'text-on-accent', color: 'on-accent' },
  secondary: { background: 'bg-muted', text: 'text-foreground', color: 'foreground' },
  surface: { background: 'bg-surface', text: 'text-foreground', color: 'foreground' },
  danger: { background: 'bg-danger-soft', text: 'text-danger', color: 'danger' },
  plain: { background: 'bg-transparent', text: 'text-foreground', color: 'foreground' },
};

export function Button({
  title,
  icon,
  variant = 'primary',
  isLoading,
  onPress,
  className,
  ...props
}) {
  const { background, text, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={title}
      aria-busy={Boolean(isLoading)}
      onPress={isLoading ? undefined : onPress}
      className={mergeClasses(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-sheet px-4 py-1',
        background,
        className,
      )}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} aria-hidden /> : null}
      {icon && !isLoading ? <Icon icon={icon} size={18} color={color} /> : null}
      <Text
        variant="strong"
        maxFontSizeMultiplier={1.4}
        className={mergeClasses('shrink text-center font-bold', text)}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** A 44-point circular action. `label` is its accessible name. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  hasDot,
  isLoading,
  className,
  ...props
}) {
  const { background, color } = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        background,
        className,
      )}
      {...props}
      onPress={isLoading ? undefined : props.onPress}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon icon={icon} color={color} />
      )}
      {hasDot ? (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-surface bg-accent" />
      ) : null}
    </Touchable>
  );
}

/** A text action in the accent colour, such as "+ Add supply". */
export function LinkButton({ title, className, ...props }) {
  return (
    <Touchable className={mergeClasses('min-h-11 justify-center px-1', className)} {...props}>
      <Text className="font-semibold text-accent-text">{title}</Text>
    </Touchable>
  );
}
