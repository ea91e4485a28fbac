import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['AtelierResponse']>} */
export function useAtelier(options) {
  return useQuery({
    queryKey: queryKeys.atelier,
    queryFn: () => api.get('/me/atelier'),
    ...options,
  });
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
