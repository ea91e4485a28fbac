// `resource` is 'quotes' or 'orders': both the API path and the root of the query keys.
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, deleteRecord } from '../../api/client';
import { prefetchList } from '../../api/prefetch';
import {
  expireRecord,
  invalidateAfter,
  invalidateQueries,
  queryClient,
} from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const STATUS_CHECK_TIMEOUT_MS = 2000;

/** @returns {{data?: {items: Schemas['ClientListItem'][]}}} */
export function useClients(params, queryKey = queryKeys.clients.list) {
  return usePagedQuery({ queryKey, path: '/clients', params });
}

export function fetchClient(id) {
  return api.get(`/clients/${id}`);
}

/** @returns {{data?: Schemas['ClientResponse']}} */
export function useClient(id) {
  return useQuery({ ...recordQueries.client(id), enabled: Boolean(id) });
}

export function useSaleCounts(resource, filters) {
  return useQuery({
    queryKey: queryKeys[resource].counts(filters),
    queryFn: () => api.get(`/${resource}/counts`, { params: filters }),
    placeholderData: keepPreviousData,
  });
}

function buildSaleList(resource, params) {
  return { queryKey: queryKeys[resource].list, path: `/${resource}`, params };
}

export function prefetchSaleList(resource, params) {
  prefetchList(buildSaleList(resource, params));
}

/** A list and the counts of its tabs. `filters` apply to both, and `list.refetch` refreshes both. */
export function useSaleList(resource, params, filters) {
  const list = usePagedQuery(buildSaleList(resource, { ...params, ...filters }));
  const { data: counts, refetch: refetchCounts } = useSaleCounts(resource, filters);
  const refetch = () => Promise.all([list.refetch(), refetchCounts()]);
  return { list: { ...list, refetch }, counts };
}

export function fetchSale(resource, id) {
  return api.get(`/${resource}/${id}`);
}

function invalidateLists(resource) {
  invalidateAfter(resource === 'quotes' ? 'quote' : 'order');
}

/** Cache the record that `request` resolves to. After a failure, the cached one may be outdated. */
export async function storeSale(resource, request) {
  try {
    const sale = await request;
    const queryKey = queryKeys[resource].detail(sale.id);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, sale);
    return sale;
  } catch (error) {
    invalidateQueries(queryKeys[resource].all);
    throw error;
  } finally {
    invalidateLists(resource);
  }
}

/**
 * `storeSale` for a `request` that moves the record `id` to `status`. If only its response was lost,
 * it succeeds: the screen then offers the following step, which a retry would take by mistake.
 */
export function storeStatusChange(resource, { id, status }, request) {
  async function recoverLostResponse(error) {
    if (!error.isRetryable) throw error;
    const options = { timeout: STATUS_CHECK_TIMEOUT_MS };
    const sale = await api.get(`/${resource}/${id}`, options).catch(() => null);
    if (sale?.status !== status) throw error;
    return sale;
  }
  return storeSale(resource, request.catch(recoverLostResponse));
}

export async function deleteSale(resource, id) {
  await deleteRecord(`/${resource}/${id}`).finally(() => invalidateLists(resource));
  expireRecord(queryKeys[resource].detail(id));
}
