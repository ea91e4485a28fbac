import { createChannelFake } from '../../../testing/chat';
import { Timeline } from './Timeline';

const REMOVAL = { text: null, removed: true };

async function openTimeline(messageCount, { sequence, pageSize } = {}) {
  const server = createChannelFake({ pageSize });
  const messages = server.postMany(messageCount);
  const fetchPage = jest.fn(async (params) => server.readPage(params));
  const timeline = new Timeline(fetchPage);
  await timeline.open(sequence);
  fetchPage.mockClear();
  return { server, messages, fetchPage, timeline };
}

const listTexts = (timeline) => timeline.state.messages.map(({ text }) => text);
const buildTexts = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => `m${first + index}`);

test('the next live message is added without a request', async () => {
  const { server, fetchPage, timeline } = await openTimeline(1);

  timeline.receive(server.post());
  await timeline.syncMissedMessages();

  expect(listTexts(timeline)).toEqual(['m1', 'm2']);
  expect(fetchPage).not.toHaveBeenCalled();
});

test('a message received twice is listed once', async () => {
  const { server, timeline } = await openTimeline(1);
  const message = server.post();

  timeline.receive(message);
  timeline.receive(message);

  expect(listTexts(timeline)).toEqual(['m1', 'm2']);
});

test('a live message does not move the cursor past a gap', async () => {
  const { server, timeline } = await openTimeline(1);
  server.post();

  timeline.receive(server.post());

  expect(timeline.state.revision).toBe(1);
});

test.each([2, 10])('a gap of %i messages is filled once each, in order', async (missedCount) => {
  const { server, timeline } = await openTimeline(1);
  server.postMany(missedCount);

  timeline.markStale();
  timeline.receive(server.post());
  await timeline.syncMissedMessages();

  expect(listTexts(timeline)).toEqual(buildTexts(1, missedCount + 2));
});

test.each([
  ['love', { 'member-1': 'love' }],
  [null, {}],
])(
  'the next reaction frame, %s, is applied without a request',
  async (reaction, expectedReactions) => {
    const { server, timeline } = await openTimeline(1);
    timeline.receive(server.change('m1', { reactions: { 'member-1': 'like' } }));

    timeline.receiveReaction({ messageId: 'm1', revision: 3, memberId: 'member-1', reaction });

    expect(timeline.state.messages[0].reactions).toEqual(expectedReactions);
  },
);

test('a reaction frame after a gap loads every reaction', async () => {
  const { server, timeline } = await openTimeline(1);
  const reactions = { 'member-1': 'like', 'member-2': 'love' };
  server.change('m1', { reactions: { 'member-1': 'like' } });
  server.change('m1', { reactions });

  timeline.receiveReaction({
    messageId: 'm1',
    revision: 3,
    memberId: 'member-2',
    reaction: 'love',
  });
  await timeline.syncMissedMessages();

  expect(timeline.state.messages[0].reactions).toEqual(reactions);
});

test('a very long gap loads the latest page instead', async () => {
  const { server, timeline } = await openTimeline(1);
  server.postMany(2500);

  timeline.markStale();
  await timeline.syncMissedMessages();

  expect(listTexts(timeline)).toEqual(buildTexts(2499, 2501));
  expect(timeline.state.hasOlder).toBe(true);
});

test('a missed removal clears the reply preview of a message that is not loaded', async () => {
  const { server, timeline } = await openTimeline(5);
  timeline.receive(server.post({ replyTo: { id: 'm1', text: 'm1', removed: false } }));
  server.change('m1', REMOVAL);

  timeline.markStale();
  await timeline.syncMissedMessages();

  expect(listTexts(timeline)).toEqual(buildTexts(3, 6));
  expect(timeline.state.messages.at(-1).replyTo).toMatchObject(REMOVAL);
});

test('an edit that arrives after the removal does not restore the text', async () => {
  const { server, timeline } = await openTimeline(1);
  const edited = server.change('m1', { text: 'edited' });

  timeline.receive(server.change('m1', REMOVAL));
  timeline.receive(edited);

  expect(listTexts(timeline)).toEqual([null]);
});

