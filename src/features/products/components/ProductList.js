import { router } from 'expo-router';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareSpreadsheet } from '../../../api/useShareSpreadsheet';
import { useSearch } from '../../../session/search';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { SearchField } from '../../../ui/SearchField';
import { showErrorToast } from '../../../ui/Toast';
import { PricingHeader } from '../../supplies/components/PricingHeader';
import { useMarginAlert, useProducts } from '../api';
import { MarginAlert } from './MarginAlert';
import { ProductRow } from './ProductRow';

const SORT_ICONS = { name: ArrowDownAZ, price: Tag, profit: TrendingUp };

const openNewProduct = () => router.push('/products/new');

/** The Products half of the Pricing tab. `switcher` is the control between the two halves. */
export function ProductList({ switcher }) {
  const { t } = useTranslation('products');
  const search = useSearch('products');
  const [sort, setSort] = useState('name');
  const products = useProducts({ q: search.query, sort });
  const alert = useMarginAlert();
  const exportPrices = useShareSpreadsheet({
    path: '/products/export',
    title: t('list.exportName'),
    onError: showErrorToast,
  });
  const sortOptions = Object.entries(SORT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`sort.${value}`),
  }));

  return (
    <>
      <PricingHeader
        title={t('title')}
        addLabel={t('list.add')}
        onAdd={openNewProduct}
        sort={{ options: sortOptions, value: sort, onChange: setSort }}
        isBusy={exportPrices.isPending}
        actions={[
          {
            icon: SlidersHorizontal,
            title: t('defaults.title'),
            onPress: () => router.push('/settings/pricing'),
          },
          { icon: FileDown, title: t('list.export'), isWrite: true, onPress: exportPrices.mutate },
        ]}
      />
      <View className="gap-3 px-4 pb-3">
        {switcher}
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('list.search')}
        />
      </View>
      <PagedList
        key={sort}
        query={{ ...products, refetch: () => Promise.all([products.refetch(), alert.refetch()]) }}
        searchQuery={search.query}
        header={
          alert.data?.productCount && !search.query ? <MarginAlert alert={alert.data} /> : null
        }
        empty={
          <EmptyState
            icon={Scissors}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              title: t('list.addFirst'),
              icon: Plus,
              isWrite: true,
              onPress: openNewProduct,
            }}
          />
        }
        renderItem={(product) => (
          <ProductRow product={product} onPress={() => router.push(`/products/${product.id}`)} />
        )}
      />
    </>
  );
}
