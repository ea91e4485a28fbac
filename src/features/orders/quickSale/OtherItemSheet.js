import { useTranslation } from 'react-i18next';

import { createDecimalRules, createTextRules } from '../../../lib/formRules';
import { parseMoneyInput } from '../../../lib/numberInput';
import { FormField } from '../../../ui/forms/FormField';
import { FormSheet } from '../../../ui/forms/FormSheet';

export function OtherItemSheet({ visible, currency, onAdd, onClose }) {
  const { t } = useTranslation('quickSale');
  return (
    <FormSheet
      visible={visible}
      title={t('otherTitle')}
      submitLabel={t('addItem')}
      createValues={() => ({ unitPrice: '', description: '' })}
      onSubmit={({ description, unitPrice }) =>
        onAdd({
          description: description.trim() || t('other'),
          unitPrice: parseMoneyInput(unitPrice).value,
        })
      }
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <FormField
            control={control}
            name="unitPrice"
            rules={createDecimalRules(currency.limits)}
            label={t('price')}
            prefix={currency.symbol}
            inputMode="decimal"
            autoFocus
          />
          <FormField
            control={control}
            name="description"
            rules={createTextRules({ maxLength: 500, isOptional: true })}
            label={t('description')}
            placeholder={t('sales:optional')}
          />
        </>
      )}
    </FormSheet>
  );
}
