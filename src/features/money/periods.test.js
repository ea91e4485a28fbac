import { getMonthPeriod } from './periods';

test.each([
  ['2028-02-15', 1, { from: '2028-02-01', to: '2028-02-29' }],
  ['2027-01-31', 12, { from: '2026-02-01', to: '2027-01-31' }],
])('the period that ends with %s and spans %i months', (date, monthCount, expectedPeriod) => {
  expect(getMonthPeriod(date, monthCount)).toEqual(expectedPeriod);
});
