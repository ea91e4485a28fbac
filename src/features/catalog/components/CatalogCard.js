import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOptimisticValue } from '../../../api/optimistic';
import { Icon } from '../../../ui/content/Icon';
import { Picture } from '../../../ui/content/Picture';
import { Row } from '../../../ui/content/Row';
import { Skeleton, SkeletonBlock } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';

function useItemProps({ id, title, description, ...item }) {
  const { t } = useTranslation('catalog');
  const isFavourite = useOptimisticValue('favourite', id, item.isFavourite);
  return {
    isFavourite,
    'aria-label': t(isFavourite ? 'favouriteItem' : 'item', { title, description }),
    onPress: () => router.push(`/catalog/${id}`),
  };
}

function FavouriteIcon() {
  return <Icon icon={Heart} size={16} color="accent-text" isFilled />;
}

/** Replaces the card when the text is too large for two columns. */
export function CatalogRow({ item }) {
  const { isFavourite, ...buttonProps } = useItemProps(item);
  return (
    <Row
      {...buttonProps}
      leading={<Picture url={item.imageUrl} size={72} />}
      title={item.title}
      titleAccessory={isFavourite ? <FavouriteIcon /> : null}
      subtitle={item.description}
    />
  );
}

export function CatalogCard({ item }) {
  const { isFavourite, ...buttonProps } = useItemProps(item);
  return (
    <Touchable {...buttonProps} className="flex-1 overflow-hidden rounded-card bg-surface">
      <Picture url={item.imageUrl} className="aspect-[8/7] w-full rounded-none" />
      {isFavourite ? (
        <View className="absolute right-2.5 top-2.5 rounded-full bg-surface p-2">
          <FavouriteIcon />
        </View>
      ) : null}
      <View className="gap-0.5 px-3.5 pb-3.5 pt-2.5">
        <Text variant="strong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {item.description}
        </Text>
      </View>
    </Touchable>
  );
}

export function CatalogSkeleton() {
  return (
    <Skeleton>
      <View className="flex-row flex-wrap gap-2.5">
        {[0, 1, 2, 3].map((index) => (
          <View
            key={index}
            className="grow basis-[45%] gap-3 overflow-hidden rounded-card bg-surface pb-5"
          >
            <SkeletonBlock className="h-36 rounded-none" />
            <SkeletonBlock className="mx-3.5 w-2/3" />
            <SkeletonBlock className="mx-3.5 h-2.5 w-1/2" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
