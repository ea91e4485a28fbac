import Lock from 'lucide-react-native/icons/lock';
import { useWindowDimensions, View } from 'react-native';

import { formatNumber } from '../../../lib/money';
import { Icon } from '../../../ui/content/Icon';
import { SkeletonBlock } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { mergeClasses, useIsLargeText } from '../../../ui/theme';

// Below this width, a third of it would break a module's name.
const THREE_COLUMN_MIN_WIDTH = 375;

function TileText({ title, caption, isLocked, className }) {
  return (
    <View className={className}>
      <Text
        variant="strong"
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isLocked && 'text-secondary'}
      >
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" numberOfLines={2}>
          {caption}
        </Text>
      ) : (
        <SkeletonBlock className="my-1 h-2.5 w-2/3" />
      )}
    </View>
  );
}

/** With large text, a tile is a full-width row, with its text between the icon and the count. */
export function ModuleTile({ isLocked = false, icon, title, caption, count, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const columnClass = width / fontScale < THREE_COLUMN_MIN_WIDTH ? 'basis-[45%]' : 'basis-[30%]';
  const textProps = { title, caption, isLocked };
  return (
    <Touchable
      aria-label={[title, caption, count].filter((part) => part !== undefined).join(', ')}
      onPress={onPress}
      className={mergeClasses(
        'min-h-24 grow flex-col-reverse gap-2 rounded-bubble border-[1.5px] px-2 py-2.5',
        isLargeText ? 'basis-full justify-center px-3.5' : [columnClass, 'justify-end'],
        isLocked ? 'border-dashed border-stitch' : 'border-transparent bg-surface',
      )}
    >
      {isLargeText ? null : <TileText {...textProps} />}
      <View className="min-h-[25px] flex-row items-center justify-between gap-3">
        <Icon icon={icon} color={isLocked ? 'secondary' : 'foreground'} />
        {isLargeText ? <TileText {...textProps} className="flex-1" /> : null}
        {isLocked ? <Icon icon={Lock} size={16} color="secondary" /> : null}
        {count === undefined ? null : <Text variant="heading">{formatNumber(count)}</Text>}
      </View>
    </Touchable>
  );
}
