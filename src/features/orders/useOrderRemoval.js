import { useTranslation } from 'react-i18next';

import { goBack } from '../../lib/navigation';
import { confirmAction } from '../../ui/overlays/Dialog';
import { showToast } from '../../ui/overlays/Toast';
import { changeOrderStatus, deleteOrder } from './api';
import { isInProgress } from './orderRules';
import { useConfirmedAction } from './useConfirmedAction';

/** The actions that cancel and delete an order. */
export function useOrderRemoval(orderId, currency) {
  const { t } = useTranslation('orders');

  function buildConfirmation(action, { clientName, paid }) {
    return {
      title: t(`${action}.title`),
      message: t(`${action}.${Number(paid) > 0 ? 'paidMessage' : 'message'}`, {
        name: clientName,
        paid: currency.format(paid),
      }),
      confirmLabel: t(`${action}.action`),
      cancelLabel: t('keep'),
      isDestructive: true,
    };
  }

  function confirmStockReturn() {
    return confirmAction({
      title: t('stock:return.title'),
      message: t('stock:return.message'),
      confirmLabel: t('stock:return.confirm'),
      cancelLabel: t('stock:return.decline'),
    });
  }

  const cancellation = useConfirmedAction(orderId, {
    isAvailable: isInProgress,
    getConfirmation: (order) => buildConfirmation('cancel', order),
    async perform({ hasReturnableStock, version }) {
      const shouldReturnStock = hasReturnableStock && (await confirmStockReturn());
      await changeOrderStatus(orderId, { status: 'cancelled', shouldReturnStock, version });
      showToast(t('cancel.done'));
    },
  });

  const deletion = useConfirmedAction(orderId, {
    isAvailable: (order) => order.isDeletable,
    getConfirmation: (order) => buildConfirmation('delete', order),
    async perform() {
      await deleteOrder(orderId);
      showToast(t('delete.done'));
      goBack('/orders');
    },
  });

  return { cancellation, deletion };
}
