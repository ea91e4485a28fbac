import { changeQuantity } from './cart';

const POUCH = { productId: 'pouch', description: 'Zip pouch', unitPrice: '18.00' };

test('adding a product again increments its line', () => {
  expect(changeQuantity([{ ...POUCH, qty: '1' }], POUCH, 1)).toEqual([{ ...POUCH, qty: '2' }]);
});

test('a line that reaches zero is removed', () => {
  expect(changeQuantity([{ ...POUCH, qty: '1' }], POUCH, -1)).toEqual([]);
});

test('a free-text item with a product’s name gets its own line', () => {
  const item = { description: 'Zip pouch', unitPrice: '18.00' };

  expect(changeQuantity([{ ...POUCH, qty: '1' }], item, 1)).toHaveLength(2);
});
