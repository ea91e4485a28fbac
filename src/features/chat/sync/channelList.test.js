import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { buildChannel, buildMessage } from '../../../testing/chat';
import { applyMessage, applyUnreadUpdate, updateChannel } from './channelList';

const MEMBER_ID = 'member-1';
const CHANNEL = buildChannel({
  unread: 1,
  revision: 5,
  readSequence: 4,
  lastMessage: buildMessage(5),
});

afterEach(() => queryClient.clear());

test.each([
  ['a new message', buildMessage(6), 2],
  ['an own message', buildMessage(6, { senderId: MEMBER_ID }), 1],
  ['a message that the server already counted', buildMessage(5), 1],
  ['an edit', buildMessage(6, { revision: 7 }), 1],
])('applyMessage gives the unread count after %s', (description, message, expectedCount) => {
  expect(applyMessage(CHANNEL, message, MEMBER_ID).unread).toBe(expectedCount);
});

test('messages that arrive out of order are both counted, and the later is the preview', () => {
  const channel = [7, 6].reduce(
    (state, sequence) => applyMessage(state, buildMessage(sequence), MEMBER_ID),
    CHANNEL,
  );

  expect(channel).toMatchObject({ unread: 3, lastMessage: { id: 'm7' } });
});

test('a mention sets hasMention', () => {
  expect(
    applyMessage(CHANNEL, buildMessage(6, { mentions: [MEMBER_ID] }), MEMBER_ID).hasMention,
  ).toBe(true);
});

test('removing the latest message changes the preview', () => {
  const removed = buildMessage(5, { revision: 6, removed: true, text: null });

  expect(applyMessage(CHANNEL, removed, MEMBER_ID).lastMessage).toBe(removed);
});

test('an absolute count replaces the running one', () => {
  expect(applyUnreadUpdate(CHANNEL, { unread: 0, readSequence: 5, revision: 5 }).unread).toBe(0);
});

test('an older absolute count is ignored', () => {
  expect(applyUnreadUpdate(CHANNEL, { unread: 0, readSequence: 4, revision: 4 })).toBe(CHANNEL);
});

test('an absolute count that misses a received message is rejected', () => {
  const channel = applyMessage(CHANNEL, buildMessage(6), MEMBER_ID);

  expect(applyUnreadUpdate(channel, { unread: 0, readSequence: 5, revision: 5 })).toBeNull();
});

test('an event during a list request is applied to the response', async () => {
  queryClient.prefetchQuery({
    queryKey: queryKeys.channels.list,
    queryFn: async () => ({ items: [CHANNEL] }),
  });

  await updateChannel(CHANNEL.id, (channel) => applyMessage(channel, buildMessage(6), MEMBER_ID));

  expect(queryClient.getQueryData(queryKeys.channels.list).items[0].unread).toBe(2);
});

test('an event that waits for a list request is dropped at sign-out', async () => {
  queryClient.clear();
  queryClient.prefetchQuery({
    queryKey: queryKeys.channels.list,
    queryFn: () => new Promise(() => {}),
  });
  const update = updateChannel(CHANNEL.id, (channel) => channel);

  queryClient.clear();

  await expect(update).resolves.toBeUndefined();
});
