import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { api } from './client';

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * Read an `{items, nextCursor}` list. `data` is the first page, with the items of all pages.
 * The previous result stays on screen while other `params` load.
 */
export function usePagedQuery({ queryKey, path, params = {}, ...options }) {
  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    ...options,
  });
}
