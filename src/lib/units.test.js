import cases from '../../cases/units.json';
import { USD } from '../testing/currencies';
import {
  calculateUnitCost,
  convertQuantity,
  convertQuantityInput,
  formatQuantity,
  formatUnitCost,
} from './units';

test.each([
  ['30.00', '2', '$15.00'],
  ['35.00', '100', '$0.35'],
  ['8.90', '100', '$0.089'],
  ['3.50', '1000', '$0.0035'],
  ['10.00', '12', '$0.833'],
  ['10.00', '3', '$3.33'],
  ['0', '5', '$0.00'],
])('formatUnitCost shows %s for %s as %s', (purchasePrice, purchaseQty, expected) => {
  const unitCost = calculateUnitCost({ purchasePrice, purchaseQty, unit: 'g' });

  expect(formatUnitCost(unitCost, USD)).toBe(expected);
});

test('calculateUnitCost converts to another unit of the dimension', () => {
  const purchase = { purchasePrice: '3.50', purchaseQty: '1', unit: 'kg' };

  expect(calculateUnitCost(purchase, 'g').toString()).toBe('0.0035');
});

test.each([
  ['1', 'unit', '1 unit'],
  ['4', 'unit', '4 units'],
  ['1000', 'g', '1,000 g'],
])('formatQuantity shows %s %s as %s', (quantity, unit, expected) => {
  expect(formatQuantity(quantity, unit)).toBe(expected);
});

test.each(cases)(
  '$qty $unit is exactly $expected $targetUnit',
  ({ qty, unit, targetUnit, expected }) => {
    expect(convertQuantity(qty, unit, targetUnit).equals(expected)).toBe(true);
  },
);

test.each([
  ['1000', 'g', 'kg', '1'],
  ['1.5', 'm', 'cm', '150'],
  ['1', 'm', 'yd', '1.0936'],
  ['0.01', 'g', 'kg', null],
  ['999999', 'm', 'mm', null],
  ['1', 'm', 'g', null],
])('convertQuantityInput turns %s %s, in %s, into %s', (quantity, unit, targetUnit, expected) => {
  expect(convertQuantityInput(quantity, unit, targetUnit)).toBe(expected);
});
