import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { socket } from '../../../api/socket';
import { invalidateNotifications } from '../../notifications/api';
import { dismissChannelNotifications } from '../sync/shownNotifications';

const VIEW_RENEWAL_INTERVAL_MS = 25_000;

function subscribeToPresence(listener) {
  const subscription = AppState.addEventListener('change', listener);
  const unsubscribers = ['ready', 'disconnected'].map((type) => socket.subscribe(type, listener));
  return () => {
    subscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

const getIsPresent = () => socket.isReady && AppState.currentState !== 'background';

/** While the room is on screen, tell the server so, and mark it read up to `seenSequence`. */
export function useChannelPresence({ id: channelId, readSequence }, seenSequence) {
  const { push } = useAdapters();
  const isFocused = useIsFocused();
  const isViewing = useSyncExternalStore(subscribeToPresence, getIsPresent) && isFocused;

  useEffect(() => {
    if (!isViewing) return undefined;
    const sendView = () => socket.send({ type: 'channel.view', channelId });
    sendView();
    dismissChannelNotifications(push, channelId);
    const timer = setInterval(sendView, VIEW_RENEWAL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      socket.send({ type: 'channel.view', channelId: null });
      // Reading a message also reads its notification.
      invalidateNotifications();
    };
  }, [isViewing, channelId, push]);

  const hasSeenMore = seenSequence > readSequence;
  useEffect(() => {
    if (isViewing && hasSeenMore)
      socket.send({ type: 'channel.read', channelId, sequence: seenSequence });
  }, [isViewing, hasSeenMore, channelId, seenSequence]);
}
