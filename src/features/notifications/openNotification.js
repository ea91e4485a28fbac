import { router } from 'expo-router';

import { markNotificationRead } from './api';

/** Open the notification's subject. A locked module's route shows the upgrade notice itself. */
export function openNotification({ id, path }) {
  markNotificationRead(id);
  router.push(path);
}
