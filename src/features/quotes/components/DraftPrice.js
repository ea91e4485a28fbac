import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDecimalRules, PERCENTAGE_LIMITS } from '../../../lib/formRules';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { FormField } from '../../../ui/forms/FormField';
import { NumberRow } from '../../../ui/forms/NumberRow';
import { PriceFields } from '../../sales/components/PriceFields';
import { calculateSaleTotals } from '../../sales/saleForm';
import { DraftTotals } from './DraftTotals';

/** In the section's header, because its rows push the totals card out of view. */
function RunningTotal({ control, currency }) {
  const { t } = useTranslation('quotes');
  const { total } = calculateSaleTotals(useWatch({ control }), currency);
  return (
    <Text variant="strong" isTabular className="px-1">
      {t('editor.total', { amount: currency.format(total) })}
    </Text>
  );
}

export function DraftPrice({ form, currency }) {
  const { t } = useTranslation('quotes');
  return (
    <Section
      title={t('sales:price')}
      action={<RunningTotal control={form.control} currency={currency} />}
    >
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
