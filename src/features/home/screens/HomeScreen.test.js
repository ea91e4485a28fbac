import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';

function openHome({ hasCountedSupplies, responses }) {
  const pricing = { supplyCount: 9, productCount: 6, hasHourlyRate: true, hasCountedSupplies };
  const home = { pricing, news: { unread: [], events: [] } };
  return renderApp('/', { responses: { 'GET /home': home, ...responses } });
}

test('the Pricing tile counts the supplies to buy', async () => {
  const shoppingList = { items: [{ supplyId: 'linen' }, { supplyId: 'tulle' }] };
  await openHome({ hasCountedSupplies: true, responses: { 'GET /shopping-list': shoppingList } });

  expect(await screen.findByRole('button', { name: 'Pricing, 2 to buy' })).toBeOnTheScreen();
});

test('the Pricing tile counts the products while the shopping list is pending', async () => {
  await openHome({ hasCountedSupplies: true });

  expect(await screen.findByRole('button', { name: 'Pricing, 6 products' })).toBeOnTheScreen();
});

test('a member who counts no stock requests no shopping list', async () => {
  const { requests } = await openHome({ hasCountedSupplies: false });

  await screen.findByText('6 products');

  expect(requests.map(({ key }) => key)).not.toContain('GET /shopping-list');
});

test.each([
  [{ lessonNumber: 4, lessonCount: 8 }, 'Academy, Lesson 4 of 8'],
  [{ lessonNumber: null, lessonCount: null }, 'Academy, 3 courses'],
])('the Academy tile with %j is named "%s"', async (progress, expectedName) => {
  const home = { academy: { courseCount: 3, ...progress }, news: { unread: [], events: [] } };
  await renderApp('/', { responses: { 'GET /home': home } });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});
