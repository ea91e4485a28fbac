import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { shareDownload } from '../../files/uploads';
import { clearSession, refreshMember, storeMember } from '../../session/lifecycle';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['RegionsResponse']>} */
export function useRegions() {
  return useQuery({
    queryKey: queryKeys.regions,
    queryFn: () => api.get('/regions'),
    staleTime: Infinity,
  });
}

/** @param {Schemas['ProfileUpdate']} changes */
export async function updateProfile(changes) {
  await storeMember(await api.patch('/me', changes));
  invalidateAfter('profile');
}

/** Its data is `{sample}`, which is null if she has no supplies or products. */
export function useConversionSample() {
  return useQuery({
    queryKey: queryKeys.currencySample,
    queryFn: async () => ({ sample: await api.get('/me/currency/sample') }),
    gcTime: 0,
  });
}

/** @param {Schemas['CurrencyChange']} body */
export async function changeCurrency(body) {
  try {
    await storeMember(await api.post('/me/currency', body));
  } catch (error) {
    if (error.code === 'stale') await refreshMember();
    throw error;
  }
  invalidateAfter('profile');
}

/** @param {Schemas['PasswordChange']} body */
export function changePassword(body) {
  return api.post('/auth/password', body);
}

export function exportData({ sharing }) {
  return shareDownload(sharing, {
    path: '/me/export',
    name: 'ourela-export.zip',
    mime: 'application/zip',
  });
}

export async function requestDeletion(adapters) {
  await api.post('/me/deletion-request');
  await clearSession(adapters, 'deletion');
}
