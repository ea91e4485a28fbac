import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';

import { invalidateAfter } from '../../../api/queryClient';
import { buildRefusal, findBody, renderApp } from '../../../testing/renderApp';

const linen = { id: 'linen', name: 'Linen', unit: 'm', purchaseQty: '2', purchasePrice: '30.00' };
const apron = {
  id: 'apron',
  name: 'Linen apron',
  supplies: [{ supply: linen, qty: '1.5', unit: 'm' }],
  labourMinutes: 60,
  hourlyRate: '20.00',
  overheadPct: '10',
  marginPct: '50',
  customPrice: null,
};

async function openApron(overrides) {
  const responses = { 'GET /products/apron': apron, ...overrides };
  const app = await renderApp('/products/apron', { responses });
  await screen.findByText('$70.13');
  return { ...app, responses };
}

test('recalculates the price as a number is typed with a comma', async () => {
  await openApron();

  fireEvent.changeText(screen.getByLabelText('Hourly rate'), '30,00');

  expect(await screen.findByText('$86.63')).toBeOnTheScreen();
});

test('shows no price while a number is ambiguous', async () => {
  await openApron();

  fireEvent.changeText(screen.getByLabelText('Quantity of Linen'), '1,500');

  expect(await screen.findByText('Check your numbers')).toBeOnTheScreen();
});

test('recalculates the cost of a line as its quantity is typed', async () => {
  await openApron();

  fireEvent.changeText(screen.getByLabelText('Quantity of Linen'), '3');

  // The line's cost, and the material in the price card.
  await waitFor(() => expect(screen.getAllByText('$45.00')).toHaveLength(2));
});

test('reports an invalid quantity under its line', async () => {
  await openApron();
  fireEvent.changeText(screen.getByLabelText('Quantity of Linen'), '0');

  fireEvent(screen.getByLabelText('Quantity of Linen'), 'blur');

  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
});

test('keeps the sign of a profit that rounds to one cent below zero', async () => {
  const supplies = [{ supply: { ...linen, purchasePrice: '2.00' }, qty: '10.1859', unit: 'm' }];
  const settings = { labourMinutes: 0, overheadPct: '0', marginPct: '0', feePct: '12' };

  await renderApp('/products/apron', {
    responses: { 'GET /products/apron': { ...apron, ...settings, supplies } },
  });

  expect(await screen.findByText(/You keep −\$0\.01/)).toBeOnTheScreen();
});

test('keeps the input when the save is refused', async () => {
  const refusal = buildRefusal(422, { code: 'price_too_large', message: 'Too large.' });
  await openApron({ 'PATCH /products/apron': refusal });
  fireEvent.changeText(screen.getByLabelText('Minutes'), '90');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Too large.');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('90');
});

test('saves the changes before adding the product to a quote', async () => {
  const { requests, getPathname } = await openApron({ 'PATCH /products/apron': apron });
  fireEvent.changeText(screen.getByLabelText('Hours'), '2');

  fireEvent.press(screen.getByRole('button', { name: 'Add to quote' }));

  await waitFor(() => expect(getPathname()).toBe('/quotes/add-product'));
  expect(findBody(requests, 'PATCH /products/apron').labourMinutes).toBe(180);
});

test('disables saving while offline', async () => {
  await openApron();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('reports a failed refresh above the form', async () => {
  const { responses } = await openApron();
  responses['GET /products/apron'] = buildRefusal(422, { code: 'invalid', message: 'No refresh.' });

  act(() => invalidateAfter('supply'));

  expect(await screen.findByText('No refresh.')).toBeOnTheScreen();
});

test('Duplicate sends the edits to the copy only', async () => {
  const { requests } = await openApron({ 'POST /products': { ...apron, id: 'copy' } });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Long apron');

  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Duplicate' }));

  const listWrites = () =>
    requests.filter(({ key }) => !key.startsWith('GET') && key.includes('/products'));
  await waitFor(() =>
    expect(listWrites()).toMatchObject([{ key: 'POST /products', body: { name: 'Long apron' } }]),
  );
});

test('warns about time without a rate instead of praising the margin', async () => {
  await openApron();

  fireEvent.changeText(screen.getByLabelText('Hourly rate'), '');

  expect(await screen.findByText('You aren’t paying yourself')).toBeOnTheScreen();
  expect(screen.queryByText('Your margin is covered.')).toBeNull();
});

test('says what hours that are not whole minutes became', async () => {
  await openApron();

  fireEvent.changeText(screen.getByLabelText('Hours'), '0.33');

  expect(await screen.findByText('Counted as 1 h 20 min')).toBeOnTheScreen();
});

test('rounds the suggested price up as the own price', async () => {
  await openApron();

  fireEvent.press(screen.getByRole('button', { name: 'Round up to $71.00' }));

  expect(await screen.findByText('$71.00')).toBeOnTheScreen();
});

test('reprices a typed quantity of a component without a request', async () => {
  const product = {
    id: 'strap',
    name: 'Strap',
    batchUnit: 'm',
    material: '10/3',
    labour: '0',
    minutes: '0',
  };
  const components = [{ product, qty: '0', unit: 'cm' }];
  const { requests } = await openApron({ 'GET /products/apron': { ...apron, components } });
  const requestCount = requests.length;

  fireEvent.changeText(screen.getByLabelText('Quantity of Strap'), '300');

  expect(await screen.findByText('$86.63')).toBeOnTheScreen();
  expect(requests).toHaveLength(requestCount);
});
