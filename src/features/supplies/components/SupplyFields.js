import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules } from '../../../lib/formRules';
import { formatUnit } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { FieldRow } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { SUPPLY_RULES, switchPurchaseUnit } from '../supplyForm';
import { CategoryField } from './CategoryField';
import { UnitField } from './UnitField';

/** `supply` is the stored one, if any. */
export function SupplyFields({ form, supply }) {
  const { t } = useTranslation('supplies');
  const { symbol, limits } = useCurrency();
  const { control } = form;
  const unit = useController({ control, name: 'unit' });

  function switchUnit(newUnit) {
    const quantity = switchPurchaseUnit(form.getValues(), newUnit, supply);
    form.setValue('purchaseQty', quantity, { shouldDirty: true });
    unit.field.onChange(newUnit);
  }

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
      <UnitField
        label={t('form.unit')}
        error={unit.fieldState.error?.message}
        value={unit.field.value}
        onChange={switchUnit}
      />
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
