import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules, createTextRules } from '../../../lib/formRules';
import { formatMoneyInput, parseMoneyInput } from '../../../lib/numberInput';
import { useToday } from '../../../session/store';
import { Chip } from '../../../ui/controls/Chip';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { useIsLargeText } from '../../../ui/theme';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../sales/components/FormSheet';
import { recordPayment } from '../api';
import { getUnpaidDeposit } from '../orderRules';

export function PaymentSheet({ order, currency, visible, onClose }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const unpaidDeposit = getUnpaidDeposit(order);
  // Unlike a FieldRow, these two also stack on a narrow phone, where a date would be cut.
  const fieldClasses = useIsLargeText() ? 'w-full' : 'min-w-40 flex-1';

  async function savePayment(values) {
    await recordPayment(order.id, { ...values, amount: parseMoneyInput(values.amount).value });
    showToast(t('payments.recorded'));
  }

  function fillAmount(form, amount) {
    form.setValue('amount', formatMoneyInput(amount), { shouldValidate: true });
  }

  function fillDeposit(form) {
    fillAmount(form, unpaidDeposit);
    if (!form.getValues('note')) form.setValue('note', t('payments.deposit'));
  }

  return (
    <FormSheet
      visible={visible}
      overline={t('payments.leftToPay', { balance: currency.format(order.balance) })}
      title={t('payments.sheetTitle')}
      submitLabel={t('payments.record')}
      isWrite
      createValues={() => ({ id: randomUUID(), amount: '', paidOn: today, note: '' })}
      onSubmit={savePayment}
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormField
            control={form.control}
            name="amount"
            rules={createDecimalRules({ ...currency.limits, isPositive: true })}
            label={t('payments.amount')}
            prefix={currency.symbol}
            inputMode="decimal"
          />
          <View className="flex-row flex-wrap gap-2">
            <Chip
              label={t('payments.fullBalance')}
              onPress={() => fillAmount(form, order.balance)}
            />
            {unpaidDeposit ? (
              <Chip label={t('payments.deposit')} onPress={() => fillDeposit(form)} />
            ) : null}
          </View>
          <View className="flex-row flex-wrap gap-2.5">
            <FormField
              as={DateField}
              control={form.control}
              name="paidOn"
              label={t('payments.date')}
              maximumDate={today}
              className={fieldClasses}
            />
            <FormField
              control={form.control}
              name="note"
              rules={createTextRules({ maxLength: 200, isOptional: true })}
              label={t('payments.note')}
              placeholder={t('sales:optional')}
              className={fieldClasses}
            />
          </View>
        </>
      )}
    </FormSheet>
  );
}
