import { useTranslation } from 'react-i18next';

import { createDecimalRules } from '../../../lib/formRules';
import { formatMoneyInput, parseMoneyInput } from '../../../lib/numberInput';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { updateInstalment } from '../api';

/** Edits `instalment`, and is open while that is not null. */
export function InstalmentSheet({ order, instalment, currency, onClose }) {
  const { t } = useTranslation('orders');

  /** Only a changed field is sent, so that another device's edit of the other one stays. */
  async function saveInstalment(values) {
    const amount = parseMoneyInput(values.amount).value;
    await updateInstalment(order.id, instalment.id, {
      ...(Number(amount) !== Number(instalment.amount) && { amount }),
      ...(values.dueOn !== instalment.dueOn && { dueOn: values.dueOn }),
    });
    showToast(t('instalments.saved'));
  }

  return (
    <FormSheet
      visible={instalment !== null}
      overline={t('payments.leftToPay', { balance: currency.format(order.balance) })}
      title={t('instalments.edit')}
      submitLabel={t('actions.save')}
      isWrite
      createValues={() => ({
        amount: formatMoneyInput(instalment.amount),
        dueOn: instalment.dueOn,
      })}
      onSubmit={saveInstalment}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <FormField
            control={control}
            name="amount"
            rules={createDecimalRules({ ...currency.limits, isPositive: true })}
            label={t('payments.amount')}
            hint={t('instalments.amountHint')}
            prefix={currency.symbol}
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormField as={DateField} control={control} name="dueOn" label={t('instalments.dueOn')} />
        </>
      )}
    </FormSheet>
  );
}
