import { useTranslation } from 'react-i18next';

import { createDecimalRules, PERCENTAGE_LIMITS } from '../../../lib/formRules';
import { Section } from '../../../ui/content/Section';
import { FormField } from '../../../ui/forms/FormField';
import { NumberRow } from '../../../ui/forms/NumberRow';
import { PriceFields } from '../../sales/components/PriceFields';
import { DraftTotals } from './DraftTotals';

export function DraftPrice({ form, currency }) {
  const { t } = useTranslation('quotes');
  return (
    <Section title={t('sales:price')}>
      <PriceFields form={form} currency={currency}>
        <FormField
          as={NumberRow}
          control={form.control}
          name="depositPct"
          rules={createDecimalRules({ ...PERCENTAGE_LIMITS, isOptional: true })}
          label={t('terms.deposit')}
          suffix="%"
        />
      </PriceFields>
      <DraftTotals control={form.control} currency={currency} />
    </Section>
  );
}
