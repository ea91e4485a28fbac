import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { goBack } from '../../../lib/navigation';
import { useCurrency } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { updateProduct, useProducts } from '../api';
import { ProductRow } from '../components/ProductRow';

export function BelowMarginScreen() {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const products = useProducts({ belowMargin: true, sort: 'name' });
  const priceReset = useAction(async (productId) => {
    const { name, pricing } = await updateProduct(productId, { customPrice: null });
    showToast(t('review.taken', { name, price: format(pricing.price) }));
  });

  function renderProduct(product) {
    return (
      <View>
        <ProductRow product={product} onPress={() => router.push(`/products/${product.id}`)} />
        <Button
          title={t('review.take', { price: format(product.pricing.price) })}
          variant="secondary"
          isWrite
          isLoading={priceReset.runningArgument === product.id}
          onPress={() => priceReset.run(product.id)}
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
          products.data?.items.length ? (
            <Text className="px-1 text-secondary">{t('review.intro')}</Text>
          ) : null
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
