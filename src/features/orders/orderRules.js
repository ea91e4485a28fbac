import { getISODay } from 'date-fns/getISODay';

import { addCalendarDays, parseCalendarDate } from '../../lib/dates';
import { subtractAmounts } from '../../lib/totals';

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

export function getDueGroup(order, today) {
  if (order.status === 'delivered' && order.paid !== order.total) return 'unpaid';
  if (!isInProgress(order)) return 'closed';
  if (order.dueDate < today) return 'overdue';
  return order.dueDate <= getDueRanges(today).thisWeek.dueTo ? 'thisWeek' : 'later';
}

/** The sort is stable within a group. */
export function sortByDueGroup(orders, today) {
  const groups = orders.map((order) => getDueGroup(order, today));
  return DUE_GROUPS.flatMap((group) => orders.filter((_, index) => groups[index] === group));
}

/** The unpaid part of `deposit`, or null if it is paid or equals `total`. */
export function getUnpaidDeposit({ deposit, paid, total }) {
  const isOwed = deposit && Number(paid) < Number(deposit) && Number(deposit) < Number(total);
  return isOwed ? subtractAmounts(deposit, paid) : null;
}
