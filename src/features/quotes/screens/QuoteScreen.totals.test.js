import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../testing/actions';
import { DRAFT, openQuote, SENT } from '../../../testing/quotes';

test('recalculates the total as the discount is typed', async () => {
  await openQuote();

  await typeText('Discount', '15,20');

  expect(await screen.findByText('$136.00')).toBeOnTheScreen();
});

test('leaves an optional item out of the total', async () => {
  await openQuote({ 'GET /quotes/quote-1': { ...DRAFT, items: SENT.items } });

  expect(await screen.findByText('Total $151.20')).toBeOnTheScreen();
});

test('taxes the shipping that is typed', async () => {
  await openQuote({ 'GET /quotes/quote-1': { ...DRAFT, taxPct: '10' } });
  await pressButton('+ Shipping · Wholesale');

  await typeText('Shipping', '8.80');

  expect(await screen.findByText('$176.00')).toBeOnTheScreen();
});

test('switching to wholesale offers the wholesale prices', async () => {
  await openQuote({
    'GET /quotes/quote-1': { ...DRAFT, items: [{ ...DRAFT.items[0], productId: 'product-1' }] },
    'GET /products/product-1': { id: 'product-1', wholesalePrice: '60.00' },
  });
  await pressButton('+ Shipping · Tax · Wholesale');
  fireEvent.press(await screen.findByRole('switch', { name: 'Wholesale' }));

  await pressButton('Change prices');

  expect(await screen.findByText('2 × $60.00')).toBeOnTheScreen();
});
