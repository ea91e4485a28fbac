import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { renderApp } from '../testing/renderApp';
import { signOut } from './lifecycle';
import { useSessionStore } from './store';

async function signOutOffline() {
  const logOut = jest.fn((config) => Promise.reject(new AxiosError('', 'ERR_NETWORK', config)));
  const { adapters } = await renderApp('/', { responses: { 'POST /auth/logout': logOut } });
  await waitFor(() => expect(useSessionStore.getState().token).toBe('token-1'));
  act(() => onlineManager.setOnline(false));
  await act(() => signOut(adapters));
  logOut.mockReset();
  return { adapters, logOut };
}

test('an offline sign-out is sent when the connection returns', async () => {
  const { logOut } = await signOutOffline();

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(logOut).toHaveBeenCalledTimes(1));
  expect(logOut.mock.calls[0][0].headers.Authorization).toBe('Bearer token-1');
});

test('a revoked token is deleted from secure storage', async () => {
  const { adapters } = await signOutOffline();

  act(() => onlineManager.setOnline(true));

  await waitFor(async () =>
    expect(await adapters.secureStorage.getItem('unrevokedTokens')).toBeNull(),
  );
});
