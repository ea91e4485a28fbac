import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../testing/actions';
import { DRAFT, openQuote, SENT } from '../../../testing/quotes';
import { renderApp } from '../../../testing/renderApp';

function openNewQuote(atelier) {
  const responses = { 'GET /me/atelier': { defaultValidityDays: 14, ...atelier } };
  return renderApp('/quotes/new', { responses });
}

test('a first quote shows no optional field', async () => {
  await openNewQuote();

  await screen.findByLabelText('Discount');

  const labels = /^(Shipping|Tax|Wholesale|Private note|Reference photos)$/;
  expect(screen.queryAllByText(labels)).toEqual([]);
});

test('a default tax is shown', async () => {
  await openNewQuote({ defaultTaxPct: '23', defaultTaxLabel: 'VAT' });

  expect(await screen.findByText('VAT, 23%, added')).toBeOnTheScreen();
});

test.each([
  ['Wholesale', { isWholesale: true }],
  ['Private note', { privateNote: 'Pays late' }],
  ['Reference photos', { photos: [{ id: 'photo-1', url: '/uploads/photo-1' }] }],
])('%s is shown in a draft that uses it', async (label, fields) => {
  await openQuote({ 'GET /quotes/quote-1': { ...DRAFT, ...fields } });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('a field stays while it is cleared', async () => {
  await openQuote({ 'GET /quotes/quote-1': { ...DRAFT, shipping: '8.80' } });

  await typeText('Shipping', '');

  expect(screen.getByLabelText('Shipping')).toHaveDisplayValue('');
});

test.each([
  [0, DRAFT.items],
  [1, SENT.items],
])('a line has %i switches to make it optional', async (expectedCount, items) => {
  await openQuote({ 'GET /quotes/quote-1': { ...DRAFT, items } });

  await pressButton(/^Linen apron/);

  await screen.findByLabelText('Unit price');
  expect(screen.queryAllByRole('switch', { name: 'Optional item' })).toHaveLength(expectedCount);
});
