import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/Button';
import { DoubleTapGuard } from '../../../ui/controls/DoubleTapGuard';
import { Footer } from '../../../ui/layout/Screen';
import { showToast } from '../../../ui/overlays/Toast';
import { useAction } from '../../../ui/controls/useAction';
import { updateOrder } from '../api';
import { getNextStatus } from '../orderRules';
import { PaymentSheet } from './PaymentSheet';

export function OrderFooter({ order, currency }) {
  const { t } = useTranslation('orders');
  const [isPaying, setIsPaying] = useState(false);
  const nextStatus = getNextStatus(order);
  const takesPayment = Number(order.balance) > 0;

  function getConfirmation(status) {
    if (status !== 'delivered') return null;
    return {
      title: t('deliver.title'),
      message: t(takesPayment ? 'deliver.unpaidMessage' : 'deliver.message', {
        name: order.clientName,
        balance: currency.format(order.balance),
      }),
      confirmLabel: t('deliver.confirm'),
    };
  }

  const statusChange = useAction(
    async (status) => {
      await updateOrder(order.id, { status });
      showToast(t(`advanced.${status}`));
    },
    { getConfirmation },
  );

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
                onPress={() => statusChange.run(nextStatus)}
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
