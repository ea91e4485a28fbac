import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '../../../api/queryKeys';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { SearchField } from '../../../ui/controls/SearchField';
import { useProducts } from '../api';
import { ProductRow } from './ProductRow';

/**
 * A searchable list of products, for a Sheet with `hasList`. With `isSellable` false it also
 * has those that are only components.
 * @param {{onSelect: (product: import('../api').Schemas['ProductListItem']) => void}} props
 */
export function ProductPicker({ isSellable = true, disabledIds = [], onSelect }) {
  const { t } = useTranslation('products');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const products = useProducts({ q: query, sort: 'name', isSellable }, queryKeys.products.picker);
  return (
    <>
      <View className="px-5 pb-3">
        <SearchField value={text} onChangeText={setText} placeholder={t('list.search')} />
      </View>
      <PagedList
        query={products}
        searchQuery={query}
        horizontalInset={20}
        empty={
          <EmptyState
            icon={Scissors}
            title={t('list.emptyTitle')}
            message={t('list.pickerEmptyMessage')}
          />
        }
        renderItem={(product) => (
          <ProductRow
            product={product}
            disabled={disabledIds.includes(product.id)}
            onPress={() => onSelect(product)}
          />
        )}
      />
    </>
  );
}
