import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDecimalRules, findDecimalError } from '../../../lib/formRules';
import { parseDecimalInput, parseMoneyInput } from '../../../lib/numberInput';
import { useCurrency } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { AmountCard } from '../../../ui/content/Card';
import { FormField } from '../../../ui/forms/FormField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { calculateHourlyRate } from '../pricing';

const HOURS_LIMITS = { decimalPlaces: 2, min: 1, max: 31 * 24 };

function parseRate({ income, hours }, currency) {
  if (findDecimalError(income, currency.limits) || findDecimalError(hours, HOURS_LIMITS))
    return null;
  return calculateHourlyRate(
    parseMoneyInput(income).value,
    parseDecimalInput(hours).value,
    currency,
  );
}

export function RateCalculatorSheet({ visible, onApply, onClose }) {
  const { t } = useTranslation('products');
  const currency = useCurrency();
  const { format, symbol } = currency;
  const { control, handleSubmit } = useForm({
    defaultValues: { income: '', hours: '' },
    mode: 'onTouched',
  });
  const rate = parseRate(useWatch({ control }), currency);
  return (
    <Sheet
      visible={visible}
      title={t('calculator.title')}
      footer={<Button title={t('calculator.apply')} onPress={handleSubmit(() => onApply(rate))} />}
      onClose={onClose}
    >
      <AmountCard overline={t('settings.hourlyRate')} amount={rate ? format(rate) : '—'} />
      <FormField
        control={control}
        name="income"
        rules={createDecimalRules(currency.limits)}
        label={t('calculator.income')}
        prefix={symbol}
        inputMode="decimal"
      />
      <FormField
        control={control}
        name="hours"
        rules={createDecimalRules(HOURS_LIMITS)}
        label={t('calculator.hours')}
        hint={t('calculator.hoursHint')}
        suffix={t('labour.hoursSuffix')}
        inputMode="decimal"
      />
    </Sheet>
  );
}
