import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildChannel, buildMessage, receiveFrame } from '../../../testing/chat';
import { buildRefusal, renderApp } from '../../../testing/renderApp';

/** Render Home, with notifications that an earlier run of the app left on the phone. */
async function renderWithNotifications(responses) {
  const { push } = (await renderApp('/', { responses })).adapters;
  await screen.findAllByText(/Marina/);
  push.shown = [
    { id: 'n1', path: '/chat/channel-1?message=m1' },
    { id: 'n2', path: '/chat/channel-2?message=m2' },
    { id: 'n3', path: '/orders/order-1' },
  ];
  return () => push.shown.map(({ id }) => id);
}

test('removing a message dismisses only its notification', async () => {
  const getShownIds = await renderWithNotifications();

  await receiveFrame({ type: 'message.removed', message: buildMessage(1, { removed: true }) });

  expect(getShownIds()).toEqual(['n2', 'n3']);
});

test.each([
  ['removed', buildMessage(2, { removed: true })],
  ['deleted with its channel', buildRefusal(404, { code: 'not_found' })],
])('a connection dismisses the notification of a message %s meanwhile', async (_, response) => {
  const getShownIds = await renderWithNotifications({
    'GET /messages/m1': buildMessage(1),
    'GET /messages/m2': response,
  });

  await receiveFrame({ type: 'ready' });

  await waitFor(() => expect(getShownIds()).toEqual(['n1', 'n3']));
});

test('a notification stays when its message cannot be checked', async () => {
  const getShownIds = await renderWithNotifications({
    'GET /messages/m1': buildRefusal(503, { code: 'unavailable' }),
    'GET /messages/m2': buildMessage(2, { removed: true }),
  });

  await receiveFrame({ type: 'ready' });

  await waitFor(() => expect(getShownIds()).toEqual(['n1', 'n3']));
});

test('opening a chat dismisses only its notifications', async () => {
  const getShownIds = await renderWithNotifications({
    'GET /channels/channel-1': buildChannel(),
    'GET /channels/channel-1/messages': { items: [buildMessage(1)], nextCursor: null, revision: 1 },
  });
  await receiveFrame({ type: 'ready' });

  act(() => router.push('/chat/channel-1'));

  await waitFor(() => expect(getShownIds()).toEqual(['n2', 'n3']));
});

test('opening a chat keeps the notification of a mention that is not visible', async () => {
  const { push } = (
    await renderApp('/', {
      responses: {
        'GET /channels/channel-1': buildChannel(),
        'GET /channels/channel-1/messages': {
          items: [buildMessage(9)],
          nextCursor: null,
          revision: 9,
        },
      },
    })
  ).adapters;
  await screen.findAllByText(/Marina/);
  push.shown = [
    { id: 'n1', category: 'mentions', path: '/chat/channel-1?message=m1' },
    { id: 'n2', category: 'chat', path: '/chat/channel-1?message=m2' },
  ];
  await receiveFrame({ type: 'ready' });

  act(() => router.push('/chat/channel-1'));

  await waitFor(() => expect(push.shown).toMatchObject([{ id: 'n1' }]));
});
