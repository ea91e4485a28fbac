import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { saveOptimistically } from '../../api/optimistic';
import { invalidateAfter, queryClient, updateCachedRecord } from '../../api/queryClient';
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

export function setFavourite(itemId, isFavourite) {
  return saveOptimistically({ kind: 'favourite', id: itemId, value: isFavourite }, async () => {
    try {
      const method = isFavourite ? 'put' : 'delete';
      await api.request({ method, url: `/catalog/${itemId}/favourite` });
      updateCachedRecord(queryKeys.catalog.all, itemId, { isFavourite });
    } finally {
      // The change is stored if only the response was lost.
      invalidateAfter('favourite');
    }
  });
}
