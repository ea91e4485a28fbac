import { useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateQueries, queryClient } from '../../api/queryClient';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const PREFERENCES_KEY = ['notificationPreferences'];

export function invalidateNotifications() {
  invalidateQueries('notifications', 'home');
}

/** `data` is a `Schemas['NotificationPage']`, newest first. */
export function useNotifications() {
  return usePagedQuery({ queryKey: ['notifications'], path: '/notifications', staleTime: 0 });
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
  return useQuery({ queryKey: PREFERENCES_KEY, queryFn: () => api.get('/me/prefs') });
}

/** Takes `Schemas['PreferencesUpdate']`. The change shows at once and is undone on failure. */
export function useUpdatePreferences() {
  return useMutation({
    mutationFn: (changes) => api.patch('/me/prefs', changes),
    onMutate(changes) {
      const previous = queryClient.getQueryData(PREFERENCES_KEY);
      queryClient.setQueryData(PREFERENCES_KEY, { ...previous, ...changes });
      return previous;
    },
    onError: (error, changes, previous) => queryClient.setQueryData(PREFERENCES_KEY, previous),
  });
}

/** @returns {Promise<Schemas['PreferencesResponse']>} */
export async function storePushToken(pushToken) {
  const preferences = await api.patch('/me/prefs', { pushToken });
  return queryClient.setQueryData(PREFERENCES_KEY, preferences);
}
