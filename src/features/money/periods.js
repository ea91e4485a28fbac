import { addCalendarDays, addCalendarMonths } from '../../lib/dates';

export function getMonthStart(date) {
  return `${date.slice(0, 7)}-01`;
}

/** The `from` and `to` of the `monthCount` months that end with the month of `date`. */
export function getMonthPeriod(date, monthCount = 1) {
  const start = getMonthStart(date);
  return {
    from: addCalendarMonths(start, 1 - monthCount),
    to: addCalendarDays(addCalendarMonths(start, 1), -1),
  };
}
