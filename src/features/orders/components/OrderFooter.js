import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/Button';
import { confirmAction } from '../../../ui/Dialog';
import { Footer } from '../../../ui/Screen';
import { showToast } from '../../../ui/Toast';
import { useAction } from '../../sales/useAction';
import { updateOrder } from '../api';
import { getNextStatus } from '../orderRules';
import { PaymentSheet } from './PaymentSheet';

export function OrderFooter({ order, currency }) {
  const { t } = useTranslation('orders');
  const [isPaying, setIsPaying] = useState(false);
  const nextStatus = getNextStatus(order);
  const takesPayment = order.status !== 'cancelled' && Number(order.balance) > 0;

  function confirmDelivery() {
    return confirmAction({
      title: t('deliver.title'),
      message: t(takesPayment ? 'deliver.unpaidMessage' : 'deliver.message', {
        name: order.clientName,
        balance: currency.format(order.balance),
      }),
      confirmLabel: t('deliver.confirm'),
    });
  }

  const advance = useAction(async () => {
    if (nextStatus === 'delivered' && !(await confirmDelivery())) return;
    await updateOrder(order.id, { status: nextStatus });
    showToast(t(`advanced.${nextStatus}`));
  });

  return (
    <>
      {takesPayment || nextStatus ? (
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
              isLoading={advance.isRunning}
              className="flex-1 px-2"
              onPress={() => advance.run()}
            />
          ) : null}
        </Footer>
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
