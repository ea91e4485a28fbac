import { act, fireEvent, screen } from '@testing-library/react-native';

import { api } from '../api/client';
import { buildMember, buildRefusal, renderApp } from '../testing/renderApp';

const INACTIVE_RESPONSES = { 'GET /home': buildRefusal(403, { code: 'inactive', message: '' }) };

test('an inactive response signs the member out and says why', async () => {
  const { adapters } = await renderApp('/', { responses: INACTIVE_RESPONSES });

  await screen.findByText('Your membership is not active');

  expect(await adapters.secureStorage.getItem('sessionToken')).toBeNull();
});

test('a dialog closes when the session ends', async () => {
  const responses = {
    'GET /plans/current': buildRefusal(401, { code: 'unauthenticated', message: '' }),
  };
  await renderApp('/settings', { responses });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out of Ourela?');

  await act(() => api.get('/plans/current').catch(() => null));
  await screen.findByRole('button', { name: 'Sign in' });

  expect(screen.queryByText('Sign out of Ourela?')).not.toBeOnTheScreen();
});

test('a module_locked response reloads the plan and shows the upgrade notice', async () => {
  const profiles = [buildMember(), buildMember({ modules: ['quotes'] })];
  const responses = {
    'GET /me': () => profiles.shift() ?? buildMember({ modules: ['quotes'] }),
    'GET /catalog/1': buildRefusal(403, { code: 'module_locked', message: '' }),
  };

  await renderApp('/catalog/1', { responses });

  expect(await screen.findByText(/Chat with other makers/)).toBeOnTheScreen();
});

test('a token that survived an uninstall is ignored', async () => {
  const secureStorage = { getItem: async () => 'old-token' };

  await renderApp('/', { member: null, adapters: { secureStorage } });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
