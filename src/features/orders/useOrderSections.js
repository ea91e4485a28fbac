import { useTranslation } from 'react-i18next';

import { formatDate } from '../../lib/dates';
import { useToday } from '../../session/store';
import { useWorkload } from './api';
import { WorkloadMeter } from './components/WorkloadMeter';
import { getDateGroup, getDueGroup } from './orderRules';

/** The `getSection` of the order list. A heading counts every order in progress in its period. */
export function useOrderSections() {
  const { t } = useTranslation('orders');
  const today = useToday();
  const workload = useWorkload().data;

  function sumMinutes(includesDate) {
    const days = workload?.days.filter(({ dueDate }) => includesDate(dueDate)) ?? [];
    return days.reduce((sum, day) => sum + day.minutes, 0);
  }

  function getMonthSection(dueDate) {
    const isThisYear = dueDate.slice(0, 4) === today.slice(0, 4);
    const minutes = sumMinutes((date) => date.slice(0, 7) === dueDate.slice(0, 7));
    return {
      title: formatDate(dueDate, isThisYear ? 'month' : 'monthYear'),
      action: <WorkloadMeter minutes={minutes} availableHours={Number(workload?.monthlyHours)} />,
    };
  }

  return function getSection(order) {
    const group = getDueGroup(order, today);
    if (group === 'later') return getMonthSection(order.dueDate);
    return {
      title: t(`groups.${group}`),
      className: group === 'overdue' && 'text-danger',
      action: <WorkloadMeter minutes={sumMinutes((date) => getDateGroup(date, today) === group)} />,
    };
  };
}
