import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { saveOptimistically, useOptimisticValue } from '../../api/optimistic';
import { prefetchList } from '../../api/prefetch';
import {
  invalidateAfter,
  invalidateQueries,
  queryClient,
  updateCachedRecord,
  waitForRefetch,
} from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const NOTIFICATION_LIST = {
  queryKey: queryKeys.notifications,
  path: '/notifications',
  staleTime: 0,
};

export function invalidateNotifications() {
  invalidateAfter('notification');
}

/** `data` is a `Schemas['NotificationPage']`, newest first. */
export function useNotifications() {
  return usePagedQuery(NOTIFICATION_LIST);
}

/** Reload the cached list even if it is not on screen, since it can quote a removed message. */
export function refreshNotifications() {
  const isCached = queryClient.getQueriesData({ queryKey: queryKeys.notifications }).length > 0;
  if (isCached) prefetchList(NOTIFICATION_LIST);
}

/** A live-only notification has no stored row, so a failure here is expected and harmless. */
export function markNotificationRead(id) {
  const readAt = new Date().toISOString();
  return saveOptimistically({ kind: 'notificationRead', id, value: readAt }, async () => {
    await api.post(`/notifications/${id}/read`);
    updateCachedRecord(queryKeys.notifications, id, { readAt });
    invalidateNotifications();
  }).catch(() => null);
}

export function markAllNotificationsRead() {
  return saveOptimistically({ kind: 'notificationRead', id: 'all', value: true }, async () => {
    await api.post('/notifications/read').finally(invalidateNotifications);
    await waitForRefetch(queryKeys.notifications);
  });
}

/** True while "Mark all as read" is being saved. */
export function useIsAllRead() {
  return useOptimisticValue('notificationRead', 'all', false);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PreferencesResponse']>} */
export function useNotificationPreferences() {
  return useQuery({
    queryKey: queryKeys.notificationPreferences,
    queryFn: () => api.get('/me/prefs'),
  });
}

/** @param {keyof Schemas['PreferencesUpdate']} name */
export function updatePreference(name, value) {
  const queryKey = queryKeys.notificationPreferences;
  return saveOptimistically({ kind: 'preference', id: name, value }, async () => {
    try {
      const preferences = await api.patch('/me/prefs', { [name]: value });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, preferences);
    } catch (error) {
      // The change is stored if only the response was lost.
      invalidateQueries(queryKey);
      throw error;
    }
  });
}

/** @returns {Promise<Schemas['PreferencesResponse']>} */
export async function storePushToken(pushToken) {
  const preferences = await api.patch('/me/prefs', { pushToken });
  return queryClient.setQueryData(queryKeys.notificationPreferences, preferences);
}
