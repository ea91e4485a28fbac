import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../ui/layout/EditorScreen';
import { useProduct } from '../api';
import { ProductEditor } from '../components/ProductEditor';

export function ProductScreen() {
  const { t } = useTranslation('products');
  const { id } = useLocalSearchParams();
  const query = useProduct(id);
  return (
    <EditorScreen query={query} overline={t('form.overline')}>
      {(product) => <ProductEditor key={product.id} query={query} />}
    </EditorScreen>
  );
}
