// Routes socket events to the timelines, the outbox and the cached lists.
import { invalidateAfter, invalidateQueries, queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { socket } from '../../../api/socket';
import { addDataRemovalListener, addSignOutListener } from '../../../session/lifecycle';
import { invalidateNotifications } from '../../notifications/api';
import { applyMessage, applyUnreadUpdate, reloadChannels, updateChannel } from './channelList';
import { clearDrafts } from './drafts';
import { clearOutbox, interruptOutbox, rejectEntry, resendPendingEntries } from './outbox';
import { clearTimelines, findTimeline, reloadTimelines, syncTimelines } from './timelines';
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
  queryClient.removeQueries({ queryKey: queryKeys.messages.all, type: 'inactive' });
  invalidateQueries(queryKeys.messages.all);
}

function syncChannels() {
  reloadChannels();
  syncTimelines();
  discardMessageLists();
}

/** @returns {() => void} The function that unsubscribes. */
export function subscribeToChat(memberId) {
  function receiveMessage({ message }) {
    findTimeline(message.channelId)?.receive(message);
    if (message.senderId === memberId) confirmEntry(message);
    updateChannel(message.channelId, (channel) => applyMessage(channel, message, memberId));
    if (message.removed) invalidateNotifications();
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
    'blocks.changed'() {
      reloadChannels();
      reloadTimelines();
      discardMessageLists();
      invalidateAfter('block');
    },
  };
  const unsubscribers = Object.entries(handlers).map(([type, handler]) =>
    socket.subscribe(type, handler),
  );
  // Nothing was received while the plan lacked Community.
  if (socket.isReady) syncChannels();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
