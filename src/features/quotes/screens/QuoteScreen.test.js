import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRefusal, renderApp } from '../../../testing/renderApp';

const DRAFT = {
  id: 'quote-1',
  number: 19,
  status: 'draft',
  currency: 'USD',
  clientName: 'Estúdio Sol',
  discount: '0.00',
  validUntil: '2099-03-10',
  items: [{ id: 'line-1', description: 'Linen apron', qty: '2', unitPrice: '75.60' }],
};

function openDraft(responses) {
  return renderApp('/quotes/quote-1', {
    responses: { 'GET /quotes/quote-1': DRAFT, ...responses },
  });
}

/** Press Save draft. Its request stays pending until `resolveSave(quote)`. */
async function startSlowSave() {
  let resolveSave;
  const app = await openDraft({
    'PATCH /quotes/quote-1': () => new Promise((resolve) => (resolveSave = resolve)),
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Save draft' }));
  await waitFor(() => expect(resolveSave).toBeDefined());
  return { ...app, resolveSave };
}

test('shares the document as a file named with the quote’s number', async () => {
  const { adapters } = await openDraft({
    'PATCH /quotes/quote-1': DRAFT,
    'GET /quotes/quote-1/document': '<html>',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));

  await waitFor(() =>
    expect(adapters.sharing.sharePdf).toHaveBeenCalledWith({
      html: '<html>',
      name: 'Quote-0019.pdf',
    }),
  );
});

test('recalculates the total as the discount is typed', async () => {
  await openDraft();

  fireEvent.changeText(await screen.findByLabelText('Discount'), '15,20');

  expect(await screen.findByText('$136.00')).toBeOnTheScreen();
});

test('keeps what was typed after a failed save', async () => {
  const refusal = buildRefusal(503, { code: 'unavailable', message: 'Try again.' });
  await openDraft({ 'PATCH /quotes/quote-1': refusal });
  fireEvent.changeText(await screen.findByLabelText('Deposit'), '50');

  fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));

  await screen.findByText('Try again.');
  expect(screen.getByLabelText('Deposit')).toHaveDisplayValue('50');
});

test('keeps what was typed while the save was pending', async () => {
  const { resolveSave } = await startSlowSave();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Deposit'), '30'));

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
  const { requests } = await openDraft({
    'GET /quotes/quote-1': { ...DRAFT, version: 3, discount: '15.12', discountPct: '10' },
    'PATCH /quotes/quote-1': DRAFT,
  });
  fireEvent.changeText(await screen.findByLabelText('Discount'), '15');

  fireEvent.press(screen.getByRole('button', { name: 'Save draft' }));

  await screen.findByText('Draft saved');
  const { body } = requests.find(({ key }) => key === 'PATCH /quotes/quote-1');
  expect(body).toEqual({ version: 3, discount: '0', discountPct: '15' });
});

test('asks for a new date instead of sharing a draft past its validity', async () => {
  const { adapters } = await openDraft({
    'GET /quotes/quote-1': { ...DRAFT, validUntil: '2020-01-01' },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));

  await screen.findByText(/date has passed/);
  expect(adapters.sharing.sharePdf).not.toHaveBeenCalled();
});

test('Mark sent on an empty form creates no draft', async () => {
  const { requests } = await renderApp('/quotes/new', {
    responses: { 'GET /me/atelier': { defaultValidityDays: 14 } },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark sent' }));

  await screen.findByText('Add the client’s name first.');
  expect(requests.filter(({ key }) => key === 'POST /quotes')).toEqual([]);
});
