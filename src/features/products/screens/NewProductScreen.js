import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../../ui/layout/EditorScreen';
import { usePricingDefaults } from '../api';
import { ProductEditor } from '../components/ProductEditor';

export function NewProductScreen() {
  const { t } = useTranslation('products');
  const query = usePricingDefaults();
  return (
    <EditorScreen query={query} overline={t('form.overline')} title={t('form.newTitle')}>
      {() => <ProductEditor query={query} />}
    </EditorScreen>
  );
}
