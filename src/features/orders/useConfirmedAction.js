import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { useAction } from '../../ui/controls/useAction';
import { confirmAction } from '../../ui/overlays/Dialog';
import { refreshOrder } from './api';

/**
 * An action on an order whose confirmation names amounts. The cached order may lack a payment, which
 * no `version` would reveal, so each callback gets the server's order.
 */
export function useConfirmedAction(orderId, { isAvailable, getConfirmation, perform }) {
  const { t } = useTranslation('orders');
  return useAction(async () => {
    const order = await refreshOrder(orderId);
    if (!isAvailable(order)) throw new ApiError({ code: 'stale', message: t('changed') });
    if (await confirmAction(getConfirmation(order))) await perform(order);
  });
}
