import { i18n } from '../i18n/i18n';
import {
  addCalendarDays,
  formatDate,
  formatDuration,
  getToday,
  parseCalendarDate,
  toCalendarDate,
} from './dates';

test.each([
  ['America/Sao_Paulo', '2027-03-10'],
  ['Pacific/Auckland', '2027-03-11'],
])('today in %s is %s at 02:59 UTC on 11 March', (timeZone, expected) => {
  expect(getToday(timeZone, new Date('2027-03-11T02:59:00Z'))).toBe(expected);
});

test('a time zone that the device does not know gives the device date', () => {
  expect(getToday('Europe/Unknown', new Date(2027, 2, 10, 12))).toBe('2027-03-10');
});

test('a calendar date survives a round trip through Date', () => {
  expect(toCalendarDate(parseCalendarDate('2027-03-10'))).toBe('2027-03-10');
});

test('adding days crosses the end of a month', () => {
  expect(addCalendarDays('2027-02-20', 14)).toBe('2027-03-06');
});

test.each([
  ['en', 'March 10'],
  ['pt-BR', '10 de março'],
])('a date in %s on a US phone reads %s', (language, expected) => {
  i18n.changeLanguage(language);

  expect(formatDate('2027-03-10', 'dayMonth')).toBe(expected);
});

test.each([
  [5.9, '0:05'],
  [754, '12:34'],
])('formatDuration writes %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
