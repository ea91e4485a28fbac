import { router } from 'expo-router';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { useSearch, useStoredChoice } from '../../../session/search';
import { EmptyState } from '../../../ui/content/EmptyState';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { PagedList } from '../../../ui/layout/PagedList';
import { PricingHeader } from '../../supplies/components/PricingHeader';
import { useMarginAlert, usePricingDefaults, useProducts } from '../api';
import { MarginAlert } from './MarginAlert';
import { ProductRow } from './ProductRow';

const SORT_ICONS = { name: ArrowDownAZ, price: Tag, profit: TrendingUp };

const openNewProduct = () => router.push('/products/new');
const openDefaults = () => router.push('/settings/pricing');

/** The Products segment of the Pricing tab. */
export function ProductList() {
  const { t } = useTranslation('products');
  const search = useSearch('products');
  const [sort, setSort] = useStoredChoice('products:sort', 'name');
  const products = useProducts({ q: search.query, sort });
  const alert = useMarginAlert();
  // A new product starts from the defaults, which are not stored on the device.
  usePricingDefaults();

  return (
    <>
      <PricingHeader
        resource="products"
        search={search}
        sort={{ icons: SORT_ICONS, value: sort, onChange: setSort }}
        menuAction={{ icon: SlidersHorizontal, title: t('defaults.title'), onPress: openDefaults }}
      />
      <PagedList
        key={`${sort} ${search.query}`}
        query={{ ...products, refetch: () => Promise.all([products.refetch(), alert.refetch()]) }}
        searchQuery={search.query}
        header={alert.data?.productCount ? <MarginAlert alert={alert.data} /> : null}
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
          <ProductRow product={product} {...buildLinkProps('product', product.id, product.name)} />
        )}
      />
    </>
  );
}
