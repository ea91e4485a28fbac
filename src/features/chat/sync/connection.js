// Routes socket events to the timelines, the outbox and the cached lists.
import {
  discardQueries,
  invalidateAfter,
  invalidateQueries,
  queryClient,
  subscribeToResponses,
} from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { socket } from '../../../api/socket';
import { stopPlayback } from '../../../files/voicePlayback';
import { addDataRemovalListener, addSignOutListener } from '../../../session/lifecycle';
import { invalidateNotifications, refreshNotifications } from '../../notifications/api';
import { getMessageKey } from '../messageRows';
import { applyMessage, applyUnreadUpdate, reloadChannels, updateChannel } from './channelList';
import { clearDrafts } from './drafts';
import { clearOutbox, interruptOutbox, rejectEntry, resendPendingEntries } from './outbox';
import { refreshPins } from './pins';
import {
  clearTimelines,
  findTimeline,
  reloadTimelines,
  syncClosedTimelines,
  syncTimelines,
} from './timelines';
import { confirmEntry, reconcileOutbox } from './unconfirmedMessages';

addSignOutListener(() => {
  clearTimelines();
  interruptOutbox();
});

addDataRemovalListener(() => {
  clearOutbox();
  clearDrafts();
});

/** Search results, files and saved messages must not show a removed message from the cache. */
function discardMessageLists() {
  discardQueries(queryKeys.messages.all);
}

function syncChannels() {
  reloadChannels();
  syncTimelines();
  discardMessageLists();
  refreshNotifications();
}

function serializeBlockedIds(page) {
  return page?.items
    .map(({ id }) => id)
    .sort()
    .join();
}

/** @returns {() => void} The function that unsubscribes. */
export function subscribeToChat(memberId) {
  // The blocks that the timelines were loaded with. Undefined until the next response lists them.
  let blockedIds = serializeBlockedIds(queryClient.getQueryData(queryKeys.blocks));

  /** A block that changed while the app was closed sent no frame, and has no revision. */
  function receiveBlocks(page) {
    const latestIds = serializeBlockedIds(page);
    if (blockedIds !== undefined && blockedIds !== latestIds) reloadTimelines();
    blockedIds = latestIds;
  }

  function receiveMessage({ message }) {
    findTimeline(message.channelId)?.receive(message);
    if (message.revision > message.sequence) refreshPins(message);
    if (message.removed) stopPlayback(getMessageKey(message));
    if (message.senderId === memberId) confirmEntry(message);
    updateChannel(message.channelId, (channel) => applyMessage(channel, message, memberId));
    if (message.removed) {
      invalidateNotifications();
      refreshNotifications();
    }
    if (message.removed || message.editedAt) discardMessageLists();
    else if (message.attachment) invalidateQueries(queryKeys.messages.all);
    else queryClient.invalidateQueries({ queryKey: queryKeys.messages.all, refetchType: 'none' });
  }

  const handlers = {
    ready() {
      syncChannels();
      resendPendingEntries();
      reconcileOutbox();
    },
    error: rejectEntry,
    'message.new': receiveMessage,
    'message.updated': receiveMessage,
    'message.removed': receiveMessage,
    'message.reacted': (frame) => findTimeline(frame.channelId)?.receiveReaction(frame),
    'unread.update': (frame) =>
      updateChannel(frame.channelId, (channel) => applyUnreadUpdate(channel, frame)),
    'channels.changed': syncChannels,
    // The plan and the role decide which channels she has.
    'member.updated': syncChannels,
    'blocks.changed'() {
      blockedIds = undefined;
      reloadChannels();
      reloadTimelines();
      discardMessageLists();
      invalidateAfter('block');
    },
  };
  const unsubscribers = [
    ...Object.entries(handlers).map(([type, handler]) => socket.subscribe(type, handler)),
    subscribeToResponses(queryKeys.channels.list, ({ items }) => syncClosedTimelines(items)),
    subscribeToResponses(queryKeys.blocks, receiveBlocks),
  ];
  // Nothing was received while the plan lacked Community.
  if (socket.isReady) syncChannels();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
