import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRefusal, renderApp } from '../../../testing/renderApp';

const ORDER = {
  id: 'order-1',
  status: 'ready',
  currency: 'EUR',
  clientName: 'Helena',
  dueDate: '2099-03-10',
  discount: '0.00',
  total: '200.00',
  paid: '150.00',
  balance: '50.00',
  items: [],
  payments: [],
};

function openOrder(responses) {
  return renderApp('/orders/order-1', {
    responses: { 'GET /orders/order-1': ORDER, ...responses },
  });
}

test('shows amounts in the order’s currency, not the member’s', async () => {
  await openOrder();

  expect(await screen.findByText('€150.00 of €200.00 paid')).toBeOnTheScreen();
});

test('names the unpaid balance before marking the order delivered', async () => {
  await openOrder();

  fireEvent.press(await screen.findByRole('button', { name: 'Mark delivered' }));

  expect(await screen.findByText(/Helena still owes €50\.00/)).toBeOnTheScreen();
});

test('retries a payment with the same id', async () => {
  const key = 'POST /orders/order-1/payments';
  const { requests } = await openOrder({
    [key]: buildRefusal(503, { code: 'unavailable', message: 'Try again.' }),
  });
  const listPaymentRequests = () => requests.filter((request) => request.key === key);
  fireEvent.press(await screen.findByRole('button', { name: 'Record payment' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Full balance' }));
  const submitButton = screen.getAllByRole('button', { name: 'Record payment' }).at(-1);
  fireEvent.press(submitButton);
  await screen.findByText('Try again.');

  fireEvent.press(submitButton);

  await waitFor(() => expect(listPaymentRequests()).toHaveLength(2));
  const [first, retry] = listPaymentRequests();
  expect(first.body.id).toEqual(expect.any(String));
  expect(retry.body).toEqual(first.body);
});
