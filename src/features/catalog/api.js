import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Items: `Schemas['CatalogItemResponse']`. `params`: q, category, favourites. */
export function useCatalog(params) {
  return usePagedQuery({ queryKey: queryKeys.catalog.list, path: '/catalog', params });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CatalogCategories']>} */
export function useCatalogCategories() {
  return useQuery({
    queryKey: queryKeys.catalog.categories,
    queryFn: () => api.get('/catalog/categories'),
  });
}

function findListedItem(itemId) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.catalog.list })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((item) => item.id === itemId);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CatalogItemDetails']>} */
export function useCatalogItem(itemId) {
  return useQuery({
    queryKey: queryKeys.catalog.item(itemId),
    queryFn: () => api.get(`/catalog/${itemId}`),
    initialData: () => findListedItem(itemId),
    initialDataUpdatedAt: 0,
  });
}

/** An edit in the back office can change the items, their lists and the categories together. */
export function refreshCatalog() {
  return queryClient.invalidateQueries({ queryKey: queryKeys.catalog.all });
}

export async function setFavourite(itemId, isFavourite) {
  await api.request({
    method: isFavourite ? 'put' : 'delete',
    url: `/catalog/${itemId}/favourite`,
  });
  queryClient.setQueryData(queryKeys.catalog.item(itemId), (item) => ({ ...item, isFavourite }));
  invalidateAfter('favourite');
}
