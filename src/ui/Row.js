import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { mergeClasses } from './theme';
import { Touchable } from './Touchable';

/** A list row. With `onPress` the whole row is a button, so `trailing` must not be a control. */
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
      <View className="flex-1 gap-px">
        <View className="flex-row items-center gap-2">
          <Text
            variant="strong"
            numberOfLines={titleLines}
            className={mergeClasses('shrink', isDestructive && 'text-danger')}
          >
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle ? (
          <Text variant="small" numberOfLines={subtitleLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron ? <Icon icon={ChevronRight} size={18} color="secondary" /> : null}
    </Container>
  );
}

/** A row's figure, over a caption or over `children` such as a Badge. */
export function RowValue({ value, caption, children }) {
  return (
    <View className="max-w-[55%] items-end gap-px">
      <Text variant="strong" isTabular>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {children}
    </View>
  );
}
