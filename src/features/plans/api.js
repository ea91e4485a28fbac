import { usePagedQuery } from '../../api/usePagedQuery';

/** Every plan, smallest first. Items: `components['schemas']['PlanResponse']`. */
export function usePlans() {
  return usePagedQuery({ queryKey: ['plans'], path: '/plans' });
}
