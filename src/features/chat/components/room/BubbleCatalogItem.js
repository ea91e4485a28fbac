import { router } from 'expo-router';

import { Touchable } from '../../../../ui/controls/Touchable';
import { mergeClasses } from '../../../../ui/theme';
import { CatalogItemSummary, useSharedItem } from '../CatalogItemSummary';

export function BubbleCatalogItem({ sharedItem, isInverse, insetClassName, onLongPress }) {
  const item = useSharedItem(sharedItem);
  return (
    <Touchable
      className={mergeClasses('mx-2 mt-1 rounded-xl py-2 pl-2 pr-4', insetClassName)}
      onPress={() => item.isDeleted || router.push(`/catalog/${item.id}`)}
      onLongPress={onLongPress}
    >
      <CatalogItemSummary item={item} isInverse={isInverse} />
    </Touchable>
  );
}
