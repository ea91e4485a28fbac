import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChannel, buildMessage, receiveFrame } from '../../../../testing/chat';
import { buildRefusal, renderApp } from '../../../../testing/renderApp';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../../ui/controls/useAction';
import { clearTimelines } from '../../sync/timelines';

const MESSAGE = buildMessage(1, { senderId: 'member-1', text: '22 a metre' });
const NEWER_MESSAGE = { ...MESSAGE, revision: 2, text: '24 a metre' };

async function openEditor() {
  const channel = buildChannel({ revision: 1, readSequence: 1 });
  const { requests } = await renderApp('/chat/channel-1', {
    responses: {
      'GET /channels/channel-1': channel,
      'GET /channels/channel-1/messages': { items: [MESSAGE], nextCursor: null, revision: 1 },
      'GET /messages/m1': NEWER_MESSAGE,
      'PATCH /messages/m1': buildRefusal(409, { code: 'stale', message: 'Changed.' }),
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: /Message actions$/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  await screen.findByText('Editing');
  const listEdits = () =>
    requests.filter(({ key }) => key === 'PATCH /messages/m1').map(({ body }) => body);
  return { listEdits };
}

const getField = () => screen.getByLabelText('Message');
const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

async function saveStaleEdit() {
  fireEvent.changeText(getField(), '22 a yard');
  pressSave();
  await screen.findByText(/^Also edited on another device/);
}

beforeEach(() => clearTimelines());

test('an untouched editor follows a newer text', async () => {
  await openEditor();

  await receiveFrame({ type: 'message.updated', message: NEWER_MESSAGE });

  expect(getField()).toHaveDisplayValue('24 a metre');
});

test('an edit names the text that it started from, although a newer one has arrived', async () => {
  const { listEdits } = await openEditor();
  fireEvent.changeText(getField(), '22 a yard');
  await receiveFrame({ type: 'message.updated', message: NEWER_MESSAGE });

  pressSave();

  await screen.findByText(/^Also edited on another device/);
  expect(listEdits()).toEqual([{ text: '22 a yard', originalText: '22 a metre' }]);
});

test('a stale edit keeps the typed text beside the newer one', async () => {
  await openEditor();

  await saveStaleEdit();

  expect(getField()).toHaveDisplayValue('22 a yard');
  expect(screen.queryByText('22 a metre')).toBeNull();
  expect(screen.getAllByText('24 a metre')).toHaveLength(2);
});

test('a second save replaces the newer text', async () => {
  const { listEdits } = await openEditor();
  await saveStaleEdit();
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));

  pressSave();

  await waitFor(() =>
    expect(listEdits()[1]).toEqual({ text: '22 a yard', originalText: '24 a metre' }),
  );
});
