import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export function invalidateNotifications() {
  invalidateAfter('notification');
}

/** `data` is a `Schemas['NotificationPage']`, newest first. */
export function useNotifications() {
  return usePagedQuery({ queryKey: queryKeys.notifications, path: '/notifications', staleTime: 0 });
}

/** A live-only notification has no stored row, so a failure here is expected and harmless. */
export function markNotificationRead(notificationId) {
  return api
    .post(`/notifications/${notificationId}/read`)
    .then(invalidateNotifications, () => null);
}

export function useMarkAllRead() {
  return useMutation({
    mutationFn: () => api.post('/notifications/read'),
    onSuccess: invalidateNotifications,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PreferencesResponse']>} */
export function useNotificationPreferences() {
  return useQuery({
    queryKey: queryKeys.notificationPreferences,
    queryFn: () => api.get('/me/prefs'),
  });
}

/** Takes `Schemas['PreferencesUpdate']`. The change shows at once and is undone on failure. */
export function useUpdatePreferences() {
  return useMutation({
    mutationFn: (changes) => api.patch('/me/prefs', changes),
    onMutate(changes) {
      const previous = queryClient.getQueryData(queryKeys.notificationPreferences);
      queryClient.setQueryData(queryKeys.notificationPreferences, { ...previous, ...changes });
      return previous;
    },
    onError: (error, changes, previous) =>
      queryClient.setQueryData(queryKeys.notificationPreferences, previous),
  });
}

/** @returns {Promise<Schemas['PreferencesResponse']>} */
export async function storePushToken(pushToken) {
  const preferences = await api.patch('/me/prefs', { pushToken });
  return queryClient.setQueryData(queryKeys.notificationPreferences, preferences);
}
