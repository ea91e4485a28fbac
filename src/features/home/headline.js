import { isStarting } from './firstSteps';

export function getDayPeriod(hour) {
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** The text key and count of the highest-priority status on Home. */
export function selectStatusLine(home) {
  if (!home) return { key: 'welcome' };
  const { orders, quotes } = home;
  if (orders?.overdueCount) return { key: 'overdue', count: orders.overdueCount };
  if (orders?.dueThisWeekCount) return { key: 'dueThisWeek', count: orders.dueThisWeekCount };
  if (quotes?.openCount) return { key: 'openQuotes', count: quotes.openCount };
  return { key: isStarting(home) ? 'starting' : 'clear' };
}
