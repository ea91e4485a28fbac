import { useQuery } from '@tanstack/react-query';

import { ApiError } from '../../api/ApiError';
import { api } from '../../api/client';
import { invalidateAfter } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';
import { i18n } from '../../i18n/i18n';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/** @typedef {'supplies' | 'products'} Resource */

/** @param {Resource} resource */
export function useMovements(resource, id) {
  return usePagedQuery({
    queryKey: queryKeys[resource].movements(id),
    path: `/${resource}/${id}/stock-movements`,
  });
}

export function usePurchases(supplyId) {
  return usePagedQuery({
    queryKey: queryKeys.supplies.purchases(supplyId),
    path: `/supplies/${supplyId}/purchases`,
    params: { limit: 3 },
  });
}

/** @returns {{data?: Schemas['SupplyDemand']}} */
export function useSupplyDemand(supplyId) {
  return useQuery({
    queryKey: queryKeys.supplies.demand(supplyId),
    queryFn: () => api.get(`/supplies/${supplyId}/demand`),
  });
}

/**
 * Post a `body` with an `id`. A conflict means that an attempt whose response was lost stored
 * other values, which the text `conflictKey` explains.
 */
async function postOnce(path, body, conflictKey) {
  try {
    await api.post(path, body);
  } catch (error) {
    if (error.code !== 'conflict') throw error;
    throw new ApiError({ code: 'conflict', message: i18n.t(conflictKey) });
  }
}

// A request that fails can still have been applied, so each write invalidates in both cases.

/** @param {Schemas['CountCreate']} body */
export function recordCount(resource, id, body) {
  const path = `/${resource}/${id}/stock-counts`;
  return (
    api
      .post(path, body)
      // This count replaces the one that an attempt with a lost response stored under its `id`.
      .catch((error) =>
        error.code === 'conflict' ? api.post(path, { qty: body.qty }) : Promise.reject(error),
      )
      .finally(() => invalidateAfter('stock'))
  );
}

/** @param {Schemas['BatchCreate']} body */
export function recordBatch(productId, body) {
  const request = postOnce(`/products/${productId}/batches`, body, 'stock:batch.recordedEarlier');
  return request.finally(() => invalidateAfter('stock'));
}

/** @param {(Schemas['PurchaseCreate'] & {supplyId: string})[]} purchases */
export async function recordPurchases(purchases) {
  try {
    for (const { supplyId, ...body } of purchases) {
      await postOnce(`/supplies/${supplyId}/purchases`, body, 'stock:purchase.recordedEarlier');
    }
  } finally {
    invalidateAfter('purchase');
  }
}

export function undoPurchase(supplyId, id) {
  return api
    .delete(`/supplies/${supplyId}/purchases/${id}`)
    .finally(() => invalidateAfter('purchase'));
}
