import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '../../../api/client';
import { socket } from '../../../api/socket';
import {
  clearOutbox,
  CONFIRMATION_TIMEOUT_MS,
  rejectEntry,
  removeEntry,
  resendPendingEntries,
  sendMessage,
  transmitEntry,
  useOutboxStore,
} from './outbox';

const FILE = { name: 'rose.pes', size: 10, formPart: 'bytes' };

const getEntries = () => useOutboxStore.getState().entries;
const getFirstId = () => getEntries()[0].clientMessageId;
const listFrames = () => socket.send.mock.calls.map(([frame]) => frame);
const send = (content) => sendMessage({ channelId: 'channel-1', text: 'Hello', ...content });

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(socket, 'send').mockClear().mockReturnValue(true);
  jest.spyOn(api, 'post').mockClear().mockResolvedValue({ id: 'upload-1' });
  clearOutbox();
});

test('a message is pending at once, and fails without a confirmation', () => {
  send();
  const { status } = getEntries()[0];

  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);

  expect([status, getEntries()[0].status]).toEqual(['pending', 'failed']);
});

test('a refusal keeps the message with its reason', () => {
  send();

  rejectEntry({ clientMessageId: getFirstId(), code: 'muted', message: 'You are muted.' });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);

  expect(getEntries()).toMatchObject([
    { text: 'Hello', status: 'failed', reason: 'You are muted.' },
  ]);
});

test('a retry repeats the same frame without uploading again', async () => {
  await send({ file: FILE });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);

  await transmitEntry(getFirstId());

  const expectedFrame = { clientMessageId: getFirstId(), attachmentId: 'upload-1' };
  expect(listFrames()).toMatchObject([expectedFrame, expectedFrame]);
  expect(api.post).toHaveBeenCalledTimes(1);
});

test('a retry uploads again when the server has discarded the upload', async () => {
  await send({ file: FILE });
  rejectEntry({ clientMessageId: getFirstId(), code: 'upload_not_found', message: 'Gone.' });

  await transmitEntry(getFirstId());

  expect(api.post).toHaveBeenCalledTimes(2);
});

test('a reconnection repeats pending messages in order, and no failed one', () => {
  send({ text: 'failed' });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);
  send({ text: 'first' });
  send({ text: 'second' });
  socket.send.mockClear();

  resendPendingEntries();

  expect(listFrames().map(({ text }) => text)).toEqual(['first', 'second']);
});

test('cancelling aborts the upload and sends nothing', async () => {
  const sending = send({ file: FILE });

  removeEntry(getFirstId());
  await sending;

  expect(api.post.mock.calls[0][2].signal.aborted).toBe(true);
  expect(listFrames()).toEqual([]);
});

test('a pending message is restored as unsent after a restart', async () => {
  send();
  const stored = await AsyncStorage.getItem('chatOutbox');
  clearOutbox();
  await AsyncStorage.setItem('chatOutbox', stored);

  await useOutboxStore.persist.rehydrate();

  expect(getEntries()).toMatchObject([{ text: 'Hello', status: 'failed' }]);
});
