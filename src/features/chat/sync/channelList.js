// Keeps the cached channel list current from socket events.
import { invalidateQueries, queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';

/** Count a new message, and show it or any change to the latest one as the preview. */
export function applyMessage(channel, message, memberId) {
  const { lastMessage } = channel;
  const isNewer = message.sequence > (lastMessage?.sequence ?? 0);
  const isLastChanged = message.id === lastMessage?.id && message.revision > lastMessage.revision;
  // `channel.revision` is the revision up to which the server has counted.
  const isUnread =
    message.revision === message.sequence &&
    message.sequence > channel.revision &&
    message.senderId !== memberId;
  const previewed = isNewer || isLastChanged ? { ...channel, lastMessage: message } : channel;
  if (!isUnread) return previewed;
  return {
    ...previewed,
    unread: channel.unread + 1,
    firstUnreadSequence: Math.min(channel.firstUnreadSequence ?? Infinity, message.sequence),
    hasMention: channel.hasMention || message.mentions.includes(memberId),
  };
}

/** @returns The channel with the absolute count, or null if that count misses a known message. */
export function applyUnreadUpdate(channel, { type, channelId, ...unreadState }) {
  const { revision, readSequence } = unreadState;
  if (revision < channel.revision || readSequence < channel.readSequence) return channel;
  if (channel.lastMessage?.sequence > revision) return null;
  return { ...channel, ...unreadState };
}

/** A response in transit may predate an event, so the event is applied after it. */
async function waitForListRequest() {
  // Sign-out removes the query from the cache and leaves it `fetching`, so it is looked up each time.
  const findQuery = () => queryClient.getQueryCache().find({ queryKey: queryKeys.channels.list });
  while (findQuery()?.state.fetchStatus === 'fetching') await findQuery().promise.catch(() => null);
}

export async function reloadChannels() {
  await waitForListRequest();
  invalidateQueries(queryKeys.channels.all);
}

/** Replace one channel by `update(channel)`. An unknown channel or a null result reloads the list. */
export async function updateChannel(channelId, update) {
  await waitForListRequest();
  const page = queryClient.getQueryData(queryKeys.channels.list);
  const channel = page?.items.find(({ id }) => id === channelId);
  const updated = channel && update(channel);
  if (!updated) {
    await queryClient.invalidateQueries(
      { queryKey: queryKeys.channels.list },
      { cancelRefetch: false },
    );
    return;
  }
  const items = page.items.map((item) => (item === channel ? updated : item));
  queryClient.setQueryData(queryKeys.channels.list, { ...page, items });
}
