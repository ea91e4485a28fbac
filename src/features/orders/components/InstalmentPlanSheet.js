import { useTranslation } from 'react-i18next';

import { queryKeys } from '../../../api/queryKeys';
import { addCalendarMonths } from '../../../lib/dates';
import { createDecimalRules } from '../../../lib/formRules';
import { parseDecimalInput } from '../../../lib/numberInput';
import { useToday } from '../../../session/store';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { DateField } from '../../../ui/forms/DateField';
import { FormField } from '../../../ui/forms/FormField';
import { showToast } from '../../../ui/overlays/Toast';
import { FormSheet } from '../../../ui/forms/FormSheet';
import { deleteInstalments, planInstalments } from '../api';

const DEFAULT_COUNT = 3;
const COUNT_LIMITS = { decimalPlaces: 0, min: 2, max: 24 };

export function InstalmentPlanSheet({ order, currency, visible, onClose }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  const hasPlan = order.instalments.length > 0;

  function createValues() {
    const unpaid = order.instalments.filter((item) => Number(item.unpaid) && !item.isDeposit);
    return {
      count: String(unpaid.length >= COUNT_LIMITS.min ? unpaid.length : DEFAULT_COUNT),
      firstDueOn: unpaid[0]?.dueOn ?? addCalendarMonths(today, 1),
    };
  }

  async function savePlan({ count, firstDueOn }) {
    await planInstalments(order.id, { count: Number(parseDecimalInput(count).value), firstDueOn });
    showToast(t('instalments.saved'));
  }

  const deletion = useAction(
    async () => {
      await deleteInstalments(order.id);
      onClose();
      showToast(t('instalments.removed'));
    },
    {
      getConfirmation: () => ({
        title: t('instalments.removeTitle'),
        message: t('instalments.removeMessage'),
        confirmLabel: t('instalments.removeConfirm'),
        isDestructive: true,
      }),
    },
  );

  const notes = [
    t(hasPlan ? 'instalments.aboutChange' : 'instalments.about'),
    Number(order.unpaidDeposit) > 0 &&
      t('instalments.aboutDeposit', { amount: currency.format(order.unpaidDeposit) }),
  ];
  return (
    <FormSheet
      visible={visible}
      overline={t('payments.leftToPay', { balance: currency.format(order.balance) })}
      title={t('instalments.split')}
      submitLabel={t('instalments.save')}
      isWrite
      sourceKey={queryKeys.orders.detail(order.id)}
      createValues={createValues}
      onSubmit={savePlan}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Text className="text-secondary">{notes.filter(Boolean).join(' ')}</Text>
          <FormField
            control={control}
            name="count"
            rules={createDecimalRules(COUNT_LIMITS)}
            label={t('instalments.count')}
            inputMode="numeric"
            selectTextOnFocus
          />
          <FormField
            as={DateField}
            control={control}
            name="firstDueOn"
            label={t('instalments.firstDueOn')}
          />
          {hasPlan ? (
            <Button
              title={t('instalments.remove')}
              variant="danger"
              isWrite
              isLoading={deletion.isRunning}
              onPress={() => deletion.run()}
            />
          ) : null}
        </>
      )}
    </FormSheet>
  );
}
