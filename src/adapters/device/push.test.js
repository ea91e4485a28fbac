import * as Notifications from 'expo-notifications';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'n1', title: 'Inês mentioned you', body: 'Hello', path: '/chat/1' };

const socket = { subscribe: jest.fn() };
const push = createPushService(socket);

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expected);
});

test('register returns the same installation id each time', async () => {
  expect(await push.register()).toBe(await push.register());
});

test('a notification from the socket reaches the handler', () => {
  const handler = jest.fn();
  push.onReceive(handler);

  socket.subscribe.mock.lastCall[1]({ type: 'notification.new', notification: NOTIFICATION });

  expect(handler).toHaveBeenCalledWith(NOTIFICATION);
});

test('the tap that launched the app opens the shown notification', async () => {
  await push.show(NOTIFICATION);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const handler = jest.fn();

  push.onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ id: 'n1', path: '/chat/1' });
});

test('dismiss uses the identifier of the shown notification', async () => {
  await push.show(NOTIFICATION);
  const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.lastCall;

  await push.dismiss(NOTIFICATION.id);

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
});

test('listShown gives the id and path of each notification on the phone', async () => {
  await push.show(NOTIFICATION);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  const groupSummary = { identifier: 'summary', content: { data: null } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request },
    { request: groupSummary },
  ]);

  expect(await push.listShown()).toEqual([{ id: 'n1', path: '/chat/1' }, { id: 'summary' }]);
});
