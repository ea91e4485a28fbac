import { formatMoney, roundToCents } from './money';

test.each([
  ['70.125', '70.13'],
  ['1.005', '1.01'],
  ['1/3', '0.33'],
  ['-6.745', '-6.75'],
  ['-0.004', '0.00'],
  ['200', '200.00'],
])('rounds %s to %s', (amount, expected) => {
  expect(roundToCents(amount)).toBe(expected);
});

test('formats the largest amount exactly', () => {
  expect(formatMoney('99999999.99', 'USD')).toBe('$99,999,999.99');
});
