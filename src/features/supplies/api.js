import { useQuery } from '@tanstack/react-query';

import { api, createRecord, deleteRecord } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordLists, recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';
import { PIECE } from '../../lib/units';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {{q?: string, category?: string, sort?: Schemas['SupplySort']}} params */
export function useSupplies(params) {
  return usePagedQuery({ queryKey: queryKeys.supplies.list, path: '/supplies', params });
}

export function useCategories() {
  return useQuery({
    queryKey: queryKeys.supplies.categories,
    queryFn: () => api.get('/supplies/categories'),
  });
}

/** @returns {{data?: Schemas['ShoppingList']}} */
export function useShoppingList(options) {
  return useQuery({
    queryKey: queryKeys.supplies.shoppingList,
    queryFn: () => api.get('/shopping-list'),
    ...options,
  });
}

export function fetchSupply(supplyId) {
  return api.get(`/supplies/${supplyId}`);
}

export function useSupply(supplyId) {
  return useQuery(recordQueries.supply(supplyId));
}

/** The products that use a supply. With a `purchase`, each also has its `newPrice`. */
export function useSupplyUsage(supplyId, purchase) {
  return usePagedQuery(recordLists.supplyUsage(supplyId, purchase));
}

/** @returns {Promise<string[]>} The first few products that use a supply right now. */
export async function listProductNames(supplyId) {
  const { items } = await api.get(`/supplies/${supplyId}/products`, { params: { limit: 5 } });
  return items.map(({ name }) => name);
}

/** @returns {Promise<Schemas['SupplyUsage'][]>} The repriced ones among its first 100 products. */
export async function listRepricedProducts(supplyId) {
  const { items } = await api.get(`/supplies/${supplyId}/products`, { params: { limit: 100 } });
  return items.filter(({ previousPrice, batchUnit }) => previousPrice && batchUnit === PIECE);
}

/**
 * @param {Schemas['SupplyCreate']} body
 * @returns {Promise<Schemas['SupplyDetail']>}
 */
export function createSupply(body) {
  // A request that fails can still have been applied.
  return createRecord('/supplies', body).finally(() => invalidateAfter('supply'));
}

/** @param {Schemas['SupplyUpdate']} changes */
export async function updateSupply(supplyId, changes) {
  const supply = await api.patch(`/supplies/${supplyId}`, changes);
  queryClient.setQueryData(queryKeys.supplies.detail(supplyId), supply);
  invalidateAfter('supply');
  return supply;
}

export async function deleteSupply(supplyId) {
  await deleteRecord(`/supplies/${supplyId}`);
  for (const kind of ['detail', 'usage']) {
    queryClient.removeQueries({ queryKey: queryKeys.supplies[kind](supplyId) });
  }
  invalidateAfter('supply');
}
