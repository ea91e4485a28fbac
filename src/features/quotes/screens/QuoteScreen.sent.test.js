import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../testing/actions';
import { openQuote, SENT } from '../../../testing/quotes';
import { findBody } from '../../../testing/renderApp';

test('a sent quote offers to call the client', async () => {
  const { adapters } = await openQuote({ 'GET /quotes/quote-1': SENT });

  await pressButton('Call');

  expect(adapters.system.openUrl).toHaveBeenCalledWith('tel:+12025550142');
});

test('accepts with the options that she ticks', async () => {
  const { requests } = await openQuote({ 'GET /quotes/quote-1': SENT });
  await pressButton('Accept');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Pocket/ }));
  await screen.findByText(/an order for \$161\.20/);

  await pressButton('Create order');

  await waitFor(() =>
    expect(findBody(requests, 'POST /quotes/quote-1/accept')?.selectedItemIds).toEqual(['line-2']),
  );
});
