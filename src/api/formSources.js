// The cached data that fills a form, when the write has no `version` to detect an outdated value.
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { isRestoredData } from './persistence';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

// An app that stayed in memory can hold data as old as a restored cache.
export const MAX_SOURCE_AGE_MS = 10 * 60_000;

function isOutdated(queryKey) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  return isRestoredData(data) || Date.now() - dataUpdatedAt > MAX_SOURCE_AGE_MS;
}

/** The data of the mounted query at `queryKey`, refetched first if it is outdated. */
export async function fetchCurrentData(queryKey) {
  const { options, state } = queryClient.getQueryCache().find({ queryKey });
  return isOutdated(queryKey) ? queryClient.fetchQuery({ ...options, staleTime: 0 }) : state.data;
}

/**
 * Refetch the query at `sourceKey` if it is outdated when `isOpen` becomes true.
 * @returns The query of that refetch until it has succeeded, and otherwise null.
 */
export function usePendingSource(sourceKey, isOpen) {
  const [{ wasOpen, refreshId }, setOpening] = useState({ wasOpen: false, refreshId: null });
  if (isOpen !== wasOpen) {
    const needsRefresh = isOpen && Boolean(sourceKey) && isOutdated(sourceKey);
    setOpening({ wasOpen: isOpen, refreshId: needsRefresh ? randomUUID() : null });
  }
  const refresh = useQuery({
    queryKey: queryKeys.formSource(refreshId),
    queryFn: () => fetchCurrentData(sourceKey),
    enabled: refreshId !== null,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return refreshId && !refresh.data ? refresh : null;
}
