import { useMutation, useQuery } from '@tanstack/react-query';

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

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CatalogItemResponse']>} */
export function useCatalogItem(itemId) {
  return useQuery({
    queryKey: queryKeys.catalog.item(itemId),
    queryFn: () => api.get(`/catalog/${itemId}`),
    initialData: () => findListedItem(itemId),
    initialDataUpdatedAt: 0,
  });
}

/** Takes whether the item should be a favourite. */
export function useSetFavourite(itemId) {
  const path = `/catalog/${itemId}/favourite`;
  return useMutation({
    mutationFn: (isFavourite) => (isFavourite ? api.put(path) : api.delete(path)),
    onSuccess(response, isFavourite) {
      queryClient.setQueryData(queryKeys.catalog.item(itemId), (item) => ({
        ...item,
        isFavourite,
      }));
      invalidateAfter('favourite');
    },
  });
}
