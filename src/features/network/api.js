import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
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
  return useQuery({
    queryKey: queryKeys.showcase.request(requestId),
    queryFn: () => api.get(`/showcase/requests/${requestId}`),
  });
}

function useRequestMutation(mutationFn, write = 'quoteRequest') {
  return useMutation({
    mutationFn,
    onSuccess: () => invalidateAfter(write),
  });
}

export function useMarkRequestRead(requestId) {
  return useRequestMutation(() => api.post(`/showcase/requests/${requestId}/read`));
}

/** Resolves to the request, whose `quoteId` is its existing quote or a new draft. */
export function useConvertRequest(requestId) {
  return useRequestMutation(
    () => api.post(`/showcase/requests/${requestId}/quote`),
    'quoteRequestConversion',
  );
}

export function useDeleteRequest(requestId) {
  return useMutation({
    mutationFn: () => api.delete(`/showcase/requests/${requestId}`),
    onSuccess() {
      // The closing screen must not refetch the request and flash "no longer here".
      queryClient.invalidateQueries({
        queryKey: queryKeys.showcase.request(requestId),
        refetchType: 'none',
      });
      invalidateAfter('quoteRequestDeletion');
    },
  });
}
