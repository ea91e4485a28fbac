import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, invalidateQueries, queryClient } from '../../api/queryClient';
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

export async function markAllNotificationsRead() {
  await api.post('/notifications/read');
  invalidateNotifications();
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PreferencesResponse']>} */
export function useNotificationPreferences() {
  return useQuery({
    queryKey: queryKeys.notificationPreferences,
    queryFn: () => api.get('/me/prefs'),
  });
}

/**
 * `mutate` takes a `Schemas['PreferencesUpdate']`. The cache holds only what the server returned;
 * `pendingChanges` is what to show over it until the requests settle.
 */
export function useUpdatePreferences({ onError }) {
  const queryKey = queryKeys.notificationPreferences;
  const { mutate } = useMutation({
    mutationKey: queryKey,
    // One request at a time, so that the last change is the one stored.
    scope: { id: 'notificationPreferences' },
    mutationFn: (changes) => api.patch('/me/prefs', changes),
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, preferences);
    },
    onError(error) {
      // The change is stored if only the response was lost.
      invalidateQueries(queryKey);
      onError(error);
    },
  });
  const changes = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return { mutate, pendingChanges: Object.assign({}, ...changes) };
}

/** @returns {Promise<Schemas['PreferencesResponse']>} */
export async function storePushToken(pushToken) {
  const preferences = await api.patch('/me/prefs', { pushToken });
  return queryClient.setQueryData(queryKeys.notificationPreferences, preferences);
}
