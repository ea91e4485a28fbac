import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon, IconCircle } from './Icon';
import { Text } from './Text';
import { mergeClasses, useIsLargeText } from '../theme';
import { Touchable } from '../controls/Touchable';

/**
 * A list row. With `onPress` the whole row is a button, so `trailing` must not be a control.
 * `trailing` moves below the text when it would leave the text too narrow.
 */
export function Row({
  leading,
  title,
  titleAccessory,
  titleLines = 2,
  subtitle,
  subtitleLines = 1,
  trailing,
  hasChevron = false,
  isDestructive = false,
  children,
  className,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const isLargeText = useIsLargeText();
  return (
    <Container
      className={mergeClasses(
        'min-h-[52px] flex-row items-center gap-3 px-4',
        subtitle ? 'py-3' : 'py-2',
        className,
      )}
      {...props}
    >
      {leading}
      <View
        className={mergeClasses(
          'flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1',
          !isLargeText && 'justify-end',
        )}
      >
        <View className={mergeClasses('grow gap-px', isLargeText ? 'basis-[65%]' : 'basis-[88px]')}>
          <View
            className={mergeClasses('flex-row items-center gap-x-2', isLargeText && 'flex-wrap')}
          >
            <Text
              variant="strong"
              numberOfLines={isLargeText ? titleLines * 2 : titleLines}
              className={mergeClasses('min-w-0 shrink', isDestructive && 'text-danger')}
            >
              {title}
            </Text>
            {titleAccessory}
          </View>
          {subtitle ? (
            <Text variant="small" numberOfLines={isLargeText ? subtitleLines * 3 : subtitleLines}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} size={18} color="secondary" /> : null}
    </Container>
  );
}

/** A decorative IconCircle, which gives its width to the title when text is large. */
export function RowIcon(props) {
  return useIsLargeText() ? null : <IconCircle {...props} />;
}

/** A row's time, over `children` such as a Badge. With large text, they get a line of their own. */
export function RowTime({ time, children }) {
  const layout = useIsLargeText()
    ? 'w-full flex-row flex-wrap items-center gap-x-2'
    : 'items-end gap-1 self-start';
  return (
    <View className={layout}>
      <Text variant="caption">{time}</Text>
      {children}
    </View>
  );
}

/** A row's figure, over a caption or over `children` such as a Badge. */
export function RowValue({ value, caption, children }) {
  const isLargeText = useIsLargeText();
  const layout = isLargeText ? 'flex-row flex-wrap items-center gap-x-2' : 'items-end gap-px';
  return (
    <View className={mergeClasses('max-w-full', layout)}>
      <Text
        variant="strong"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit={isLargeText}
        className="max-w-full"
      >
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {children}
    </View>
  );
}
