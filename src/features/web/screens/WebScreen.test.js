import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { openWebPage } from '../../../lib/navigation';
import { clearSession } from '../../../session/lifecycle';
import { renderApp } from '../../../testing/renderApp';

async function openEditor() {
  const app = await renderApp('/', { responses: { 'POST /auth/web-session': { code: 'c' } } });
  await screen.findAllByText(/Marina/);
  await act(async () => openWebPage('/showcase/edit'));
  return { ...app, webView: await screen.findByTestId('web-view') };
}

test('the page releases the hardware back button to a screen opened above it', async () => {
  await renderApp('/web?path=/rules', { responses: { 'POST /auth/web-session': { code: 'c' } } });
  const webView = await screen.findByTestId('web-view');
  const subscription = { remove: jest.fn() };
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce(subscription);
  fireEvent(webView, 'navigate', { title: 'Rules', canGoBack: true });

  await act(async () => router.push('/notifications'));

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('the page closes when the session ends', async () => {
  const { adapters, getPathname } = await openEditor();

  await act(() => clearSession(adapters, 'inactive'));

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});
