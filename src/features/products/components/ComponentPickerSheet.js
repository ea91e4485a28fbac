import { useTranslation } from 'react-i18next';

import { Text } from '../../../ui/content/Text';
import { useAction } from '../../../ui/controls/useAction';
import { Sheet } from '../../../ui/overlays/Sheet';
import { fetchDirectCost } from '../api';
import { ProductPicker } from './ProductPicker';

/** Chooses a product to put inside another. `onAdd` gets its line, and should close the sheet. */
export function ComponentPickerSheet({ visible, excludedIds, onAdd, onClose }) {
  const { t } = useTranslation('products');
  const addition = useAction(async ({ id }) => {
    const product = await fetchDirectCost(id);
    onAdd({ product, unit: product.batchUnit });
  });
  return (
    <Sheet visible={visible} title={t('components.pickerTitle')} hasList onClose={onClose}>
      <Text variant="small" className="px-5 pb-3">
        {t('components.hint')}
      </Text>
      <ProductPicker isSellable={false} disabledIds={excludedIds} onSelect={addition.run} />
    </Sheet>
  );
}
