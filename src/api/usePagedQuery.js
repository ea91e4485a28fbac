import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { api } from './client';

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** The query options of the `{items, nextCursor}` list at `path`. */
export function buildPagedQuery({ queryKey, path, params = {}, ...options }) {
  return {
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  };
}

/**
 * Read the list of `buildPagedQuery(list)`. `data` is the first page, with the items of all pages.
 * The previous result stays on screen while other `params` load.
 */
export function usePagedQuery(list) {
  return useInfiniteQuery({
    select: flattenPages,
    placeholderData: keepPreviousData,
    ...buildPagedQuery(list),
  });
}
