import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { invalidateQueries } from '../../../api/queryClient';
import { socket } from '../../../api/socket';
import { invalidateNotifications, markNotificationRead, storePushToken } from '../api';
import { openNotification } from '../openNotification';

// The cached data that a notification of each category makes outdated.
const QUERY_KEYS_BY_CATEGORY = {
  orders: ['quotes', 'orders', 'showcase'],
  academy: ['courses'],
  moderation: ['reports'],
};

async function registerDevice(push) {
  await storePushToken(await push.register());
  if ((await push.getPermission()) === 'undetermined') await push.requestPermission();
}

/** Registers the device, displays incoming notifications and opens the tapped ones. */
export function NotificationListener() {
  const { push } = useAdapters();
  const pathname = usePathname();
  const notificationIdsByMessageId = useRef(new Map());

  const handleNotification = useEffectEvent(async (notification) => {
    invalidateQueries(...(QUERY_KEYS_BY_CATEGORY[notification.category] ?? []));
    const isOnScreen =
      AppState.currentState === 'active' && notification.path.split('?')[0] === pathname;
    if (isOnScreen) {
      await markNotificationRead(notification.id);
      return;
    }
    if (!notification.isLiveOnly) invalidateNotifications();
    const messageId = notification.path.split('?message=')[1];
    if (messageId) notificationIdsByMessageId.current.set(messageId, notification.id);
    if ((await push.getPermission()) === 'granted') await push.show(notification);
  });

  const dismissMessageNotification = useEffectEvent(({ message }) => {
    const notificationId = notificationIdsByMessageId.current.get(message.id);
    if (notificationId) push.dismiss(notificationId);
  });

  useEffect(() => {
    // Without a connection, registration waits for the next launch.
    registerDevice(push).catch(() => null);
    const unsubscribers = [
      push.onReceive(handleNotification),
      push.onOpen(openNotification),
      socket.subscribe('message.removed', dismissMessageNotification),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [push]);

  return null;
}
