// A calendar date is a `YYYY-MM-DD` string. It becomes a Date only at local midnight, for display
// and arithmetic, and never passes through UTC.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getDateLocale } from '../i18n/i18n';

export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' };
const DATE_FORMATS = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', ...TIME_OPTIONS },
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthTime: { day: 'numeric', month: 'short', ...TIME_OPTIONS },
  longDate: { day: 'numeric', month: 'long', year: 'numeric' },
  longWeekday: { weekday: 'long' },
  longWeekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  narrowMonth: { month: 'narrow' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  shortMonth: { month: 'short' },
  time: TIME_OPTIONS,
  weekday: { weekday: 'short' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayTime: { weekday: 'long', ...TIME_OPTIONS },
  year: { year: 'numeric' },
};

// Constructing an Intl.DateTimeFormat is slow on Hermes, so each is kept.
const displayFormatters = new Map();

/**
 * Format a calendar date, or a timestamp in the device's time zone, in the member's locale.
 * @param {keyof typeof DATE_FORMATS} formatName
 */
export function formatDate(dateOrTimestamp, formatName = 'date') {
  const date = parseISO(dateOrTimestamp);
  const locale = getDateLocale();
  // A formatter keeps the time zone of its construction, which changes when the member travels.
  const key = `${locale} ${formatName} ${date.getTimezoneOffset()}`;
  if (!displayFormatters.has(key)) {
    displayFormatters.set(key, new Intl.DateTimeFormat(locale, DATE_FORMATS[formatName]));
  }
  return displayFormatters.get(key).format(date);
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

export function addCalendarMonths(calendarDate, monthCount) {
  return toCalendarDate(addMonths(parseISO(calendarDate), monthCount));
}

// A time of day is an `HH:mm` string. Its Date falls on a day without a daylight saving change.
const TIME_BASE_DATE = '2001-01-15';

export function parseTime(time) {
  return parseISO(`${TIME_BASE_DATE}T${time}`);
}

export function toTime(date) {
  return format(date, 'HH:mm');
}

export function formatTime(time) {
  return formatDate(`${TIME_BASE_DATE}T${time}`, 'time');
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
  if (ageInDays <= 0) return formatDate(timestamp, 'time');
  return formatDate(timestamp, ageInDays < 7 ? 'weekday' : 'shortDayMonth');
}

export function formatDateTime(timestamp) {
  return formatDate(timestamp, 'dayMonthTime');
}

/** Format as `m:ss`. */
export function formatDuration(seconds) {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
