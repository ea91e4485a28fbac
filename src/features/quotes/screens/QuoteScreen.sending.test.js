import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressButton } from '../../../testing/actions';
import { DRAFT, openQuote, SENT } from '../../../testing/quotes';
import { renderApp } from '../../../testing/renderApp';

test('shares the document as a file named with the quote’s number', async () => {
  const { adapters } = await openQuote({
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

test('asks for a new date instead of sharing a draft past its validity', async () => {
  const { adapters } = await openQuote({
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

test('asks for her contact before her first quote is sent', async () => {
  const { requests } = await openQuote({
    'GET /me/atelier': {},
    'GET /quotes/counts': { sent: 0, accepted: 0, rejected: 0, expired: 0 },
    'PATCH /quotes/quote-1': DRAFT,
  });

  await pressButton('Mark sent');

  await screen.findByText('Before your first quote');
  expect(requests.map(({ key }) => key)).not.toContain('POST /quotes/quote-1/send');
});

test('offers to send the quote once it is marked sent', async () => {
  await openQuote({ 'PATCH /quotes/quote-1': DRAFT, 'POST /quotes/quote-1/send': SENT });

  await pressButton('Mark sent');

  expect(await screen.findByText(/^Hello, Estúdio Sol!.*q\/token$/)).toBeOnTheScreen();
});

test('offers to send the quote when only the response to Mark sent was lost', async () => {
  let quote = DRAFT;
  await openQuote({
    'GET /quotes/quote-1': () => quote,
    'PATCH /quotes/quote-1': DRAFT,
    'POST /quotes/quote-1/send': () => {
      quote = SENT;
      throw new AxiosError('Network Error');
    },
  });

  await pressButton('Mark sent');

  expect(await screen.findByText('Send it to Estúdio Sol')).toBeOnTheScreen();
});
