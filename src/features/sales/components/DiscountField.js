import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findDecimalError, PERCENTAGE_LIMITS } from '../../../lib/formRules';
import { FieldError } from '../../../ui/forms/Field';
import { NumberCell } from '../../../ui/forms/NumberCell';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Text } from '../../../ui/content/Text';
import { calculateSaleTotals } from '../saleForm';

/** The row that edits `discount`, as an amount or a percentage. */
export function DiscountField({ control, currency }) {
  const { t } = useTranslation('sales');

  function validateDiscount(text, values) {
    const limits = values.discountUnit === 'percent' ? PERCENTAGE_LIMITS : currency.limits;
    const numberError = findDecimalError(text, { ...limits, isOptional: true });
    if (numberError) return numberError;
    const { subtotal, discount } = calculateSaleTotals(values, currency);
    return (
      Number(discount) <= Number(subtotal) ||
      t('discount.tooLarge', { subtotal: currency.format(subtotal) })
    );
  }

  const { field: unit } = useController({
    control,
    name: 'discountUnit',
    rules: { deps: ['discount'] },
  });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'discount', rules: { validate: validateDiscount } });
  const isPercent = unit.value === 'percent';

  return (
    <View>
      <View className="min-h-[52px] flex-row flex-wrap items-center gap-2 px-4 py-2">
        <Text variant="strong">{t('discount.label')}</Text>
        <View className="ml-auto max-w-full flex-row items-center gap-2">
          <SegmentedControl
            label={t('discount.unit')}
            options={[
              { value: 'amount', label: currency.symbol },
              { value: 'percent', label: '%' },
            ]}
            value={unit.value}
            onChange={unit.onChange}
            className="w-[88px] p-0.5"
          />
          <NumberCell
            ref={ref}
            label={t('discount.label')}
            prefix={isPercent ? undefined : currency.symbol}
            suffix={isPercent ? '%' : undefined}
            placeholder="0"
            value={value}
            error={error}
            className="shrink"
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
      </View>
      <FieldError message={error?.message} className="px-4 pb-3" />
    </View>
  );
}
