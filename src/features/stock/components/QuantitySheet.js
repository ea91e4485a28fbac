import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { createDecimalRules, QUANTITY_LIMITS } from '../../../lib/formRules';
import { formatDecimalInput, parseDecimalInput } from '../../../lib/numberInput';
import { formatUnit } from '../../../lib/units';
import { FormField } from '../../../ui/forms/FormField';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';

const LIMITS_BY_KIND = {
  count: { ...QUANTITY_LIMITS, isPositive: false },
  minimum: { ...QUANTITY_LIMITS, isPositive: false, isOptional: true },
  batch: QUANTITY_LIMITS,
};

/** Asks for one quantity. `onSubmit` gets `{id, qty}`, whose `id` is the same for a retry. */
export function QuantitySheet({ kind, name, unit, initialQty, onSubmit, ...props }) {
  const { t } = useTranslation('stock');

  async function submitQuantity({ id, qty }) {
    await onSubmit({ id, qty: parseDecimalInput(qty).value ?? null });
    showToast(t(`${kind}.done`));
  }

  return (
    <FormSheet
      {...props}
      overline={name}
      title={t(`${kind}.title`)}
      submitLabel={t('actions.save')}
      isWrite
      createValues={() => ({ id: randomUUID(), qty: formatDecimalInput(initialQty) })}
      onSubmit={submitQuantity}
    >
      {({ control }) => (
        <FormField
          control={control}
          name="qty"
          rules={createDecimalRules(LIMITS_BY_KIND[kind])}
          label={t(`${kind}.label`)}
          hint={t(`${kind}.hint`)}
          suffix={unit && formatUnit(unit, 2)}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
    </FormSheet>
  );
}
