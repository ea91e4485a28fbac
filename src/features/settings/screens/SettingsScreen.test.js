import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, renderApp } from '../../../testing/renderApp';

test('choosing a language translates the screen at once', async () => {
  const responses = { 'PATCH /me': buildMember({ language: 'pt-BR' }) };
  await renderApp('/settings', { responses });
  fireEvent.press(await screen.findByRole('button', { name: /^Language/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Português (Brasil)' }));

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

test('a restored session opens in the member’s language', async () => {
  await renderApp('/settings', { member: buildMember({ language: 'pt-BR' }) });

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});
