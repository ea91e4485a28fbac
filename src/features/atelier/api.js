import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const ATELIER_QUERY = { queryKey: queryKeys.atelier, queryFn: () => api.get('/me/atelier') };

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['AtelierResponse']>} */
export function useAtelier(options) {
  return useQuery({ ...ATELIER_QUERY, ...options });
}

/** The cached atelier, or else the server's. */
export function loadAtelier() {
  return queryClient.ensureQueryData(ATELIER_QUERY);
}

/** @param {Schemas['AtelierUpdate']} changes */
export async function updateAtelier(changes) {
  const atelier = queryClient.setQueryData(
    queryKeys.atelier,
    await api.patch('/me/atelier', changes),
  );
  invalidateAfter('atelier');
  return atelier;
}
