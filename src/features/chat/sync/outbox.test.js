import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../../../api/ApiError';
import { api } from '../../../api/client';
import { socket } from '../../../api/socket';
import {
  clearOutbox,
  CONFIRMATION_TIMEOUT_MS,
  rejectEntry,
  removeEntry,
  resendPendingEntries,
  sendMessage,
  retryEntry,
  useOutboxStore,
} from './outbox';

const FILE = { name: 'rose.pes', size: 10, formPart: 'bytes' };

const getEntries = () => useOutboxStore.getState().entries;
const getFirstId = () => getEntries()[0].clientMessageId;
const listFrames = () => socket.send.mock.calls.map(([frame]) => frame);
const listSentTexts = () => listFrames().map(({ text }) => text);
const confirmFirstEntry = () => removeEntry(getFirstId());
const sendContent = (content) => sendMessage({ channelId: 'channel-1', text: 'Hello', ...content });

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(socket, 'send').mockClear().mockReturnValue(true);
  jest.spyOn(api, 'post').mockClear().mockResolvedValue({ id: 'upload-1' });
  clearOutbox();
});

test('a message is pending at once', () => {
  sendContent();

  expect(getEntries()[0].status).toBe('pending');
});

test('a message fails without a confirmation', () => {
  sendContent();

  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);

  expect(getEntries()[0].status).toBe('failed');
});

test('a refusal keeps the message with its reason', () => {
  sendContent();

  rejectEntry({ clientMessageId: getFirstId(), code: 'muted', message: 'You are muted.' });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);

  expect(getEntries()).toMatchObject([
    { text: 'Hello', status: 'failed', reason: 'You are muted.' },
  ]);
});

test('a retry repeats the same frame without uploading again', async () => {
  await sendContent({ file: FILE });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);

  await retryEntry(getFirstId());

  const expectedFrame = { clientMessageId: getFirstId(), attachmentId: 'upload-1' };
  expect(listFrames()).toMatchObject([expectedFrame, expectedFrame]);
  expect(api.post).toHaveBeenCalledTimes(1);
});

test('a retry uploads again when the server has discarded the upload', async () => {
  await sendContent({ file: FILE });
  rejectEntry({ clientMessageId: getFirstId(), code: 'upload_not_found', message: 'Gone.' });

  await retryEntry(getFirstId());

  expect(api.post).toHaveBeenCalledTimes(2);
});

test('a reconnection does not repeat a failed message', () => {
  sendContent();
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);
  socket.send.mockClear();

  resendPendingEntries();

  expect(listFrames()).toEqual([]);
});

test('a message that timed out is sent before the next one', () => {
  sendContent({ text: 'first' });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS + 1000);
  sendContent({ text: 'second' });
  socket.send.mockClear();

  resendPendingEntries();
  confirmFirstEntry();

  expect(listSentTexts()).toEqual(['first', 'second']);
});

test('text waits for the upload written before it', async () => {
  const upload = sendContent({ text: 'photo', file: FILE });
  sendContent({ text: 'text' });

  await upload;
  confirmFirstEntry();

  expect(listSentTexts()).toEqual(['photo', 'text']);
});

test('a message does not wait for another channel', () => {
  sendContent({ text: 'first' });

  sendContent({ text: 'second', channelId: 'channel-2' });

  expect(listSentTexts()).toEqual(['first', 'second']);
});

test('retrying a message sends the failed one before it first', () => {
  sendContent({ text: 'first' });
  sendContent({ text: 'second' });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);
  socket.send.mockClear();

  retryEntry(getEntries()[1].clientMessageId);
  confirmFirstEntry();

  expect(listSentTexts()).toEqual(['first', 'second']);
});

test('a permanently refused file does not block the next message', async () => {
  api.post.mockRejectedValue(new ApiError({ code: 'damaged', message: 'Damaged.', status: 422 }));
  const upload = sendContent({ text: 'photo', file: FILE });
  sendContent({ text: 'text' });

  await upload;

  expect(listSentTexts()).toEqual(['text']);
});

test('cancelling aborts the upload and sends nothing', async () => {
  const sending = sendContent({ file: FILE });

  removeEntry(getFirstId());
  await sending;

  expect(api.post.mock.calls[0][2].signal.aborted).toBe(true);
  expect(listFrames()).toEqual([]);
});

test('a pending message is restored as unsent after a restart', async () => {
  sendContent();
  const stored = await AsyncStorage.getItem('chatOutbox');
  clearOutbox();
  await AsyncStorage.setItem('chatOutbox', stored);

  await useOutboxStore.persist.rehydrate();

  expect(getEntries()).toMatchObject([{ text: 'Hello', status: 'failed' }]);
});
