import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';

import { i18n } from '../../i18n/i18n';

const INSTALLATION_ID_KEY = 'installationId';
const CHANNEL_ID = 'default';

function convertPermission({ granted, status, canAskAgain }) {
  // On Android 13 and later, `granted` ignores a block in the system settings; `status` does not.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  // Android reports `denied` before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows no permission prompt and no notification before a channel exists. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Notifications arrive on the socket and are displayed locally; there is no push vendor.
 * @returns {import('../context').PushService}
 */
export function createPushService(socket) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      await createChannel();
      const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },

    onReceive(handler) {
      return socket.subscribe('notification.new', (frame) => handler(frame.notification));
    },

    onOpen(handler) {
      function handleResponse(response) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data);
      }
      // The tap that launched the app happened before this subscription.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async getPermission() {
      return convertPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async show({ id, category, title, body, path }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { id, category, path } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    async listShown() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      // Android also lists entries that the system made, which have no data.
      return notifications.map(({ request }) => ({
        id: request.identifier,
        category: request.content.data?.category,
        path: request.content.data?.path,
      }));
    },

    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
  };
}
