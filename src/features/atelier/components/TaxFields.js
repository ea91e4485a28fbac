import { useTranslation } from 'react-i18next';

import { createDecimalRules, createTextRules, TAX_RATE_LIMITS } from '../../../lib/formRules';
import { RowGroup } from '../../../ui/content/Card';
import { FieldRow } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { SwitchRow } from '../../../ui/forms/SwitchRow';

const NAMES = {
  pct: 'taxPct',
  label: 'taxLabel',
  isIncluded: 'isTaxIncluded',
  isShippingTaxed: 'isShippingTaxed',
};

/** The fields of a tax, in a sale or, under other `names`, in the atelier's defaults. */
export function TaxFields({ control, names = NAMES }) {
  const { t } = useTranslation('atelier');
  return (
    <>
      <FieldRow>
        <FormField
          control={control}
          name={names.pct}
          rules={createDecimalRules({ ...TAX_RATE_LIMITS, isOptional: true })}
          label={t('tax.rate')}
          placeholder="0"
          suffix="%"
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormField
          control={control}
          name={names.label}
          rules={createTextRules({ maxLength: 30, isOptional: true })}
          label={t('tax.label')}
          placeholder={t('tax.labelPlaceholder')}
        />
      </FieldRow>
      <RowGroup>
        <FormField
          as={SwitchRow}
          control={control}
          name={names.isIncluded}
          label={t('tax.isIncluded')}
          hint={t('tax.isIncludedHint')}
        />
        <FormField
          as={SwitchRow}
          control={control}
          name={names.isShippingTaxed}
          label={t('tax.isShippingTaxed')}
        />
      </RowGroup>
    </>
  );
}
