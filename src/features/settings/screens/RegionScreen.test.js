import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';

const REGIONS = {
  currencies: [
    { code: 'EUR', name: 'Euro' },
    { code: 'USD', name: 'US Dollar' },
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
