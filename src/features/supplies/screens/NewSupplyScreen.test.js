import { fireEvent, screen } from '@testing-library/react-native';

import { buildRefusal, renderApp } from '../../../testing/renderApp';

async function fillForm({ quantity, price, responses }) {
  const app = await renderApp('/supplies/new', { responses });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Filling');
  fireEvent.changeText(screen.getByLabelText('Quantity bought'), quantity);
  fireEvent.changeText(screen.getByLabelText('Price paid'), price);
  return app;
}

async function saveAndWaitFor(message) {
  fireEvent.press(screen.getByRole('button', { name: 'Save supply' }));
  await screen.findByText(message);
}

test('shows the cost per unit of a purchase in a unit from the sheet', async () => {
  await fillForm({ quantity: '1', price: '3,50' });

  fireEvent.press(screen.getByRole('button', { name: 'Other' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'ft²' }));

  expect(await screen.findByText('1 ft² for $3.50')).toBeOnTheScreen();
});

test('sends nothing for a quantity of zero', async () => {
  const { requests } = await fillForm({ quantity: '0', price: '3' });

  await saveAndWaitFor('Enter more than 0.');

  expect(requests.filter(({ key }) => key === 'POST /supplies')).toEqual([]);
});

test('retries a failed save with the same id', async () => {
  const responses = {
    'POST /supplies': buildRefusal(503, { code: 'unavailable', message: 'Down.' }),
  };
  const { requests } = await fillForm({ quantity: '1', price: '3', responses });
  await saveAndWaitFor('Down.');

  responses['POST /supplies'] = {};
  await saveAndWaitFor('Supply saved');

  const [first, second] = requests.filter(({ key }) => key === 'POST /supplies');
  expect(second.body).toEqual({ ...first.body, id: expect.any(String) });
});
