import { randomUUID } from 'expo-crypto';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules, QUANTITY_LIMITS } from '../../../lib/formRules';
import { formatMoneyInput, parseDecimalInput, parseMoneyInput } from '../../../lib/numberInput';
import {
  calculateUnitCost,
  formatQuantityInput,
  formatUnit,
  formatUnitCost,
} from '../../../lib/units';
import { useCurrency, useToday } from '../../../session/store';
import { Text } from '../../../ui/content/Text';
import { DateField } from '../../../ui/forms/DateField';
import { FieldRow } from '../../../ui/forms/Field';
import { FormField } from '../../../ui/forms/FormField';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { recordPurchases } from '../api';

/** Shows a changed quantity whose total was left as it was, before it reprices her products. */
function UnitCost({ control, index, unit }) {
  const { t } = useTranslation('supplies');
  const currency = useCurrency();
  const { qty = '', price = '' } = useWatch({ control, name: `lines.${index}` }) ?? {};
  const [purchaseQty, purchasePrice] = [parseDecimalInput(qty).value, parseMoneyInput(price).value];
  if (!Number(purchaseQty) || !purchasePrice) return null;
  const unitCost = formatUnitCost(
    calculateUnitCost({ purchaseQty, purchasePrice, unit }),
    currency,
  );
  return <Text variant="small">{`${unitCost} ${t('perUnit', { unit: formatUnit(unit) })}`}</Text>;
}

function PurchaseFields({ control, index, line }) {
  const { t } = useTranslation('stock');
  const currency = useCurrency();
  const fieldProps = { control, inputMode: 'decimal', selectTextOnFocus: true };
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {line.name}
        </Text>
        <UnitCost control={control} index={index} unit={line.unit} />
      </View>
      <FieldRow>
        <FormField
          {...fieldProps}
          name={`lines.${index}.qty`}
          rules={createDecimalRules(QUANTITY_LIMITS)}
          label={t('purchase.qty')}
          suffix={formatUnit(line.unit, 2)}
        />
        <FormField
          {...fieldProps}
          name={`lines.${index}.price`}
          rules={createDecimalRules({ ...currency.limits, isPositive: true })}
          label={t('purchase.price')}
          prefix={currency.symbol}
        />
      </FieldRow>
    </View>
  );
}

/** Open while `lines`, each `{supplyId, name, unit, qty, price}`, is not empty. */
export function PurchaseSheet({ lines, sourceKey, onRecorded, onClose }) {
  const { t } = useTranslation('stock');
  const today = useToday();

  function createValues() {
    return {
      purchasedOn: today,
      lines: lines.map(({ supplyId, qty, price }) => ({
        id: randomUUID(),
        supplyId,
        qty: formatQuantityInput(qty),
        price: formatMoneyInput(price),
      })),
    };
  }

  async function savePurchases(values) {
    await recordPurchases(
      values.lines.map((line) => ({
        ...line,
        qty: parseDecimalInput(line.qty).value,
        price: parseMoneyInput(line.price).value,
        purchasedOn: values.purchasedOn,
      })),
    );
    showToast(t('purchase.done', { count: lines.length }));
    onRecorded?.();
  }

  return (
    <FormSheet
      visible={lines.length > 0}
      title={t('purchase.title')}
      submitLabel={t('actions.save')}
      isWrite
      sourceKey={sourceKey}
      createValues={createValues}
      onSubmit={savePurchases}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          {lines.map((line, index) => (
            <PurchaseFields key={line.supplyId} control={control} index={index} line={line} />
          ))}
          <FormField
            as={DateField}
            control={control}
            name="purchasedOn"
            label={t('purchase.date')}
            hint={t('purchase.hint')}
            maximumDate={today}
          />
        </>
      )}
    </FormSheet>
  );
}
