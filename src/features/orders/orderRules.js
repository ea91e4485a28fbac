import { getISODay } from 'date-fns/getISODay';

import { addCalendarDays, addCalendarMonths, parseCalendarDate } from '../../lib/dates';

export const ORDER_STEPS = ['received', 'in_production', 'ready', 'delivered'];
const DUE_GROUPS = ['overdue', 'thisWeek', 'later', 'unpaid', 'closed'];

export function isInProgress({ status }) {
  return status !== 'delivered' && status !== 'cancelled';
}

export function getNextStatus(order) {
  return isInProgress(order) ? ORDER_STEPS[ORDER_STEPS.indexOf(order.status) + 1] : null;
}

/** @returns {string | null} The status that undoing one step gives. */
export function getPreviousStatus(order) {
  return isInProgress(order) ? (ORDER_STEPS[ORDER_STEPS.indexOf(order.status) - 1] ?? null) : null;
}

export function hasEditableItems(order) {
  return isInProgress(order) || order.isMarketSale;
}

/** The inclusive date range of each due-date filter. A week ends on Sunday. */
export function getDueRanges(today) {
  const sunday = addCalendarDays(today, 7 - getISODay(parseCalendarDate(today)));
  return {
    any: {},
    past: { dueTo: addCalendarDays(today, -1) },
    today: { dueFrom: today, dueTo: today },
    thisWeek: { dueFrom: today, dueTo: sunday },
    nextWeek: { dueFrom: addCalendarDays(sunday, 1), dueTo: addCalendarDays(sunday, 7) },
    next30Days: { dueFrom: today, dueTo: addCalendarDays(today, 30) },
  };
}

export function isMonthFilter(filter) {
  return /^\d{4}-\d{2}$/.test(filter);
}

/** `filter` is a key of `getDueRanges`, or a month as `YYYY-MM`. */
export function getDueRange(filter, today) {
  if (!isMonthFilter(filter)) return getDueRanges(today)[filter];
  const dueFrom = `${filter}-01`;
  return { dueFrom, dueTo: addCalendarDays(addCalendarMonths(dueFrom, 1), -1) };
}

export function getDateGroup(date, today) {
  if (date < today) return 'overdue';
  return date <= getDueRanges(today).thisWeek.dueTo ? 'thisWeek' : 'later';
}

export function getDueGroup(order, today) {
  if (isInProgress(order)) return getDateGroup(order.dueDate, today);
  return Number(order.balance) > 0 ? 'unpaid' : 'closed';
}

/** The sort is stable within a group. */
export function sortByDueGroup(orders, today) {
  const groups = orders.map((order) => getDueGroup(order, today));
  return DUE_GROUPS.flatMap((group) => orders.filter((_, index) => groups[index] === group));
}

export function findNextInstalment(order) {
  return order.instalments.find(({ unpaid }) => Number(unpaid) > 0);
}
