import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, typeText } from '../../../testing/actions';
import { DRAFT, openQuote } from '../../../testing/quotes';
import { buildRefusal, findBody, renderApp } from '../../../testing/renderApp';

/** Press Save draft. Its request stays pending until `resolveSave(quote)`. */
async function startSlowSave() {
  let resolveSave;
  const app = await openQuote({
    'PATCH /quotes/quote-1': () => new Promise((resolve) => (resolveSave = resolve)),
  });
  await pressButton('Save draft');
  await waitFor(() => expect(resolveSave).toBeDefined());
  return { ...app, resolveSave };
}

test('keeps what was typed after a failed save', async () => {
  const refusal = buildRefusal(503, { code: 'unavailable', message: 'Try again.' });
  await openQuote({ 'PATCH /quotes/quote-1': refusal });
  await typeText('Deposit', '50');

  await pressButton('Save draft');

  await screen.findByText('Try again.');
  expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('50');
});

test('keeps what was typed while the save was pending', async () => {
  const { resolveSave } = await startSlowSave();
  await typeText('Deposit', '30');

  await act(async () => resolveSave({ ...DRAFT, number: 20 }));

  await screen.findByText('Quote #0020');
  expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('30');
});

test('a save that resolves after navigation does not change the new route’s id', async () => {
  const { getPathname, resolveSave } = await startSlowSave();
  await act(async () => router.push('/orders/order-1'));

  await act(async () => resolveSave(DRAFT));

  await screen.findByText('Draft saved');
  expect(getPathname()).toBe('/orders/order-1');
});

test('saves a percentage discount as a percentage', async () => {
  const { requests } = await openQuote({
    'GET /quotes/quote-1': { ...DRAFT, version: 3, discount: '15.12', discountPct: '10' },
    'PATCH /quotes/quote-1': DRAFT,
  });
  await typeText('Discount', '15');

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(findBody(requests, 'PATCH /quotes/quote-1')).toEqual({
    version: 3,
    discount: '0',
    discountPct: '15',
  });
});

test('a new quote is saved with the defaults that it opened with', async () => {
  const { requests } = await renderApp('/quotes/new?clientId=client-1', {
    responses: {
      'GET /me/atelier': { defaultValidityDays: 14, defaultTaxPct: '8.875' },
      'GET /clients/client-1': { id: 'client-1', clientName: 'Helena' },
    },
  });

  await pressButton('Save draft');

  await waitFor(() =>
    expect(findBody(requests, 'POST /quotes')).toMatchObject({
      clientId: 'client-1',
      taxPct: '8.875',
    }),
  );
});

test('retyping the name unlinks the client', async () => {
  const { requests } = await openQuote({
    'GET /quotes/quote-1': { ...DRAFT, clientId: 'client-1' },
  });
  await pressButton(/Estúdio Sol/);
  await typeText('Name', 'Helena');
  await pressButton('Done');

  await pressButton('Save draft');

  await waitFor(() =>
    expect(findBody(requests, 'PATCH /quotes/quote-1')).toEqual({
      clientId: null,
      clientName: 'Helena',
    }),
  );
});
