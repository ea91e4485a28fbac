import businessCases from '../../cases/business.json';
import cases from '../../cases/pricing.json';
import { JPY, USD } from '../testing/currencies';
import {
  calculatePercentage,
  calculateSubtotal,
  calculateTotals,
  isLineIncluded,
  subtractAmounts,
} from './totals';

test.each(cases.quotes)('subtotal: $name', ({ items, expectedSubtotal }) => {
  expect(calculateSubtotal(items, USD)).toBe(expectedSubtotal);
});

test.each(businessCases.totals)('totals: $name', ({ quote, currency, expected }) => {
  const lines = quote.items.filter(isLineIncluded);

  expect(calculateTotals(lines, quote, currency === 'JPY' ? JPY : USD)).toEqual(expected);
});

test('rounds a percentage half up', () => {
  expect(calculatePercentage('25.03', '50', USD)).toBe('12.52');
});

test('subtracts without a floating-point error', () => {
  expect(subtractAmounts('30.15', '10.05')).toBe('20.10');
});

test('rounds each line to the decimals of the currency', () => {
  const line = { qty: '1.5', unitPrice: '333' };

  expect(calculateSubtotal([line, line], JPY)).toBe('1000');
});
