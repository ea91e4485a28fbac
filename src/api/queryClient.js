import { matchQuery, QueryClient } from '@tanstack/react-query';

import { INVALIDATED_KEYS, MEMORY_ONLY_KEYS } from './queryKeys';

/** A query with a shorter `gcTime` is not stored on the device. */
export const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60_000;
const MEMORY_ONLY_GC_TIME_MS = 30 * 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: MAX_CACHE_AGE_MS,
      // A timeout is not retried, since it has already taken 10 seconds.
      retry: (failureCount, error) =>
        failureCount < 1 && error.isRetryable && error.code !== 'timeout',
    },
    // A write is never paused or queued while offline.
    mutations: { networkMode: 'always' },
  },
});

for (const queryKey of MEMORY_ONLY_KEYS) {
  queryClient.setQueryDefaults(queryKey, { gcTime: MEMORY_ONLY_GC_TIME_MS });
}

/** Refetch every query whose key starts with one of `prefixes`. */
export function invalidateQueries(...prefixes) {
  for (const queryKey of prefixes) {
    // Invalidation alone keeps a first load that is in flight, whose response predates the change.
    queryClient.cancelQueries({ queryKey, predicate: (query) => query.state.data === undefined });
    queryClient.invalidateQueries({ queryKey });
  }
}

/** @param {keyof typeof INVALIDATED_KEYS} write */
export function invalidateAfter(write) {
  invalidateQueries(...INVALIDATED_KEYS[write]);
}

/** Like `invalidateQueries`, but data that is not on screen is never shown again. */
export function discardQueries(...prefixes) {
  for (const queryKey of prefixes) queryClient.removeQueries({ queryKey, type: 'inactive' });
  invalidateQueries(...prefixes);
}

/**
 * Call `listener(data)` after each successful request of the query at `queryKey`.
 * @returns {() => void} The function that unsubscribes.
 */
export function subscribeToResponses(queryKey, listener) {
  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    const isResponse = action?.type === 'success' && !action.manual;
    if (isResponse && matchQuery({ queryKey, exact: true }, query)) listener(query.state.data);
  });
}

/** Apply `changes` to the record with `id`, in each detail and paged list under `queryKey`. */
export function updateCachedRecord(queryKey, id, changes) {
  const updateRecord = (record) => (record.id === id ? { ...record, ...changes } : record);
  const updatePage = (page) => ({ ...page, items: page.items.map(updateRecord) });
  for (const { queryKey: key, state } of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt: updatedAt } = state;
    if (!data) continue;
    const updated = data.pages
      ? { ...data, pages: data.pages.map(updatePage) }
      : updateRecord(data);
    if (updated !== data) queryClient.setQueryData(key, updated, { updatedAt });
  }
}

/** Resolve once the invalidated queries under `prefixes` that are on screen have been refetched. */
export function waitForRefetch(...prefixes) {
  return Promise.all(
    prefixes.map((queryKey) =>
      queryClient.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false }),
    ),
  );
}

/**
 * Date a deleted record as expired, which takes it off the device. It is not refetched, so its
 * closing screen does not flash "no longer here".
 */
export function expireRecord(queryKey) {
  queryClient.setQueryData(queryKey, (data) => data, { updatedAt: 0 });
}
