import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveCache } from '../../../api/persistence';
import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { storeMember } from '../../../session/lifecycle';
import { buildChannel, createChannelFake, receiveFrame } from '../../../testing/chat';
import { buildMember, buildRefusal, renderApp, restartApp } from '../../../testing/renderApp';
import { findTimeline } from './timelines';

const ROOM_PATH = '/chat/channel-1';
const HISTORY_KEY = 'GET /channels/channel-1/messages';
const REMOVAL = { text: null, removed: true };

/** Read a chat of two messages. */
async function readChat() {
  const server = createChannelFake({ pageSize: 50 });
  server.post({ text: 'Secret supplier' });
  server.post();
  function listChannels() {
    const { items, revision } = server.readPage({});
    return { items: [buildChannel({ revision, readSequence: 2, lastMessage: items[0] })] };
  }
  const responses = {
    'GET /blocks': { items: [] },
    'GET /channels': listChannels,
    [HISTORY_KEY]: ({ params }) => server.readPage(params),
  };
  const app = await renderApp(ROOM_PATH, { responses });
  await screen.findByText('Secret supplier');
  return { app, server, responses };
}

async function reconnectOnHome(app, responses) {
  const restarted = await restartApp(app, '/', { responses });
  await screen.findAllByText(/Marina/);
  await receiveFrame({ type: 'ready' });
  return restarted;
}

function waitUntilErased({ adapters }) {
  return waitFor(async () => {
    await saveCache();
    expect(adapters.cacheStorage.text).not.toContain('Secret supplier');
  });
}

const listHistoryParams = ({ requests }) =>
  requests.filter(({ key }) => key === HISTORY_KEY).map(({ params }) => params);

test('a chat read before a restart shows before any response', async () => {
  const { app } = await readChat();

  await restartApp(app, ROOM_PATH);

  expect(await screen.findByText('Secret supplier')).toBeOnTheScreen();
});

test('a restored chat requests only the changes after its revision', async () => {
  const { app, responses } = await readChat();

  const restarted = await restartApp(app, ROOM_PATH, { responses });

  await waitFor(() => expect(listHistoryParams(restarted)).toEqual([{ after: 2, limit: 100 }]));
});

test('the first sync requests nothing for an unchanged chat that is closed', async () => {
  const { app, responses } = await readChat();

  const restarted = await reconnectOnHome(app, responses);
  await waitFor(() => expect(queryClient.isFetching({ queryKey: queryKeys.channels.all })).toBe(0));

  expect(listHistoryParams(restarted)).toEqual([]);
});

test.each([
  ['a removed message', (server) => server.change('m1', REMOVAL)],
  ['a chat that is far behind', (server) => server.postMany(201)],
  ['a lost channel', (_, responses) => (responses['GET /channels'] = { items: [] })],
])('the first sync erases %s, without the chat being opened', async (_, changeServer) => {
  const { app, server, responses } = await readChat();
  changeServer(server, responses);

  await waitUntilErased(await reconnectOnHome(app, responses));
});

test.each([[queryKeys.messages.saved], [queryKeys.messages.search]])(
  'the first sync erases a removed message from %j',
  async (queryKey) => {
    const { app, server, responses } = await readChat();
    queryClient.setQueryData([...queryKey, {}], 'Secret supplier');
    server.change('m1', REMOVAL);

    await waitUntilErased(await reconnectOnHome(app, responses));
  },
);

test('the first sync erases a removed message from the stored notifications', async () => {
  const { app, server, responses } = await readChat();
  const pages = [{ items: [{ body: 'Secret supplier' }], nextCursor: null }];
  queryClient.setQueryData([...queryKeys.notifications, {}], { pages, pageParams: [null] });
  server.change('m1', REMOVAL);
  responses['GET /notifications'] = { items: [], nextCursor: null };

  await waitUntilErased(await reconnectOnHome(app, responses));
});

test('a live removal reaches a restored chat that is closed', async () => {
  const { app, server, responses } = await readChat();
  const restarted = await reconnectOnHome(app, responses);

  await receiveFrame({ type: 'message.removed', message: server.change('m1', REMOVAL) });

  await waitUntilErased(restarted);
});

test('an open chat whose history answers not_found is erased', async () => {
  const { app, responses } = await readChat();
  responses[HISTORY_KEY] = buildRefusal(404, { code: 'not_found' });

  await receiveFrame({ type: 'ready' });

  await waitUntilErased(app);
});

test('losing Community erases the chats from memory and from the device', async () => {
  const { app } = await readChat();

  await act(() => storeMember(buildMember({ modules: ['pricing'] })));

  await waitUntilErased(app);
  expect(findTimeline('channel-1')).toBeUndefined();
});

test('a block made while the app was closed reloads the chat', async () => {
  const { app, responses } = await readChat();
  const restarted = await reconnectOnHome(app, responses);
  responses['GET /blocks'] = { items: [{ id: 'member-2' }] };

  act(() => router.push(ROOM_PATH));

  await waitFor(() => expect(listHistoryParams(restarted)).toContainEqual({}));
});

test('a touch on a chat requests its history and pins, before it opens', async () => {
  const responses = {
    'GET /channels': { items: [buildChannel()] },
    [HISTORY_KEY]: createChannelFake().readPage({}),
  };
  const { requests } = await renderApp('/community', { responses });
  const row = await screen.findByRole('button', { name: /Bridal makers/ });

  await act(async () => fireEvent(row, 'pressIn'));

  expect(requests.map(({ key }) => key)).toEqual(
    expect.arrayContaining([HISTORY_KEY, 'GET /channels/channel-1/pins']),
  );
});

test('a chat read before has its messages in the first render', async () => {
  const { app, responses } = await readChat();
  await reconnectOnHome(app, responses);

  act(() => router.push(ROOM_PATH));

  expect(screen.getByText('Secret supplier')).toBeOnTheScreen();
  await act(() => findTimeline('channel-1').syncMissedMessages());
});
