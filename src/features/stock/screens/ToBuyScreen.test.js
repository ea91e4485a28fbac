import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';

const WAX = {
  supplyId: 'wax',
  name: 'Soy wax',
  unit: 'lb',
  packCount: 2,
  purchaseQty: '10',
  purchasePrice: '31.50',
  estimatedCost: '63.00',
  dueDate: null,
};

test.each([
  ['1.5', '1.5 lb left'],
  ['-11.5', 'Short 11.5 lb'],
])('a supply with onHand=%s reads "%s"', async (onHand, expectedText) => {
  const shoppingList = {
    items: [{ ...WAX, onHand }],
    uncounted: [],
    orderCount: 0,
    estimatedCost: '63.00',
  };

  await renderApp('/supplies/to-buy', { responses: { 'GET /shopping-list': shoppingList } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
