import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApiError } from '../../../api/ApiError';
import { goBack } from '../../../lib/navigation';
import { useCurrency } from '../../../session/store';
import { Button, LinkButton } from '../../../ui/controls/Button';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { useAction } from '../../../ui/controls/useAction';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Text } from '../../../ui/content/Text';
import { Notice } from '../../../ui/content/Notice';
import { fetchProduct, updateProduct, useProducts } from '../api';
import { ProductRow } from '../components/ProductRow';

export function BelowMarginScreen() {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const products = useProducts({ belowMargin: true, sort: 'name' });
  // Each is `{product, ownPrice}`: the product as saved, and the price that it had.
  const [takenPrices, setTakenPrices] = useState([]);
  const dropTakenPrice = (list, id) => list.filter(({ product }) => product.id !== id);
  const priceReset = useAction(async ({ id, customPrice }) => {
    // A row has no `version`, and may have been restored from the device.
    const latest = await fetchProduct(id);
    if (![customPrice, null].includes(latest.customPrice)) {
      products.refetch();
      throw new ApiError({ code: 'stale', message: t('review.changed') });
    }
    const product = await updateProduct(id, { customPrice: null, version: latest.version });
    setTakenPrices((list) => [...dropTakenPrice(list, id), { product, ownPrice: customPrice }]);
  });
  const undoing = useAction(async ({ product, ownPrice }) => {
    await updateProduct(product.id, { customPrice: ownPrice });
    setTakenPrices((list) => dropTakenPrice(list, product.id));
  });

  function renderTakenPrice(takenPrice) {
    const { id, name, pricing } = takenPrice.product;
    return (
      <Notice
        key={id}
        tone="success"
        message={t('review.taken', { name, price: format(pricing.price) })}
        action={
          <LinkButton title={t('review.undo')} isWrite onPress={() => undoing.run(takenPrice)} />
        }
      />
    );
  }

  function renderProduct(product) {
    return (
      <View>
        <ProductRow product={product} {...buildLinkProps('product', product.id, product.name)} />
        <Button
          title={t('review.take', { price: format(product.pricing.price) })}
          variant="secondary"
          isWrite
          isLoading={priceReset.runningArgument?.id === product.id}
          onPress={() => priceReset.run(product)}
          className="mx-4 mb-4 min-h-11"
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader hasBack overline={t('title')} title={t('review.title')} />
      <PagedList
        query={products}
        renderItem={renderProduct}
        header={
          <View className="gap-2.5">
            {products.data?.items.length ? (
              <Text className="px-1 text-secondary">{t('review.intro')}</Text>
            ) : null}
            {takenPrices.map(renderTakenPrice)}
          </View>
        }
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
            action={{
              title: t('review.back'),
              variant: 'secondary',
              onPress: () => goBack('/pricing'),
            }}
          />
        }
      />
    </Screen>
  );
}
