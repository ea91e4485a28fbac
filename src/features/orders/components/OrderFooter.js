import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/Button';
import { DoubleTapGuard } from '../../../ui/controls/DoubleTapGuard';
import { Footer } from '../../../ui/layout/Screen';
import { showToast } from '../../../ui/overlays/Toast';
import { useAction } from '../../../ui/controls/useAction';
import { changeOrderStatus } from '../api';
import { getNextStatus } from '../orderRules';
import { useConfirmedAction } from '../useConfirmedAction';
import { PaymentSheet } from './PaymentSheet';

export function OrderFooter({ order, currency }) {
  const { t } = useTranslation('orders');
  const [isPaying, setIsPaying] = useState(false);
  const nextStatus = getNextStatus(order);
  const takesPayment = Number(order.balance) > 0;

  async function changeStatus(status) {
    await changeOrderStatus(order.id, { status });
    showToast(t(`advanced.${status}`));
  }

  const advancing = useAction(() => changeStatus(nextStatus));
  const delivery = useConfirmedAction(order.id, {
    isAvailable: (latest) => getNextStatus(latest) === 'delivered',
    getConfirmation: ({ clientName, balance }) => ({
      title: t('deliver.title'),
      message: t(Number(balance) > 0 ? 'deliver.unpaidMessage' : 'deliver.message', {
        name: clientName,
        balance: currency.format(balance),
      }),
      confirmLabel: t('deliver.confirm'),
    }),
    perform: () => changeStatus('delivered'),
  });
  const statusChange = nextStatus === 'delivered' ? delivery : advancing;

  return (
    <>
      {takesPayment || nextStatus ? (
        <DoubleTapGuard stateKey={order.status}>
          <Footer>
            {takesPayment ? (
              <Button
                title={t('payments.record')}
                variant={nextStatus ? 'secondary' : 'primary'}
                isWrite
                className="flex-1 px-2"
                onPress={() => setIsPaying(true)}
              />
            ) : null}
            {nextStatus ? (
              <Button
                title={t(`advance.${nextStatus}`)}
                isWrite
                isLoading={statusChange.isRunning}
                className="flex-1 px-2"
                onPress={() => statusChange.run()}
              />
            ) : null}
          </Footer>
        </DoubleTapGuard>
      ) : null}
      <PaymentSheet
        order={order}
        currency={currency}
        visible={isPaying}
        onClose={() => setIsPaying(false)}
      />
    </>
  );
}
