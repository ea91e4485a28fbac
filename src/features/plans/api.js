import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

/** Every plan, smallest first. Items: `components['schemas']['PlanResponse']`. */
export function usePlans() {
  return usePagedQuery({ queryKey: queryKeys.plans, path: '/plans' });
}
