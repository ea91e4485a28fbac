import { useTranslation } from 'react-i18next';

import { createDecimalRules } from '../../../lib/formRules';
import { useHasModule } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { FormField } from '../../../ui/forms/FormField';
import { NumberRow } from '../../../ui/forms/NumberRow';
import { useOptionalFields } from '../useOptionalFields';
import { AddFieldsRow } from './AddFieldsRow';
import { DiscountField } from './DiscountField';
import { TaxRow } from './TaxRow';
import { WholesaleRow } from './WholesaleRow';

/** The card of everything that changes a sale's total besides its lines. `children` are more rows. */
export function PriceFields({ form, currency, children }) {
  const { t } = useTranslation('sales');
  const hasPricing = useHasModule('pricing');
  const fields = useOptionalFields(form.control, {
    shipping: t('shipping'),
    taxPct: t('tax.title'),
    ...(hasPricing && { isWholesale: t('wholesale.label') }),
  });
  return (
    <RowGroup>
      <DiscountField control={form.control} currency={currency} />
      {children}
      {fields.isShown('shipping') ? (
        <FormField
          as={NumberRow}
          control={form.control}
          name="shipping"
          rules={createDecimalRules({ ...currency.limits, isOptional: true })}
          label={t('shipping')}
          prefix={currency.symbol}
        />
      ) : null}
      {fields.isShown('taxPct') ? <TaxRow form={form} /> : null}
      {fields.isShown('isWholesale') ? <WholesaleRow form={form} currency={currency} /> : null}
      {fields.hiddenLabels.length > 0 ? <AddFieldsRow {...fields} /> : null}
    </RowGroup>
  );
}
