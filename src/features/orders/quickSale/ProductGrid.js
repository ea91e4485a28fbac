import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../lib/money';
import { Badge } from '../../../ui/content/Badge';
import { Icon } from '../../../ui/content/Icon';
import { Picture } from '../../../ui/content/Picture';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { mergeClasses, useIsLargeText, useIsNarrowWindow } from '../../../ui/theme';

function GridCell({ className, ...props }) {
  return (
    <View className={useIsLargeText() ? 'w-1/2 p-1' : 'w-1/3 p-1'}>
      <Touchable
        className={mergeClasses('grow overflow-hidden rounded-bubble border-2', className)}
        {...props}
      />
    </View>
  );
}

/** `products` in the order of their first rendering, since each sale can change their ranking. */
function useStableOrder(products) {
  const [initialIds] = useState(() => products.map(({ id }) => id));
  const getIndex = ({ id }) =>
    initialIds.includes(id) ? initialIds.indexOf(id) : initialIds.length;
  return [...products].sort((first, second) => getIndex(first) - getIndex(second));
}

/** `getCount(product)` is its quantity in the sale. */
export function ProductGrid({ products, currency, getCount, onAdd, onAddOther }) {
  const { t } = useTranslation('quickSale');
  const separator = useIsNarrowWindow() ? '\n' : ' · ';
  const orderedProducts = useStableOrder(products);

  function formatCaption({ sellingPrice, onHand }) {
    const price = currency.format(sellingPrice);
    if (!onHand) return price;
    const count = Math.max(Number(onHand), 0);
    return price + separator + t('left', { count, quantity: formatNumber(count) });
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {orderedProducts.map((product) => (
        <GridCell
          key={product.id}
          className={
            getCount(product) ? 'border-foreground bg-surface' : 'border-surface bg-surface'
          }
          onPress={() => onAdd(product)}
        >
          <Picture
            url={product.photoUrl}
            name={product.name}
            className="aspect-[5/4] rounded-none"
          />
          <View className="p-2">
            <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.6}>
              {product.name}
            </Text>
            <Text variant="caption">{formatCaption(product)}</Text>
          </View>
          {getCount(product) ? (
            <Badge
              label={String(getCount(product))}
              tone="solid"
              className="absolute right-1.5 top-1.5"
            />
          ) : null}
        </GridCell>
      ))}
      <GridCell
        className="min-h-28 items-center justify-center gap-1 border-dashed border-border"
        onPress={onAddOther}
      >
        <Icon icon={PenLine} />
        <Text variant="label">{t('other')}</Text>
      </GridCell>
    </View>
  );
}
