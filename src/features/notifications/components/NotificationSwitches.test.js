import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPushFake } from '../../../../dev/push-fake';
import { socket } from '../../../api/socket';
import { buildRefusal, renderApp } from '../../../testing/renderApp';

const PREFERENCES = { chat: true, mentions: true, orders: true, academy: true };

function renderSettings(permission, responses = {}) {
  return renderApp('/settings', {
    adapters: { push: Object.assign(createPushFake(socket), { permission }) },
    responses: { 'GET /me/prefs': PREFERENCES, ...responses },
  });
}

const findPermissionLink = () => screen.findByRole('button', { name: /Open phone settings/ });
const getChatSwitch = () => screen.getByRole('switch', { name: 'Chat' });

test('the switches are disabled while the device permission is denied', async () => {
  await renderSettings('denied');

  await findPermissionLink();

  expect(getChatSwitch()).toBeDisabled();
});

test('a denied permission links to the system settings', async () => {
  const { adapters } = await renderSettings('denied');

  fireEvent.press(await findPermissionLink());

  await waitFor(() => expect(adapters.system.openSettings).toHaveBeenCalled());
});

test('the switches are enabled on return with the permission granted', async () => {
  const { adapters } = await renderSettings('denied');
  await findPermissionLink();
  act(() => focusManager.setFocused(false));

  adapters.push.permission = 'granted';
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(getChatSwitch()).toBeEnabled());
});

test('a switch returns to its value when saving fails', async () => {
  const refusal = buildRefusal(503, { code: 'unavailable', message: 'Try again.' });
  await renderSettings('granted', { 'PATCH /me/prefs': refusal });

  fireEvent.press(await screen.findByRole('switch', { name: 'Chat' }));
  await screen.findByText('Try again.');

  await waitFor(() => expect(getChatSwitch()).toBeChecked());
});

test('two switches show the stored values when both requests fail', async () => {
  const refusal = buildRefusal(503, { code: 'unavailable', message: 'Try again.' });
  const { requests } = await renderSettings('granted', { 'PATCH /me/prefs': refusal });

  fireEvent.press(await screen.findByRole('switch', { name: 'Chat' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Mentions' }));
  await waitFor(() => expect(requests.at(-1).key).toBe('GET /me/prefs'));

  await waitFor(() => expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4));
});

test('a switch shows the stored change when only the response is lost', async () => {
  let storedPreferences = PREFERENCES;
  await renderSettings('granted', {
    'GET /me/prefs': () => storedPreferences,
    'PATCH /me/prefs'(config) {
      storedPreferences = { ...storedPreferences, ...JSON.parse(config.data) };
      return buildRefusal(503, { code: 'unavailable', message: 'Try again.' })(config);
    },
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'Chat' }));
  await screen.findByText('Try again.');

  await waitFor(() => expect(getChatSwitch()).not.toBeChecked());
});
