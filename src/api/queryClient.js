import { QueryClient } from '@tanstack/react-query';

import { INVALIDATED_KEYS } from './queryKeys';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: 30 * 60_000,
      // A timeout is not retried, since it has already taken 10 seconds.
      retry: (failureCount, error) =>
        failureCount < 1 && error.isRetryable && error.code !== 'timeout',
    },
    // A write is never paused or queued while offline.
    mutations: { networkMode: 'always' },
  },
});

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
