import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { saveOptimistically, useOptimisticValue } from '../../api/optimistic';
import { prefetchQuery } from '../../api/prefetch';
import {
  invalidateAfter,
  invalidateQueries,
  queryClient,
  waitForRefetch,
} from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';
import { storeMember } from '../../session/lifecycle';
import { useHasModule } from '../../session/store';
import { updateChannel } from './sync/channelList';
import { findTimeline } from './sync/timelines';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const CHANNEL_LIST_OPTIONS = {
  queryKey: queryKeys.channels.list,
  queryFn: () => api.get('/channels'),
};

function countUnreadChats({ items }) {
  return items.filter((channel) => channel.unread > 0).length;
}

/** @returns {import('@tanstack/react-query').UseQueryResult<{items: Schemas['ChannelResponse'][]}>} */
export function useChannels() {
  return useQuery(CHANNEL_LIST_OPTIONS);
}

/** @returns {number} The chats with unread messages; 0 without Community. */
export function useUnreadChatCount() {
  const enabled = useHasModule('community');
  const { data } = useQuery({ ...CHANNEL_LIST_OPTIONS, select: countUnreadChats, enabled });
  return enabled ? (data ?? 0) : 0;
}

/**
 * A channel's details, overlaid with its live entry of the list, which is enough to open a room.
 * @returns {{query: object, channel: Schemas['ChannelDetail'] | undefined}}
 */
export function useChannel(channelId) {
  const query = useQuery(recordQueries.channel(channelId));
  const { data: listed } = useQuery({
    ...CHANNEL_LIST_OPTIONS,
    refetchOnMount: false,
    select: ({ items }) => items.find(({ id }) => id === channelId),
  });
  const isAvailable = (query.data || listed) && query.error?.code !== 'not_found';
  const channel = { ...query.data, ...listed };
  const silenced = useOptimisticValue('silenced', channelId, channel.silenced);
  return { query, channel: isAvailable ? { ...channel, silenced } : undefined };
}

/** @param {{q?: string, has?: 'file' | 'photo' | 'document', channelId?: string}} params */
export function useMessageSearch(params) {
  const enabled = Boolean(params.q || params.has);
  return usePagedQuery({ queryKey: queryKeys.messages.search, path: '/messages', params, enabled });
}

function buildPinsQuery(channelId) {
  return {
    queryKey: queryKeys.channels.pins(channelId),
    queryFn: () => api.get(`/channels/${channelId}/pins`),
    staleTime: Infinity,
  };
}

/** @returns {Schemas['MessageResponse'][]} Newest first. Socket events invalidate them. */
export function usePins(channelId) {
  return useQuery(buildPinsQuery(channelId)).data?.items ?? [];
}

export function prefetchPins(channelId) {
  prefetchQuery(buildPinsQuery(channelId));
}

export function useSavedMessages() {
  return usePagedQuery({ queryKey: queryKeys.messages.saved, path: '/saved-messages' });
}

export function useMemberSearch(params, options) {
  return usePagedQuery({
    queryKey: queryKeys.members.search,
    path: '/members',
    params,
    ...options,
  });
}

/** @returns {Promise<Schemas['MessageResponse']>} */
export function fetchMessage(messageId) {
  return api.get(`/messages/${messageId}`);
}

/** @returns {Promise<Schemas['MessageResponse'] | null>} Null if the server has not stored it. */
export function findSentMessage(clientMessageId) {
  return api.get(`/sent-messages/${clientMessageId}`).catch((error) => {
    if (error.code !== 'not_found') throw error;
    return null;
  });
}

/** @returns {Promise<Schemas['ChannelDetail']>} */
export async function createDirectChat(memberId) {
  const channel = await api.post('/channels/direct', { memberId });
  queryClient.setQueryData(queryKeys.channels.detail(channel.id), channel);
  return channel;
}

export function setChannelSilenced(channelId, silenced) {
  return saveOptimistically({ kind: 'silenced', id: channelId, value: silenced }, async () => {
    const channel = await api.patch(`/channels/${channelId}`, { silenced });
    queryClient.setQueryData(queryKeys.channels.detail(channelId), channel);
    await updateChannel(channelId, (listed) => ({ ...listed, silenced }));
  });
}

function storeMessage(message) {
  findTimeline(message.channelId)?.receive(message);
}

/** @returns {Promise<Schemas['MessageResponse']>} Its chat gets it too. */
export async function refreshMessage(messageId) {
  const message = await fetchMessage(messageId);
  storeMessage(message);
  return message;
}

/** @param {Schemas['MessageUpdate']} body */
export async function editMessage(messageId, body) {
  storeMessage(await api.patch(`/messages/${messageId}`, body));
}

export async function removeMessage(messageId) {
  storeMessage(await api.delete(`/messages/${messageId}`));
  invalidateAfter('messageRemoval');
}

/** @param {Schemas['Reaction'] | null} reaction */
export function setReaction(messageId, reaction) {
  return saveOptimistically({ kind: 'reaction', id: messageId, value: reaction }, async () =>
    storeMessage(await api.put(`/messages/${messageId}/reaction`, { reaction })),
  );
}

export function setMessageSaved({ id, channelId }, isSaved) {
  const queryKey = queryKeys.channels.detail(channelId);
  return saveOptimistically({ kind: 'savedMessage', id, value: isSaved }, async () => {
    try {
      await api.request({ method: isSaved ? 'put' : 'delete', url: `/saved-messages/${id}` });
    } finally {
      // The change is stored if only the response was lost.
      invalidateAfter('savedMessage');
      invalidateQueries(queryKey);
    }
    await waitForRefetch(queryKey, queryKeys.messages.saved);
  });
}

export async function setMessagePinned({ id, channelId }, isPinned) {
  storeMessage(
    await api.request({ method: isPinned ? 'put' : 'delete', url: `/messages/${id}/pin` }),
  );
  invalidateQueries(queryKeys.channels.pins(channelId));
}

export async function acceptRules() {
  await storeMember(await api.post('/me/accept-rules'));
}
