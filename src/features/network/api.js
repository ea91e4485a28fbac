import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { saveOptimistically } from '../../api/optimistic';
import { expireRecord, invalidateAfter, updateCachedRecord } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ShowcaseResponse']>} */
export function useShowcase() {
  return useQuery({
    queryKey: queryKeys.showcase.details,
    queryFn: () => api.get('/showcase'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ShowcaseReport']>} */
export function useReport(days) {
  return useQuery({
    queryKey: queryKeys.showcase.report(days),
    queryFn: () => api.get('/showcase/stats', { params: { days } }),
    placeholderData: keepPreviousData,
  });
}

/** Items: `Schemas['QuoteRequestResponse']`. */
export function useQuoteRequests() {
  return usePagedQuery({
    queryKey: queryKeys.showcase.requests,
    path: '/showcase/requests',
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['QuoteRequestResponse']>} */
export function useQuoteRequest(requestId) {
  return useQuery(recordQueries.quoteRequest(requestId));
}

/** @returns {Promise<string>} Self-contained HTML. */
export function fetchQrCard() {
  return api.get('/showcase/qr-card');
}

export function markRequestRead(requestId) {
  return saveOptimistically({ kind: 'newRequest', id: requestId, value: false }, async () => {
    await api.post(`/showcase/requests/${requestId}/read`);
    updateCachedRecord(queryKeys.showcase.all, requestId, { isNew: false });
    invalidateAfter('quoteRequest');
  });
}

/** @returns {Promise<Schemas['QuoteRequestResponse']>} `quoteId` is its existing quote or a new draft. */
export async function convertRequest(requestId) {
  const request = await api.post(`/showcase/requests/${requestId}/quote`);
  invalidateAfter('quoteRequestConversion');
  return request;
}

export async function deleteRequest(requestId) {
  await api.delete(`/showcase/requests/${requestId}`);
  expireRecord(queryKeys.showcase.request(requestId));
  invalidateAfter('quoteRequestDeletion');
}
