import cases from '../../cases/pricing.json';
import { JPY, USD } from '../testing/currencies';
import { calculatePercentage, calculateSubtotal, subtractAmounts } from './totals';

test.each(cases.quotes)('subtotal: $name', ({ items, expectedSubtotal }) => {
  expect(calculateSubtotal(items, USD)).toBe(expectedSubtotal);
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
