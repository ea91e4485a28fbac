import { act, screen } from '@testing-library/react-native';

import { buildMessage } from '../../../testing/chat';
import { renderApp } from '../../../testing/renderApp';

test('removing a message dismisses only its notification', async () => {
  const { push } = (await renderApp('/')).adapters;
  await screen.findAllByText(/Marina/);
  await act(async () => {
    push.emit({ id: 'n1', path: '/chat/channel-1?message=m1' });
    push.emit({ id: 'n2', path: '/chat/channel-1?message=m2' });
  });
  const frame = { type: 'message.removed', message: buildMessage(1, { removed: true }) };
  const webSocket = global.WebSocket.mock.results.at(-1).value;

  await act(async () => webSocket.onmessage({ data: JSON.stringify(frame) }));

  expect(push.shown.map(({ id }) => id)).toEqual(['n2']);
});
