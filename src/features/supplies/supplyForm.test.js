import { switchPurchaseUnit } from './supplyForm';

const filling = { unit: 'g', purchaseQty: '1000' };

test.each([
  ['converts the stored quantity', filling, 'kg', filling, '1'],
  ['does not drift', { unit: 'lb', purchaseQty: '2.2046' }, 'g', filling, '1000'],
  ['keeps a typed quantity', { unit: 'g', purchaseQty: '2' }, 'kg', filling, '2'],
  ['keeps the quantity in another dimension', filling, 'ml', filling, '1000'],
  ['keeps the quantity of a new supply', filling, 'kg', undefined, '1000'],
])('switchPurchaseUnit %s', (name, values, newUnit, supply, expected) => {
  expect(switchPurchaseUnit(values, newUnit, supply)).toBe(expected);
});
