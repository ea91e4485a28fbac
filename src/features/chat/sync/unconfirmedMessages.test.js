import { ApiError } from '../../../api/ApiError';
import { api } from '../../../api/client';
import { socket } from '../../../api/socket';
import { buildMessage } from '../../../testing/chat';
import { clearOutbox, CONFIRMATION_TIMEOUT_MS, sendMessage, useOutboxStore } from './outbox';
import { discardEntry, reconcileOutbox } from './unconfirmedMessages';

const getEntries = () => useOutboxStore.getState().entries;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(socket, 'send').mockReturnValue(true);
  jest.spyOn(api, 'get').mockReset().mockResolvedValue(buildMessage(1));
  jest
    .spyOn(api, 'delete')
    .mockReset()
    .mockResolvedValue(buildMessage(1, { removed: true }));
  clearOutbox();
  sendMessage({ channelId: 'channel-1', text: 'Hello' });
  jest.advanceTimersByTime(CONFIRMATION_TIMEOUT_MS);
});

test('a reconnection confirms a failed entry that was stored', async () => {
  await reconcileOutbox();

  expect(getEntries()).toEqual([]);
});

test('a reconnection keeps a failed entry that was not stored', async () => {
  api.get.mockRejectedValue(new ApiError({ code: 'not_found', status: 404 }));

  await reconcileOutbox();

  expect(getEntries()).toMatchObject([{ status: 'failed' }]);
});

test('discarding an entry deletes its stored message', async () => {
  await discardEntry(getEntries()[0]);

  expect(api.delete).toHaveBeenCalledWith('/messages/m1');
});

test('a discard without a connection deletes the message after the reconnection', async () => {
  api.get.mockRejectedValueOnce(new ApiError({ code: 'network' }));
  await discardEntry(getEntries()[0]);

  await reconcileOutbox();

  expect(api.delete).toHaveBeenCalledWith('/messages/m1');
});
