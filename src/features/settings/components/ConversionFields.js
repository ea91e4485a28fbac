import { Fraction } from 'fraction.js';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDecimalRules, findDecimalError } from '../../../lib/formRules';
import { parseDecimalInput } from '../../../lib/numberInput';
import { RowGroup } from '../../../ui/content/Card';
import { RadioRow } from '../../../ui/forms/RadioRow';
import { Field } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';

const RATE_LIMITS = { decimalPlaces: 8, max: 99_999_999, isPositive: true };

/** Asks whether her amounts keep their numbers in `target`, and shows `sample` both ways. */
export function ConversionFields({ control, sample, source, target }) {
  const { t } = useTranslation('settings');
  const { field, fieldState } = useController({
    control,
    name: 'conversion',
    rules: { required: t('conversion.required') },
  });
  const rateText = useWatch({ control, name: 'rate' });
  const rate = findDecimalError(rateText, RATE_LIMITS) ? null : parseDecimalInput(rateText).value;

  function renderChoice(choice, choiceRate) {
    const amount = choiceRate && target.round(new Fraction(sample.amount).mul(choiceRate));
    return (
      <RadioRow
        isSelected={field.value === choice}
        title={t(`conversion.${choice}`)}
        subtitle={t('conversion.sample', {
          name: sample.name,
          before: source.format(sample.amount),
          after: amount ? target.format(amount) : '…',
        })}
        subtitleLines={3}
        onPress={() => field.onChange(choice)}
      />
    );
  }

  return (
    <>
      <Field label={t('conversion.label')} error={fieldState.error?.message}>
        <RowGroup>
          {renderChoice('keep', '1')}
          {renderChoice('convert', rate)}
        </RowGroup>
      </Field>
      {field.value === 'convert' ? (
        <FormField
          control={control}
          name="rate"
          rules={createDecimalRules(RATE_LIMITS)}
          label={t('conversion.rate', { currency: source.code })}
          hint={t('conversion.rateHint')}
          suffix={target.code}
          inputMode="decimal"
          autoFocus
        />
      ) : null}
    </>
  );
}
