import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../../api/schema').components['schemas']['HomeResponse']>} */
export function useHome() {
  return useQuery({ queryKey: ['home'], queryFn: () => api.get('/home') });
}
