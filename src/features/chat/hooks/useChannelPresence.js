import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { socket } from '../../../api/socket';
import { useMember } from '../../../session/store';
import { invalidateNotifications } from '../../notifications/api';
import { showAsRead } from '../sync/readMarks';
import { dismissSeenNotifications } from '../sync/shownNotifications';

function subscribeToPresence(listener) {
  const subscription = AppState.addEventListener('change', listener);
  const unsubscribers = ['ready', 'disconnected'].map((type) => socket.subscribe(type, listener));
  return () => {
    subscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

const getIsPresent = () => socket.isReady && AppState.currentState !== 'background';

/**
 * While the room is on screen, tell the server so, and report `visibleMessages` as read.
 * A mention or reply has its own notification, which stays unread until that message is visible.
 */
export function useChannelPresence({ id: channelId, readSequence }, visibleMessages) {
  const { push } = useAdapters();
  const memberId = useMember().id;
  const isFocused = useIsFocused();
  const isViewing = useSyncExternalStore(subscribeToPresence, getIsPresent) && isFocused;

  useEffect(() => {
    if (!isViewing) return undefined;
    socket.send({ type: 'channel.view', channelId });
    return () => {
      socket.send({ type: 'channel.view', channelId: null });
      // Reading a message also reads its notification.
      invalidateNotifications();
    };
  }, [isViewing, channelId]);

  const mentions = visibleMessages.filter(
    (message) => message.mentions.includes(memberId) || message.replyTo?.senderId === memberId,
  );
  const lastSequence = visibleMessages.at(-1)?.sequence;
  const sequence = lastSequence > readSequence ? lastSequence : mentions.at(-1)?.sequence;
  const fromSequence = mentions[0]?.sequence ?? sequence;
  useEffect(() => {
    if (isViewing && sequence)
      socket.send({ type: 'channel.read', channelId, fromSequence, sequence });
  }, [isViewing, channelId, fromSequence, sequence]);

  const isUnread = sequence > readSequence;
  useEffect(() => {
    if (isViewing && isUnread) showAsRead(channelId, sequence);
  }, [isViewing, isUnread, channelId, sequence]);

  // A string, so that the effect depends on the ids and not on the array's identity.
  const mentionIds = mentions.map(({ id }) => id).join();
  useEffect(() => {
    if (isViewing) dismissSeenNotifications(push, channelId, mentionIds.split(','));
  }, [isViewing, push, channelId, mentionIds]);
}
