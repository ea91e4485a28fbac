import { JPY, USD } from '../testing/currencies';
import { getCurrency } from './money';

test.each([
  ['70.125', '70.13'],
  ['1.005', '1.01'],
  ['1/3', '0.33'],
  ['-6.745', '-6.75'],
  ['-0.004', '0.00'],
  ['200', '200.00'],
])('rounds %s to %s', (amount, expected) => {
  expect(USD.round(amount)).toBe(expected);
});

test('formats the largest amount exactly', () => {
  expect(USD.format('99999999.99')).toBe('$99,999,999.99');
});

test('formats a currency without decimals', () => {
  expect(JPY.format('2714.00')).toBe('¥2,714');
});

test('takes the decimals from the API where Intl has others', () => {
  expect(getCurrency({ currency: 'KWD', currencyDecimals: 2 }).format('1.50')).toMatch(/1\.50$/);
});
