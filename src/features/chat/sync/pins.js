import { discardQueries, queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';

/** Load the channel's pins again if the changed `message` is, or may have been, one of them. */
export function refreshPins(message) {
  const queryKey = queryKeys.channels.pins(message.channelId);
  const { data, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  const wasPinned = fetchStatus === 'fetching' || data?.items.some(({ id }) => id === message.id);
  if (message.isPinned || wasPinned) discardQueries(queryKey);
}
