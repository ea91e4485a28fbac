import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChannel, buildMessage, receiveFrame } from '../../../testing/chat';
import { buildMember, renderApp } from '../../../testing/renderApp';
import * as messageText from '../messageText';
import { clearDrafts } from '../sync/drafts';
import { clearOutbox } from '../sync/outbox';
import { clearTimelines } from '../sync/timelines';

async function renderRoom(channelFields, member) {
  const channel = buildChannel({ revision: 2, readSequence: 2, ...channelFields });
  await renderApp('/chat/channel-1', {
    member,
    responses: {
      'GET /channels': { items: [buildChannel({ revision: 2, readSequence: 2 })] },
      'GET /channels/channel-1': channel,
      'GET /channels/channel-1/messages': {
        items: [buildMessage(2), buildMessage(1)],
        nextCursor: null,
        revision: 2,
      },
    },
  });
  await screen.findByText('m2');
  const webSocket = global.WebSocket.mock.results.at(-1).value;
  await receiveFrame({ type: 'ready' });
  const findSentFrame = (type) =>
    webSocket.send.mock.calls
      .map(([text]) => JSON.parse(text))
      .find((frame) => frame.type === type);
  return { findSentFrame };
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function chooseAction(name) {
  fireEvent.press(screen.getAllByRole('button', { name: /Message actions$/ })[0]);
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  clearTimelines();
  clearOutbox();
  clearDrafts();
});

test('typing in the composer renders no bubble', async () => {
  // Every render of a bubble with text splits that text.
  const splitText = jest.spyOn(messageText, 'splitMessageText');
  await renderRoom();
  expect(splitText).toHaveBeenCalledWith('m1');
  splitText.mockClear();

  for (const text of ['S', 'Si', 'Silk'])
    fireEvent.changeText(screen.getByLabelText('Message'), text);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Silk');
  expect(splitText).not.toHaveBeenCalled();
});

test('a message is pending until the server confirms it', async () => {
  const { findSentFrame } = await renderRoom();
  sendText('Silk tulle');
  await screen.findByRole('button', { name: /^Sending/ });
  const { clientMessageId, text } = findSentFrame('message.send');

  await receiveFrame({
    type: 'message.new',
    message: buildMessage(3, { senderId: 'member-1', clientMessageId, text }),
  });

  expect(screen.getByRole('button', { name: /^Sent/ })).toBeOnTheScreen();
  expect(screen.getAllByText('Silk tulle')).toHaveLength(1);
});

test('a refused message shows its reason and Retry', async () => {
  const { findSentFrame } = await renderRoom();
  sendText('Silk tulle');
  const { clientMessageId } = findSentFrame('message.send');

  await receiveFrame({
    type: 'error',
    clientMessageId,
    code: 'rate_limited',
    message: 'Try again in 5 seconds.',
  });

  expect(screen.getByRole('button', { name: /Not sent · Retry/ })).toHaveTextContent(
    /Try again in 5 seconds/,
  );
});

test('text over the limit is kept and cannot be sent', async () => {
  await renderRoom();

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4001));

  expect(screen.getByText('That’s 1 character over the limit of 4,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the composer returns when a mute ends', async () => {
  await renderRoom({ mutedUntil: new Date(Date.now() + 600_000).toISOString() });
  await screen.findByText(/You’re muted until/);

  await act(async () => jest.advanceTimersByTime(600_000));

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('an unsent message cannot be retried offline', async () => {
  const { findSentFrame } = await renderRoom();
  sendText('Silk tulle');
  await receiveFrame({ ...findSentFrame('message.send'), type: 'error', message: 'Refused.' });

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: /Not sent · Retry/ })).toBeDisabled();
});

test('the actions of a message close when it is removed', async () => {
  await renderRoom();
  fireEvent.press(screen.getAllByRole('button', { name: /Message actions$/ })[0]);
  await screen.findByRole('button', { name: 'Copy text' });

  await receiveFrame({
    type: 'message.removed',
    message: buildMessage(1, { revision: 3, removed: true, text: null }),
  });

  await waitFor(() => expect(screen.queryByText('m1')).toBeNull());
});

test('replying before accepting the rules shows them', async () => {
  await renderRoom({}, buildMember({ rulesAcceptedAt: null }));

  await chooseAction('Reply');

  expect(await screen.findByRole('button', { name: 'Accept the rules' })).toBeOnTheScreen();
});

test('closing a report with a note asks first', async () => {
  await renderRoom();
  await chooseAction('Report');
  fireEvent.changeText(await screen.findByLabelText(/Anything to add/), 'Third time today');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('a permanently refused message offers Discard in place of Retry', async () => {
  const { findSentFrame } = await renderRoom();
  sendText('Silk tulle');
  await receiveFrame({
    ...findSentFrame('message.send'),
    type: 'error',
    code: 'invalid',
    message: 'Refused.',
  });

  fireEvent.press(screen.getByRole('button', { name: /Can’t be sent · Discard/ }));

  await waitFor(() => expect(screen.queryByText('Silk tulle')).toBeNull());
});
