import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { invalidateQueries } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { socket } from '../../../api/socket';
import { invalidateNotifications, markNotificationRead, storePushToken } from '../api';
import { openNotification } from '../openNotification';

// The cached data that a notification of each category makes outdated.
const QUERY_KEYS_BY_CATEGORY = {
  orders: [queryKeys.quotes.all, queryKeys.orders.all, queryKeys.showcase.all],
  academy: [queryKeys.courses.all],
  announcements: [queryKeys.news.all],
  moderation: [queryKeys.reports.all],
};
const MESSAGE_CATEGORIES = ['chat', 'mentions'];

/** The notifications that were stored during a disconnection sent no frame. */
function subscribeToReconnections() {
  let hasDisconnected = false;
  const unsubscribers = [
    socket.subscribe('disconnected', () => (hasDisconnected = true)),
    socket.subscribe('ready', () => hasDisconnected && invalidateNotifications()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

async function registerDevice(push) {
  await storePushToken(await push.register());
  if ((await push.getPermission()) === 'undetermined') await push.requestPermission();
}

/** Registers the device, displays incoming notifications and opens the tapped ones. */
export function NotificationListener() {
  const { push } = useAdapters();
  const pathname = usePathname();

  const handleNotification = useEffectEvent(async (notification) => {
    invalidateQueries(...(QUERY_KEYS_BY_CATEGORY[notification.category] ?? []));
    const isOnScreen =
      AppState.currentState === 'active' && notification.path.split('?')[0] === pathname;
    if (isOnScreen) {
      // A message's notification is read with the message, which may be scrolled out of view.
      if (!MESSAGE_CATEGORIES.includes(notification.category))
        await markNotificationRead(notification.id);
      return;
    }
    if (!notification.isLiveOnly) invalidateNotifications();
    if ((await push.getPermission()) === 'granted') await push.show(notification);
  });

  useEffect(() => {
    // Without a connection, registration waits for the next launch.
    registerDevice(push).catch(() => null);
    const unsubscribers = [push.onReceive(handleNotification), push.onOpen(openNotification)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [push]);

  useEffect(() => subscribeToReconnections(), []);

  return null;
}
