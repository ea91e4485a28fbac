import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { renderApp } from '../../../testing/renderApp';

test('the page releases the hardware back button to a screen opened above it', async () => {
  await renderApp('/web?path=/rules', { responses: { 'POST /auth/web-session': { code: 'c' } } });
  const webView = await screen.findByTestId('web-view');
  const subscription = { remove: jest.fn() };
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce(subscription);
  fireEvent(webView, 'navigate', { title: 'Rules', canGoBack: true });

  await act(async () => router.push('/notifications'));

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