test('a removal during the request for its page is not lost', async () => {
  const { server, fetchPage, timeline } = await openTimeline(5);
  fetchPage.mockImplementationOnce(async (params) => {
    const page = server.readPage(params);
    timeline.receive(server.change('m1', REMOVAL));
    return page;
  });

  await timeline.loadOlder();

  expect(listTexts(timeline)).toEqual([null, 'm2', 'm3', 'm4', 'm5']);
});

test('a message that arrives during the first load is not lost', async () => {
  const server = createChannelFake();
  const timeline = new Timeline(async (params) => {
    const page = server.readPage(params);
    if (page.revision === 0) timeline.receive(server.post());
    return page;
  });

  await timeline.open();

  expect(listTexts(timeline)).toEqual(['m1']);
});

test('repeated requests for the older page load it once', async () => {
  const { timeline } = await openTimeline(10);

  await Promise.all([timeline.loadOlder(), timeline.loadOlder()]);

  expect(listTexts(timeline)).toEqual(buildTexts(5, 10));
});

test('a live message is not appended to a range that ends before the latest', async () => {
  const { server, timeline } = await openTimeline(20, { sequence: 5 });

  timeline.receive(server.post());

  expect(listTexts(timeline)).toEqual(buildTexts(3, 8));
});

test('paging forward reaches messages that arrived meanwhile', async () => {
  const { server, timeline } = await openTimeline(9, { sequence: 5 });
  timeline.receive(server.post());

  await timeline.loadNewer();

  expect(listTexts(timeline)).toEqual(buildTexts(3, 10));
  expect(timeline.state.hasNewer).toBe(false);
});

test('a failed page keeps the messages and can be retried', async () => {
  const { fetchPage, timeline } = await openTimeline(5);
  fetchPage.mockRejectedValueOnce(new Error('network'));

  await timeline.loadOlder();
  const stateAfterFailure = timeline.state;
  await timeline.retry();

  expect(stateAfterFailure).toMatchObject({ error: new Error('network'), messages: { length: 3 } });
  expect(timeline.state).toMatchObject({ error: null, messages: { length: 5 } });
});

test('a first load that failed is repeated at the next sync', async () => {
  const server = createChannelFake();
  server.post();
  const fetchPage = jest
    .fn(async (params) => server.readPage(params))
    .mockRejectedValueOnce(new Error('network'));
  const timeline = new Timeline(fetchPage);
  await timeline.open();

  await timeline.syncMissedMessages();

  expect(listTexts(timeline)).toEqual(['m1']);
});

test('a snapshot holds the latest 100 messages, and continues with the older ones', async () => {
  const { fetchPage, timeline } = await openTimeline(120, { pageSize: 200 });
  const restored = new Timeline(fetchPage, timeline.createSnapshot());
  expect(listTexts(restored)).toEqual(buildTexts(21, 120));

  await restored.loadOlder();

  expect(listTexts(restored)).toEqual(buildTexts(1, 120));
});

test('opening during a prefetch loads the page once', async () => {
  const fetchPage = jest.fn(async (params) => createChannelFake().readPage(params));
  const timeline = new Timeline(fetchPage);

  await Promise.all([timeline.open(), timeline.open()]);

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test.each([
  [true, null, false, null],
  [true, 2, false, 2],
  [false, 2, false, null],
  [false, 2, true, 2],
])(
  'isOpenAt is %s after open(%s, %s), for sequence %s',
  async (expected, openedSequence, isHighlighted, sequence) => {
    const { timeline } = await openTimeline(2);

    await timeline.open(openedSequence, isHighlighted);

    expect(timeline.isOpenAt(sequence)).toBe(expected);
  },
);

test('isOpenAt is false before the first load', () => {
  expect(new Timeline(jest.fn()).isOpenAt(null)).toBe(false);
});
