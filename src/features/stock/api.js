import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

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

// A request that fails can still have been applied, so each write invalidates in both cases.

/** @param {Schemas['CountCreate']} body */
export function recordCount(resource, id, body) {
  return api.post(`/${resource}/${id}/stock-counts`, body).finally(() => invalidateAfter('stock'));
}

/** @param {Schemas['BatchCreate']} body */
export function recordBatch(productId, body) {
  return api.post(`/products/${productId}/batches`, body).finally(() => invalidateAfter('stock'));
}

/** @param {(Schemas['PurchaseCreate'] & {supplyId: string})[]} purchases */
export async function recordPurchases(purchases) {
  try {
    for (const { supplyId, ...body } of purchases) {
      await api.post(`/supplies/${supplyId}/purchases`, body);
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
