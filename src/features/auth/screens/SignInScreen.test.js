import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { buildMember, buildRefusal, renderApp } from '../../../testing/renderApp';

async function submitSignIn(loginResponse) {
  const app = await renderApp('/', {
    member: null,
    responses: { 'POST /auth/login': loginResponse },
  });
  fireEvent.changeText(await screen.findByLabelText('Username'), 'marina');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return app;
}

test('stores the token in secure storage after sign-in', async () => {
  const { adapters } = await submitSignIn({ token: 'new-token', member: buildMember() });

  await screen.findByRole('tab', { name: 'Home' });

  expect(await adapters.secureStorage.getItem('sessionToken')).toBe('new-token');
});

test('shows the membership notice for an inactive account', async () => {
  await submitSignIn(buildRefusal(403, { code: 'inactive', message: 'Not active.' }));

  expect(await screen.findByText('Your membership is not active')).toBeOnTheScreen();
});

test('keeps the username after a wrong password', async () => {
  await submitSignIn(buildRefusal(401, { code: 'invalid_credentials', message: 'Not right.' }));

  await screen.findByText('Not right.');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('marina');
});

test('offers Retry after a timeout', async () => {
  await submitSignIn((config) => Promise.reject(new AxiosError('timeout', 'ECONNABORTED', config)));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows the erasure date for an account that awaits deletion', async () => {
  const message = 'Your data will be erased on 17 March 2030.';

  await submitSignIn(buildRefusal(403, { code: 'inactive', reason: 'deletion_pending', message }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
