import cases from '../../cases/pricing.json';
import { calculatePercentage, calculateSubtotal, subtractAmounts } from './totals';

test.each(cases.quotes)('subtotal: $name', ({ items, expectedSubtotal }) => {
  expect(calculateSubtotal(items)).toBe(expectedSubtotal);
});

test('rounds a percentage half up', () => {
  expect(calculatePercentage('25.03', '50')).toBe('12.52');
});

test('subtracts without a floating-point error', () => {
  expect(subtractAmounts('30.15', '10.05')).toBe('20.10');
});
