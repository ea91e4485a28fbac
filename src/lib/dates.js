// A calendar date is a `YYYY-MM-DD` string. It becomes a Date only at local midnight, for display
// and arithmetic, and never passes through UTC.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** Format a calendar date, or a timestamp in the device's time zone, with a date-fns pattern. */
export function formatDate(dateOrTimestamp, pattern = 'd MMM yyyy') {
  return format(parseISO(dateOrTimestamp), pattern);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

const dateFormatters = new Map();

function createDateFormatter(timeZone) {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' };
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    // Hermes uses the operating system's time zone database, which can be older than the server's.
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/**
 * The calendar date in an IANA `timeZone`, or in the device's if it does not know `timeZone`.
 * Hermes has no `formatToParts` on iOS.
 */
export function getToday(timeZone, now = new Date()) {
  if (!dateFormatters.has(timeZone)) dateFormatters.set(timeZone, createDateFormatter(timeZone));
  const [month, day, year] = dateFormatters.get(timeZone).format(now).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

/** A list's short timestamp: the time today, the weekday this week, otherwise the date. */
export function formatRecentTime(timestamp, now = new Date()) {
  const ageInDays = differenceInCalendarDays(now, parseISO(timestamp));
  if (ageInDays <= 0) return formatDate(timestamp, 'H:mm');
  return formatDate(timestamp, ageInDays < 7 ? 'EEE' : 'd MMM');
}

export function formatDateTime(timestamp) {
  return formatDate(timestamp, 'd MMMM, H:mm');
}
