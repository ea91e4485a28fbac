import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../api/schema').components['schemas']['HomeResponse']>} */
export function useHome() {
  return useQuery({ queryKey: queryKeys.home, queryFn: () => api.get('/home') });
}
