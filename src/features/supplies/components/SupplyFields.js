import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules } from '../../../lib/formRules';
import { formatUnit, PURCHASE_UNITS } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { Field, FieldRow } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { SUPPLY_RULES } from '../supplyForm';
import { CategoryField } from './CategoryField';

export function SupplyFields({ form }) {
  const { t } = useTranslation('supplies');
  const { symbol, limits } = useCurrency();
  const { control } = form;
  const unit = useController({ control, name: 'unit' });
  return (
    <View className="gap-3.5 pt-1">
      <FormField
        control={control}
        name="name"
        rules={SUPPLY_RULES.name}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('purchaseQty')}
      />
      <Field label={t('form.unit')} error={unit.fieldState.error?.message}>
        <SegmentedControl
          label={t('form.unit')}
          options={PURCHASE_UNITS.map((value) => ({ value, label: formatUnit(value) }))}
          value={unit.field.value}
          onChange={unit.field.onChange}
        />
      </Field>
      <FieldRow>
        <FormField
          control={control}
          name="purchaseQty"
          rules={SUPPLY_RULES.purchaseQty}
          label={t('form.quantity')}
          suffix={formatUnit(unit.field.value, 2)}
          inputMode="decimal"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('purchasePrice')}
        />
        <FormField
          control={control}
          name="purchasePrice"
          rules={createDecimalRules(limits)}
          label={t('form.price')}
          prefix={symbol}
          inputMode="decimal"
          enterKeyHint="done"
        />
      </FieldRow>
      <CategoryField control={control} />
    </View>
  );
}
