import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton, typeText } from '../../../testing/actions';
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
const OPTION = {
  id: 'line-2',
  description: 'Pocket',
  qty: '1',
  unitPrice: '10.00',
  isOptional: true,
};
const SENT = {
  ...DRAFT,
  status: 'sent',
  sentAt: '2027-01-10T12:00:00Z',
  clientContact: '+1 202 555 0142',
  clientUrl: 'https://ourela.example/q/token',
  items: [...DRAFT.items, OPTION],
  photos: [],
  total: '151.20',
};
const ATELIER = { contact: 'marina@atelie.example', paymentInstructions: 'Bank transfer' };
const CONTACT_LINKS = {
  items: [
    { kind: 'whatsapp', address: '(202) 555-0142', url: 'https://wa.me/12025550142' },
    { kind: 'call', address: '(202) 555-0142', url: 'tel:+12025550142' },
  ],
};

function openDraft(responses) {
  return renderApp('/quotes/quote-1', {
    responses: {
      'GET /quotes/quote-1': DRAFT,
      'GET /me/atelier': ATELIER,
      'POST /contact-links': CONTACT_LINKS,
      ...responses,
    },
  });
}

function findBody(requests, requestKey) {
  return requests.find(({ key }) => key === requestKey)?.body;
}

/** Press Save draft. Its request stays pending until `resolveSave(quote)`. */
async function startSlowSave() {
  let resolveSave;
  const app = await openDraft({
    'PATCH /quotes/quote-1': () => new Promise((resolve) => (resolveSave = resolve)),
  });
  await pressButton('Save draft');
  await waitFor(() => expect(resolveSave).toBeDefined());
  return { ...app, resolveSave };
}

test('shares the document as a file named with the quote’s number', async () => {
  const { adapters } = await openDraft({
    'PATCH /quotes/quote-1': DRAFT,
    'GET /quotes/quote-1/document': '<html>',
  });

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(adapters.sharing.sharePdf).toHaveBeenCalledWith({
      html: '<html>',
      name: 'Quote-0019.pdf',
    }),
  );
});

test('recalculates the total as the discount is typed', async () => {
  await openDraft();

  await typeText('Discount', '15,20');

  expect(await screen.findByText('$136.00')).toBeOnTheScreen();
});

test('keeps what was typed after a failed save', async () => {
  const refusal = buildRefusal(503, { code: 'unavailable', message: 'Try again.' });
  await openDraft({ 'PATCH /quotes/quote-1': refusal });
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
  const { requests } = await openDraft({
    'GET /quotes/quote-1': { ...DRAFT, version: 3, discount: '15.12', discountPct: '10' },
    'PATCH /quotes/quote-1': DRAFT,
  });
  await typeText('Discount', '15');

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  const { body } = requests.find(({ key }) => key === 'PATCH /quotes/quote-1');
  expect(body).toEqual({ version: 3, discount: '0', discountPct: '15' });
});

test('asks for a new date instead of sharing a draft past its validity', async () => {
  const { adapters } = await openDraft({
    'GET /quotes/quote-1': { ...DRAFT, validUntil: '2020-01-01' },
  });

  await pressButton('Share PDF');

  await screen.findByText(/date has passed/);
  expect(adapters.sharing.sharePdf).not.toHaveBeenCalled();
});

test('Mark sent on an empty form creates no draft', async () => {
  const { requests } = await renderApp('/quotes/new', {
    responses: { 'GET /me/atelier': { defaultValidityDays: 14 } },
  });

  await pressButton('Mark sent');

  await screen.findByText('Add the client’s name first.');
  expect(requests.filter(({ key }) => key === 'POST /quotes')).toEqual([]);
});

test('leaves an optional item out of the total', async () => {
  await openDraft({ 'GET /quotes/quote-1': { ...DRAFT, items: SENT.items } });

  expect(await screen.findByText('Total $151.20')).toBeOnTheScreen();
});

test('taxes the shipping that is typed', async () => {
  await openDraft({ 'GET /quotes/quote-1': { ...DRAFT, taxPct: '10' } });
  await pressButton('+ Shipping · Wholesale');

  await typeText('Shipping', '8.80');

  expect(await screen.findByText('$176.00')).toBeOnTheScreen();
});

test('switching to wholesale offers the wholesale prices', async () => {
  await openDraft({
    'GET /quotes/quote-1': { ...DRAFT, items: [{ ...DRAFT.items[0], productId: 'product-1' }] },
    'GET /products/product-1': { id: 'product-1', wholesalePrice: '60.00' },
  });
  await pressButton('+ Shipping · Tax · Wholesale');
  fireEvent.press(await screen.findByRole('switch', { name: 'Wholesale' }));

  await pressButton('Change prices');

  expect(await screen.findByText('2 × $60.00')).toBeOnTheScreen();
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
  const { requests } = await openDraft({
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

test('asks for her contact before her first quote is sent', async () => {
  const { requests } = await openDraft({
    'GET /me/atelier': {},
    'GET /quotes/counts': { sent: 0, accepted: 0, rejected: 0, expired: 0 },
    'PATCH /quotes/quote-1': DRAFT,
  });

  await pressButton('Mark sent');

  await screen.findByText('Before your first quote');
  expect(requests.map(({ key }) => key)).not.toContain('POST /quotes/quote-1/send');
});

test('offers to send the quote once it is marked sent', async () => {
  await openDraft({ 'PATCH /quotes/quote-1': DRAFT, 'POST /quotes/quote-1/send': SENT });

  await pressButton('Mark sent');

  expect(await screen.findByText(/^Hello, Estúdio Sol!.*q\/token$/)).toBeOnTheScreen();
});

test('a sent quote offers to call the client', async () => {
  const { adapters } = await openDraft({ 'GET /quotes/quote-1': SENT });

  await pressButton('Call');

  expect(adapters.system.openUrl).toHaveBeenCalledWith('tel:+12025550142');
});

test('accepts with the options that she ticks', async () => {
  const { requests } = await openDraft({ 'GET /quotes/quote-1': SENT });
  await pressButton('Accept');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Pocket/ }));
  await screen.findByText(/an order for \$161\.20/);

  await pressButton('Create order');

  await waitFor(() =>
    expect(findBody(requests, 'POST /quotes/quote-1/accept')?.selectedItemIds).toEqual(['line-2']),
  );
});

describe('optional fields', () => {
  function openNewQuote(atelier) {
    const responses = { 'GET /me/atelier': { defaultValidityDays: 14, ...atelier } };
    return renderApp('/quotes/new', { responses });
  }

  test('a first quote shows none', async () => {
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
    await openDraft({ 'GET /quotes/quote-1': { ...DRAFT, ...fields } });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test('a field stays while it is cleared', async () => {
    await openDraft({ 'GET /quotes/quote-1': { ...DRAFT, shipping: '8.80' } });

    await typeText('Shipping', '');

    expect(screen.getByLabelText('Shipping')).toHaveDisplayValue('');
  });

  test.each([
    [0, DRAFT.items],
    [1, SENT.items],
  ])('a line has %i switches to make it optional', async (expectedCount, items) => {
    await openDraft({ 'GET /quotes/quote-1': { ...DRAFT, items } });

    await pressButton(/^Linen apron/);

    await screen.findByLabelText('Unit price');
    expect(screen.queryAllByRole('switch', { name: 'Optional item' })).toHaveLength(expectedCount);
  });
});
