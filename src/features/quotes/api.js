import { useQuery } from '@tanstack/react-query';

import { api, createRecord } from '../../api/client';
import { invalidateAfter } from '../../api/queryClient';
import { recordQueries } from '../../api/recordQueries';
import { deleteSale, fetchSale, storeSale, storeStatusChange, useSaleList } from '../sales/api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {{list: {data?: {items: Schemas['QuoteListItem'][]}}, counts?: Schemas['QuoteCounts']}} */
export function useQuotes(params) {
  return useSaleList('quotes', params);
}

/** @returns {{data?: Schemas['QuoteResponse']}} */
export function useQuote(id, options) {
  return useQuery({ ...recordQueries.quote(id), ...options });
}

/** @returns {Promise<Schemas['QuoteCounts']>} */
export function fetchQuoteCounts() {
  return api.get('/quotes/counts');
}

export function fetchQuote(id) {
  return fetchSale('quotes', id);
}

/** @param {Schemas['QuoteCreate']} body */
export function createQuote(body) {
  return storeSale('quotes', createRecord('/quotes', body));
}

/** @param {Schemas['QuoteUpdate']} changes */
export function updateQuote(id, changes) {
  return storeSale('quotes', api.patch(`/quotes/${id}`, changes));
}

export function deleteQuote(id) {
  return deleteSale('quotes', id).then(() => invalidateAfter('quoteDeletion'));
}

export function markQuoteSent(id) {
  return storeStatusChange('quotes', { id, status: 'sent' }, api.post(`/quotes/${id}/send`));
}

export function rejectQuote(id) {
  return storeStatusChange('quotes', { id, status: 'rejected' }, api.post(`/quotes/${id}/reject`));
}

/** @param {'extend' | 'duplicate' | 'revise' | 'link'} action */
export function postQuoteAction(id, action, body) {
  return storeSale('quotes', api.post(`/quotes/${id}/${action}`, body));
}

export function revokeClientLink(id) {
  const request = api.delete(`/quotes/${id}/link`);
  return storeSale('quotes', request).finally(() => invalidateAfter('quoteLink'));
}

/** @returns {Promise<Schemas['OrderResponse']>} */
export function acceptQuote(id, body) {
  const request = api.post(`/quotes/${id}/accept`, body);
  return storeSale('orders', request).finally(() => invalidateAfter('quoteAcceptance'));
}

/** @returns {Promise<string>} Self-contained HTML. */
export function fetchQuoteDocument(id) {
  return api.get(`/quotes/${id}/document`);
}
