import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: 30 * 60_000,
      // A timeout has already cost the member 10 seconds, so it is shown at once.
      retry: (failureCount, error) =>
        failureCount < 1 && error.isRetryable && error.code !== 'timeout',
    },
    // A write is never paused or queued while offline.
    mutations: { networkMode: 'always' },
  },
});

/** Refetch every query whose key starts with one of `rootKeys`, such as `'supplies'`. */
export function invalidateQueries(...rootKeys) {
  for (const rootKey of rootKeys) queryClient.invalidateQueries({ queryKey: [rootKey] });
}
