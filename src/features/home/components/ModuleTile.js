import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { formatNumber } from '../../../lib/money';
import { Icon, IconCircle } from '../../../ui/content/Icon';
import { SkeletonBlock } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { mergeClasses, useIsLargeText } from '../../../ui/theme';
import { Touchable } from '../../../ui/controls/Touchable';

const VARIANTS = {
  featured: {
    container: 'border-transparent bg-inverse',
    title: 'text-on-inverse',
    caption: 'text-on-inverse-secondary',
    markColor: 'on-inverse-secondary',
  },
  plain: { container: 'border-transparent bg-surface', markColor: 'foreground' },
  locked: {
    container: 'border-dashed border-stitch',
    title: 'text-secondary',
    markColor: 'secondary',
  },
};

export function ModuleTile({ variant, icon, title, caption, count, onPress }) {
  const classes = VARIANTS[variant];
  const isLocked = variant === 'locked';
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={[title, caption, count].filter((part) => part !== undefined).join(', ')}
      onPress={onPress}
      className={mergeClasses(
        'min-h-28 grow flex-col-reverse justify-between gap-2 rounded-card border-[1.5px] p-3',
        isLargeText ? 'basis-full' : 'basis-[45%]',
        classes.container,
      )}
    >
      <View>
        <Text variant="strong" className={classes.title}>
          {title}
        </Text>
        {caption ? (
          <Text variant="small" numberOfLines={2} className={classes.caption}>
            {caption}
          </Text>
        ) : (
          <SkeletonBlock
            className={mergeClasses(
              'my-1 h-2.5 w-2/3',
              variant === 'featured' && 'bg-inverse-muted',
            )}
          />
        )}
      </View>
      <View className="flex-row justify-between">
        <IconCircle
          icon={icon}
          tone={variant === 'featured' ? 'solid' : 'neutral'}
          className={isLocked && 'opacity-50'}
        />
        {count === undefined ? (
          <Icon icon={isLocked ? Lock : ArrowUpRight} color={classes.markColor} />
        ) : (
          <Text variant="title" className={classes.title}>
            {formatNumber(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
