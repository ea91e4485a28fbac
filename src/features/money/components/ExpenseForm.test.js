import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing/renderApp';

const RENT = {
  id: 'rent',
  amount: '450.00',
  currency: 'USD',
  description: 'Rent',
  spentOn: '2027-01-05',
};

test.each([
  [false, /^Added again on this day/],
  [true, /Turn it off to end it\.$/],
])('explains Every month for an expense with isMonthly=%s', async (isMonthly, expectedHint) => {
  const responses = { 'GET /expenses/rent': { ...RENT, isMonthly } };

  await renderApp('/money/expenses/rent', { responses });

  expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
});
