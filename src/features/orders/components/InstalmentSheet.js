import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../api/queryKeys';
import { createDecimalRules } from '../../../lib/formRules';
import { pickChanges } from '../../../lib/mergeEdits';
import { formatMoneyInput, parseMoneyInput } from '../../../lib/numberInput';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { updateInstalment } from '../api';

function buildBody({ amount, dueOn }) {
  return { amount: parseMoneyInput(amount).value, dueOn };
}

/** Edits `instalment`, and is open while that is not null. */
export function InstalmentSheet({ order, instalment, currency, onClose }) {
  const { t } = useTranslation('orders');

  /** Only a changed field is sent, so that another device's edit of the other one stays. */
  async function saveInstalment(values, initialValues) {
    const changes = pickChanges(buildBody(initialValues), buildBody(values));
    await updateInstalment(order.id, instalment.id, changes);
    showToast(t('instalments.saved'));
  }

  return (
    <FormSheet
      visible={instalment !== null}
      overline={t('payments.leftToPay', { balance: currency.format(order.balance) })}
      title={t('instalments.edit')}
      submitLabel={t('actions.save')}
      isWrite
      sourceKey={queryKeys.orders.detail(order.id)}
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
