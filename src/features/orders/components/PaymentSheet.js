import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryKeys } from '../../../api/queryKeys';
import { createDecimalRules, createTextRules } from '../../../lib/formRules';
import { formatMoneyInput, parseMoneyInput } from '../../../lib/numberInput';
import { useToday } from '../../../session/store';
import { Chip } from '../../../ui/controls/Chip';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { useIsLargeText } from '../../../ui/theme';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { findNextInstalment } from '../orderRules';
import { usePaymentRecorder } from '../usePaymentRecorder';
import { PaymentMethodField } from './PaymentMethodField';

/** Chips that fill in the amounts most likely to be entered. */
function AmountShortcuts({ form, order, isRefund }) {
  const { t } = useTranslation('orders');
  const instalment = findNextInstalment(order);
  const deposit = instalment ? instalment.isDeposit && instalment.unpaid : order.unpaidDeposit;

  function fillAmount(amount) {
    form.setValue('amount', formatMoneyInput(amount), { shouldValidate: true });
  }

  function fillDeposit() {
    fillAmount(deposit);
    if (!form.getValues('note')) form.setValue('note', t('payments.deposit'));
  }

  if (isRefund) return <Chip label={t('refunds.all')} onPress={() => fillAmount(order.paid)} />;
  return (
    <>
      {Number(deposit) > 0 ? <Chip label={t('payments.deposit')} onPress={fillDeposit} /> : null}
      {instalment && !instalment.isDeposit ? (
        <Chip label={t('instalments.next')} onPress={() => fillAmount(instalment.unpaid)} />
      ) : null}
      <Chip label={t('payments.fullBalance')} onPress={() => fillAmount(order.balance)} />
    </>
  );
}

export function PaymentSheet({ order, currency, isRefund = false, visible, onClose }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const textKey = isRefund ? 'refunds' : 'payments';
  // Unlike a FieldRow, these two also stack on a narrow phone, where a date would be cut.
  const isLargeText = useIsLargeText();
  const { startPayment, savePayment } = usePaymentRecorder(order.id, { isRefund, currency });

  function createValues() {
    startPayment();
    const method = order.payments.at(-1)?.method ?? null;
    return { amount: '', method, paidOn: today, note: '' };
  }

  async function submitPayment(values) {
    await savePayment({ ...values, amount: parseMoneyInput(values.amount).value });
    showToast(t(`${textKey}.recorded`));
  }

  function getHint() {
    if (!isRefund || order.status === 'cancelled') return undefined;
    return t(order.status === 'delivered' ? 'refunds.notOwed' : 'refunds.owedAgain');
  }

  return (
    <FormSheet
      visible={visible}
      overline={
        isRefund
          ? t('refunds.paidSoFar', { paid: currency.format(order.paid) })
          : t('payments.leftToPay', { balance: currency.format(order.balance) })
      }
      title={t(`${textKey}.sheetTitle`)}
      submitLabel={t(`${textKey}.record`)}
      isWrite
      sourceKey={queryKeys.orders.detail(order.id)}
      createValues={createValues}
      onSubmit={submitPayment}
      onClose={onClose}
    >
      {(form) => (
        <>
          <FormField
            control={form.control}
            name="amount"
            rules={createDecimalRules({ ...currency.limits, isPositive: true })}
            label={t('payments.amount')}
            hint={getHint()}
            prefix={currency.symbol}
            inputMode="decimal"
          />
          <View className="flex-row flex-wrap gap-2">
            <AmountShortcuts form={form} order={order} isRefund={isRefund} />
          </View>
          <PaymentMethodField control={form.control} currency={currency} />
          <View className="flex-row flex-wrap gap-2.5">
            <FormField
              as={DateField}
              control={form.control}
              name="paidOn"
              label={t('payments.date')}
              maximumDate={today}
              className={isLargeText ? 'w-full' : 'min-w-52 flex-1'}
            />
            <FormField
              control={form.control}
              name="note"
              rules={createTextRules({ maxLength: 200, isOptional: true })}
              label={t('payments.note')}
              placeholder={t('sales:optional')}
              className={isLargeText ? 'w-full' : 'min-w-32 flex-1'}
            />
          </View>
        </>
      )}
    </FormSheet>
  );
}
