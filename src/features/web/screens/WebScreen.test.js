import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useImperativeHandle } from 'react';
import { BackHandler, View } from 'react-native';

import { openWebPage } from '../../../lib/navigation';
import { clearSession } from '../../../session/lifecycle';
import { testOnAndroid, testOnIos } from '../../../testing/platforms';
import { renderApp } from '../../../testing/renderApp';

async function openEditor(adapters) {
  const app = await renderApp('/', {
    adapters,
    responses: { 'POST /auth/web-session': { code: 'c' } },
  });
  await screen.findAllByText(/Marina/);
  await act(async () => openWebPage('/showcase/edit'));
  return { ...app, webView: await screen.findByTestId('web-view') };
}

function postFormState(webView, isDirty) {
  fireEvent(webView, 'message', JSON.stringify({ type: 'form', isDirty }));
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
  const { adapters, getPathname, webView } = await openEditor();
  postFormState(webView, true);

  await act(() => clearSession(adapters, 'inactive'));

  await waitFor(() => expect(getPathname()).toBe('/sign-in'));
});

test.each(['Close', 'Back'])('%s asks before discarding an edited form', async (name) => {
  const { getPathname, webView } = await openEditor();
  postFormState(webView, true);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getPathname()).toBe('/web');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Keep editing' })));
});

test('an edit made before the page finished loading still needs confirmation', async () => {
  const { webView } = await openEditor();
  postFormState(webView, true);
  fireEvent(webView, 'navigate', { title: 'Edit your showcase', canGoBack: false });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Keep editing' })));
});

test.each([
  ['a save', (webView) => postFormState(webView, false)],
  ['a page error', (webView) => fireEvent(webView, 'error')],
])('Close needs no confirmation after %s', async (name, endEditing) => {
  const { getPathname, webView } = await openEditor();
  postFormState(webView, true);
  endEditing(webView);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('going back in the page history waits for the discard confirmation', async () => {
  const page = { goBack: jest.fn() };
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => page);
    return <View testID="web-view" {...props} />;
  }
  const { webView } = await openEditor({ WebView });
  fireEvent(webView, 'navigate', { title: 'Edit plan', canGoBack: true });
  postFormState(webView, true);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  const discardButton = await screen.findByRole('button', { name: 'Discard' });
  expect(page.goBack).not.toHaveBeenCalled();
  await act(async () => fireEvent.press(discardButton));

  await waitFor(() => expect(page.goBack).toHaveBeenCalledTimes(1));
});

test('a download link opens its file', async () => {
  const upload = { url: '/uploads/1', name: 'sheet.pdf', mime: 'application/pdf' };
  const { adapters } = await renderApp('/web?path=/admin/reports', {
    responses: { 'POST /auth/web-session': { code: 'c' }, 'GET /uploads/1/details': upload },
  });
  const message = JSON.stringify({ type: 'download', path: upload.url });

  fireEvent(await screen.findByTestId('web-view'), 'message', message);

  await waitFor(() =>
    expect(adapters.sharing.openRemoteFile).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'https://api.test/uploads/1', name: 'sheet.pdf' }),
    ),
  );
});

async function getMembershipUrl() {
  await renderApp('/web?path=/membership', { member: null });
  return (await screen.findByTestId('web-view')).props.url;
}

testOnIos('the membership page is requested with the iOS wording', async () => {
  expect(await getMembershipUrl()).toBe('https://api.test/membership?platform=ios');
});

testOnAndroid('the membership page is requested with the default wording', async () => {
  expect(await getMembershipUrl()).toBe('https://api.test/membership');
});
