import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateQueries, queryClient } from '../../api/queryClient';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['AtelierResponse']>} */
export function useAtelier(options) {
  return useQuery({ queryKey: ['atelier'], queryFn: () => api.get('/me/atelier'), ...options });
}

/** @param {Schemas['AtelierUpdate']} changes */
export async function updateAtelier(changes) {
  queryClient.setQueryData(['atelier'], await api.patch('/me/atelier', changes));
  invalidateQueries('showcase');
}
