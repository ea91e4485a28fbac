import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { pressButton, typeText } from '../../../testing/actions';
import { buildRefusal, findBody, renderApp } from '../../../testing/renderApp';

const ORDER = {
  id: 'order-1',
  number: 32,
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
  instalments: [],
  appointments: [],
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

test('shows her profit on the product lines', async () => {
  const line = { id: 'a', description: 'Veil', qty: '1', unitPrice: '200.00' };
  const items = [{ ...line, unitCost: '120.00', feePct: '5' }];

  await openOrder({ 'GET /orders/order-1': { ...ORDER, subtotal: '200.00', items } });

  expect(await screen.findByText('€70.00')).toBeOnTheScreen();
});

test('a refunded delivered order is not called paid in full', async () => {
  await openOrder({ 'GET /orders/order-1': { ...ORDER, status: 'delivered', balance: '0.00' } });

  expect(await screen.findByText('Paid, after refunds')).toBeOnTheScreen();
});

test('names the unpaid balance before marking the order delivered', async () => {
  await openOrder();

  await pressButton('Mark delivered');

  expect(await screen.findByText(/Helena still owes €50\.00/)).toBeOnTheScreen();
});

test('retries a payment with the same id', async () => {
  const key = 'POST /orders/order-1/payments';
  const { requests } = await openOrder({
    [key]: buildRefusal(503, { code: 'unavailable', message: 'Try again.' }),
  });
  const listPaymentRequests = () => requests.filter((request) => request.key === key);
  await pressButton('Record payment');
  await pressButton('Full balance');
  const submitButton = screen.getAllByRole('button', { name: 'Record payment' }).at(-1);
  fireEvent.press(submitButton);
  await screen.findByText('Try again.');

  fireEvent.press(submitButton);

  await waitFor(() => expect(listPaymentRequests()).toHaveLength(2));
  const [first, retry] = listPaymentRequests();
  expect(first.body.id).toEqual(expect.any(String));
  expect(retry.body).toEqual(first.body);
});

describe('with instalments', () => {
  const instalments = [
    { id: 'a', dueOn: '2099-01-10', amount: '100.00', paid: '100.00', unpaid: '0.00' },
    { id: 'b', dueOn: '2099-02-10', amount: '80.00', paid: '50.00', unpaid: '30.00' },
    { id: 'c', dueOn: '2099-03-10', amount: '20.00', paid: '0.00', unpaid: '20.00' },
  ];
  const order = { ...ORDER, instalments, clientUrl: 'https://ourela.test/q/token' };
  const openPlannedOrder = (responses) => openOrder({ 'GET /orders/order-1': order, ...responses });

  test('Remind opens a message with the unpaid amount, its date and the link', async () => {
    await openPlannedOrder();

    fireEvent.press(await screen.findByText('Remind'));

    expect(
      await screen.findByText(/€30\.00 for order #0032 is due on February 10\..*\/q\/token$/),
    ).toBeOnTheScreen();
  });

  test('offers what is unpaid of the next instalment as a payment', async () => {
    await openPlannedOrder();
    await pressButton('Record payment');

    await pressButton('Next instalment');

    expect(await screen.findByDisplayValue(/^30(\.00)?$/)).toBeOnTheScreen();
  });

  test('an edit sends only the changed field', async () => {
    const key = 'PATCH /orders/order-1/instalments/c';
    const { requests } = await openPlannedOrder({ [key]: order });
    fireEvent.press(await screen.findByText('3 of 3'));
    await typeText('Amount', '15');

    await pressButton('Save');

    await screen.findByText('Instalments saved');
    expect(findBody(requests, key)).toEqual({ amount: '15' });
  });
});

test('a voided payment shows when it was voided', async () => {
  const payment = { id: 'a', amount: '10.00', paidOn: '2027-01-05', method: 'card' };
  const payments = [{ ...payment, voidedAt: '2027-01-08T12:00:00Z' }];

  await openOrder({ 'GET /orders/order-1': { ...ORDER, payments } });

  expect(await screen.findByText('Jan 5 · Card · Voided Jan 8')).toBeOnTheScreen();
});

test('clearing a date’s time sends no other field', async () => {
  const key = 'PATCH /orders/order-1/appointments/a';
  const appointments = [{ id: 'a', title: 'Hem', startsOn: '2099-01-30', startTime: '10:00:00' }];
  const order = { ...ORDER, appointments };
  const { requests } = await openOrder({ 'GET /orders/order-1': order, [key]: order });
  fireEvent.press(await screen.findByText('Hem'));
  fireEvent.press(await screen.findByText('Edit date'));
  await pressButton('Clear');

  await pressButton('Save date');

  await screen.findByText('Date saved');
  expect(findBody(requests, key)).toEqual({ startTime: null });
});

describe('a confirmation, after the order changed on another device', () => {
  const UNPAID = { ...ORDER, paid: '0.00', balance: '200.00', isDeletable: true, version: 1 };

  async function openOutdatedOrder(changes) {
    const responses = { 'GET /orders/order-1': UNPAID };
    const app = await renderApp('/orders/order-1', { responses });
    await screen.findByText('€0.00 of €200.00 paid');
    responses['GET /orders/order-1'] = { ...UNPAID, ...changes };
    return app;
  }

  async function chooseMenuAction(name) {
    await pressButton('More');
    await pressButton(name);
  }

  test('cancelling names the payment', async () => {
    await openOutdatedOrder({ paid: '80.00' });

    await chooseMenuAction('Cancel order');

    expect(await screen.findByText(/Helena has already paid €80\.00/)).toBeOnTheScreen();
  });

  test('cancelling returns the stock that was taken, over the version that it read', async () => {
    const { requests } = await openOutdatedOrder({ hasReturnableStock: true, version: 2 });
    await chooseMenuAction('Cancel order');
    await screen.findByText('Cancel this order?');

    await pressButton('Cancel order');
    await pressButton('Put them back');

    const findWrite = () => requests.find(({ key }) => key === 'PATCH /orders/order-1');
    await waitFor(() =>
      expect(findWrite()?.body).toEqual({
        status: 'cancelled',
        shouldReturnStock: true,
        version: 2,
      }),
    );
  });

  test('deleting is not offered once the order has a payment', async () => {
    await openOutdatedOrder({ paid: '80.00', isDeletable: false });

    await chooseMenuAction('Delete order');

    expect(await screen.findByText(/^This order has changed/)).toBeOnTheScreen();
  });

  test('delivering names the balance', async () => {
    await openOutdatedOrder({ paid: '80.00', balance: '120.00' });

    await pressButton('Mark delivered');

    expect(await screen.findByText(/Helena still owes €120\.00/)).toBeOnTheScreen();
  });
});

describe('a status change without a response', () => {
  /** The `requestKey` of an order in production fails, and leaves it at `storedStatus`. */
  function openWithFailingRequest(requestKey, storedStatus) {
    let status = 'in_production';
    return openOrder({
      'GET /orders/order-1': () => ({ ...ORDER, status }),
      [requestKey]: () => {
        status = storedStatus;
        throw new AxiosError('Network Error');
      },
    });
  }

  test('succeeds if the server applied it', async () => {
    await openWithFailingRequest('PATCH /orders/order-1', 'ready');

    await pressButton('Mark ready');

    expect(await screen.findByText('Order ready')).toBeOnTheScreen();
  });

  test('fails if the server did not apply it', async () => {
    await openWithFailingRequest('PATCH /orders/order-1', 'in_production');

    await pressButton('Mark ready');

    expect(await screen.findByText(/couldn’t reach Ourela/)).toBeOnTheScreen();
  });

  test('succeeds if the server moved the order back', async () => {
    await openWithFailingRequest('POST /orders/order-1/undo-status', 'received');
    await pressButton('More');

    await pressButton('Move back to Received');

    expect(await screen.findByText('Moved back a step')).toBeOnTheScreen();
  });
});
