import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { confirmAction } from '../../ui/overlays/Dialog';
import { recordPayment, recordRefund, refreshOrder, voidPayment } from './api';

/** Records one payment or refund after each `startPayment`, however often `savePayment` is retried. */
export function usePaymentRecorder(orderId, { isRefund, currency }) {
  const { t } = useTranslation('orders');
  const idRef = useRef(null);
  const textKey = isRefund ? 'refunds' : 'payments';

  function startPayment() {
    idRef.current = randomUUID();
  }

  function postPayment(body) {
    return (isRefund ? recordRefund : recordPayment)(orderId, { ...body, id: idRef.current });
  }

  /** An attempt whose response was lost stored `earlier`, and the form has changed since. */
  async function voidEarlierAttempt(earlier, body) {
    const recorded = currency.format(earlier.amount.replace('-', ''));
    const isConfirmed = await confirmAction({
      title: t('earlierAttempt.title', { recorded }),
      message: t('earlierAttempt.message', { amount: currency.format(body.amount) }),
      confirmLabel: t('earlierAttempt.replace'),
      cancelLabel: t('earlierAttempt.keep'),
    });
    if (isConfirmed) return voidPayment(earlier);
    startPayment();
    throw new ApiError({ code: 'conflict', message: t(`${textKey}.earlierKept`, { recorded }) });
  }

  async function savePayment(body) {
    try {
      await postPayment(body);
    } catch (error) {
      if (error.code !== 'conflict') throw error;
      const { payments } = await refreshOrder(orderId);
      const earlier = payments.find(({ id }) => id === idRef.current);
      if (!earlier.voidedAt) await voidEarlierAttempt(earlier, body);
      startPayment();
      await postPayment(body);
    }
  }

  return { startPayment, savePayment };
}
