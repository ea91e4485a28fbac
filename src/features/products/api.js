import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, createRecord, deleteRecord } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';
import { pushForResult } from '../../lib/navigation';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const DEFAULTS_PATH = '/me/pricing-defaults';

/** Cache the product that `request` resolves to. A request that fails can still have been applied. */
async function storeProduct(request) {
  try {
    const product = await request;
    queryClient.setQueryData(queryKeys.products.detail(product.id), product);
    return product;
  } finally {
    invalidateAfter('product');
  }
}

/** @param {{q?: string, sort?: Schemas['ProductSort'], belowMargin?: boolean, isSellable?: boolean}} params */
export function useProducts(params, queryKey = queryKeys.products.list) {
  return usePagedQuery({ queryKey, path: '/products', params });
}

/** True once the server has said that she has no product. */
export function useHasNoProducts({ enabled }) {
  const { list } = queryKeys.products;
  const query = usePagedQuery({ queryKey: list, path: '/products', params: { limit: 1 }, enabled });
  return enabled && query.data?.items.length === 0;
}

export function fetchProduct(productId) {
  return api.get(`/products/${productId}`);
}

export function useProduct(productId) {
  return useQuery({ ...recordQueries.product(productId), enabled: Boolean(productId) });
}

/** @returns {Promise<Schemas['ComponentProduct']>} */
export function fetchDirectCost(productId) {
  return api.get(`/products/${productId}/direct-cost`);
}

/** Open the editor of a new product. After its save, `onCreated` gets it and the editor closes. */
export function openProductEditor(onCreated) {
  pushForResult('/products/new', onCreated);
}

export function useMarginAlert() {
  return useQuery({
    queryKey: queryKeys.products.marginAlert,
    queryFn: () => api.get('/products/margin-alert'),
  });
}

/** @param {Schemas['ProductCreate']} body */
export function createProduct(body) {
  return storeProduct(createRecord('/products', body));
}

/** @param {Schemas['ProductUpdate']} changes */
export function updateProduct(productId, changes) {
  return storeProduct(api.patch(`/products/${productId}`, changes));
}

export async function deleteProduct(productId) {
  await deleteRecord(`/products/${productId}`);
  queryClient.removeQueries({ queryKey: queryKeys.products.detail(productId) });
  invalidateAfter('product');
}

export function usePricingDefaults() {
  return useQuery({ queryKey: queryKeys.pricingDefaults, queryFn: () => api.get(DEFAULTS_PATH) });
}

/** @param {Schemas['DefaultsUpdate']} changes */
export async function updatePricingDefaults(changes) {
  const defaults = await api.patch(DEFAULTS_PATH, changes);
  queryClient.setQueryData(queryKeys.pricingDefaults, defaults);
  invalidateAfter('pricingDefaults');
  return defaults;
}

/** What `rates`, an `{hourlyRate, overheadPct}`, would do to her products. Disabled without them. */
export function useRatePreview(rates) {
  return useQuery({
    queryKey: queryKeys.products.ratePreview(rates),
    queryFn: () => api.get(`${DEFAULTS_PATH}/preview`, { params: rates }),
    enabled: Boolean(rates),
    placeholderData: keepPreviousData,
  });
}
