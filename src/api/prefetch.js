import { noop, onlineManager } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { buildPagedQuery } from './usePagedQuery';

// Offline, a prefetch would wait for the connection. A failure is left to the screen's own request.

/** Load the query of `useQuery(options)`, unless its data is fresh. */
export function prefetchQuery(options) {
  if (onlineManager.isOnline()) queryClient.query(options).catch(noop);
}

/** Load the list of `usePagedQuery(list)`, unless its data is fresh. */
export function prefetchList(list) {
  if (onlineManager.isOnline()) queryClient.infiniteQuery(buildPagedQuery(list)).catch(noop);
}
