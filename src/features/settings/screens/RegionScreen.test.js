import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';

const REGIONS = {
  currencies: [
    { code: 'EUR', name: 'Euro', decimals: 2 },
    { code: 'USD', name: 'US Dollar', decimals: 2 },
  ],
  timeZones: ['UTC'],
};

test('the currency list starts with the selected currency', async () => {
  await renderApp('/settings/region', { responses: { 'GET /regions': REGIONS } });

  fireEvent.press(await screen.findByRole('button', { name: 'Currency, USD · US Dollar' }));
  await screen.findByText('EUR · Euro');

  const [firstOption] = screen.getAllByRole('button', { name: /^[A-Z]{3} · / }).slice(-2);
  expect(firstOption).toHaveTextContent('USD · US Dollar');
});

async function chooseEuro() {
  const sample = { name: 'Linen', amount: '30.00' };
  const responses = { 'GET /regions': REGIONS, 'GET /me/currency/sample': sample };
  const app = await renderApp('/settings/region', { responses });
  fireEvent.press(await screen.findByRole('button', { name: 'Currency, USD · US Dollar' }));
  fireEvent.press(await screen.findByText('EUR · Euro'));
  await screen.findByText('Linen: $30.00 becomes €30.00');
  return app;
}

test('a member with supplies must choose what happens to her numbers', async () => {
  await chooseEuro();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Choose one of the two.')).toBeOnTheScreen();
});

test('a conversion names the currency that it starts from', async () => {
  const { requests } = await chooseEuro();
  fireEvent.press(screen.getByText('Convert them at my rate'));
  fireEvent.changeText(await screen.findByLabelText('1 USD is worth'), '0.9');
  await screen.findByText('Linen: $30.00 becomes €27.00');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  const body = { fromCurrency: 'USD', toCurrency: 'EUR', rate: '0.9' };
  await waitFor(() => expect(requests.at(-1)).toMatchObject({ key: 'POST /me/currency', body }));
});
