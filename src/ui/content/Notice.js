import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { mergeClasses, TONES, useIsLargeText } from '../theme';
import { Touchable } from '../controls/Touchable';

/**
 * A tinted message. With `onPress` it is a button; `action` is a control at its right.
 * `isPinned` is for one outside the scrolling content, whose text grows less to leave that visible.
 */
export function Notice({
  tone = 'accent',
  icon,
  title,
  message,
  action,
  isPinned = false,
  onPress,
  className,
}) {
  const { background, text, color } = TONES[tone];
  const Container = onPress ? Touchable : View;
  const isCalm = tone === 'accent' || tone === 'neutral';
  const isLargeText = useIsLargeText();
  const textProps = {
    className: isCalm ? undefined : text,
    maxFontSizeMultiplier: isPinned ? 1.3 : 2,
  };
  return (
    <Container
      onPress={onPress}
      role={onPress ? 'button' : tone === 'danger' ? 'alert' : undefined}
      className={mergeClasses(
        'flex-row items-center gap-3 px-4 py-3',
        title ? 'rounded-card' : 'rounded-picture',
        background,
        className,
      )}
    >
      {icon && !isLargeText ? <Icon icon={icon} color={color} /> : null}
      <View className="flex-1 gap-px">
        {title ? (
          <Text variant="strong" {...textProps}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" {...textProps}>
            {message}
          </Text>
        ) : null}
        {action && isLargeText ? <View className="items-start py-3">{action}</View> : null}
      </View>
      {isLargeText ? null : action}
      {onPress ? <Icon icon={ChevronRight} size={18} color={color} /> : null}
    </Container>
  );
}
