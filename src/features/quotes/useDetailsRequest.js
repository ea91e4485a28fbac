import { useState } from 'react';

import { waitUntilModalsClosed } from '../../ui/overlays/modalStack';
import { loadAtelier } from '../atelier/api';
import { fetchQuoteCounts } from './api';

async function findIncompleteAtelier() {
  const atelier = await loadAtelier();
  const hasPaymentDetails = atelier.paymentInstructions || atelier.paymentUrl || atelier.pixKey;
  if (atelier.contact && hasPaymentDetails) return null;
  const { sent, accepted, rejected, expired } = await fetchQuoteCounts();
  return sent + accepted + rejected + expired === 0 ? atelier : null;
}

/** Before her first quote goes out, asks a member for her contact and how to pay. */
export function useDetailsRequest() {
  const [request, setRequest] = useState(null);

  /** @returns {Promise<boolean>} False if she closed the sheet instead of continuing. */
  async function requestDetails() {
    const atelier = await findIncompleteAtelier();
    if (!atelier) return true;
    const isConfirmed = await new Promise((resolve) => setRequest({ atelier, resolve }));
    setRequest(null);
    await waitUntilModalsClosed();
    return isConfirmed;
  }

  return { request, requestDetails };
}
