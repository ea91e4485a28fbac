import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveCache } from '../api/persistence';
import { queryClient } from '../api/queryClient';
import { CROSS_MODULE_KEYS, MODULE_KEYS, queryKeys } from '../api/queryKeys';
import { buildMember, renderApp, restartApp } from '../testing/renderApp';
import { clearSession, restoreSession, storeMember } from './lifecycle';
import { MODULES } from './modules';
import { useSessionStore } from './store';

const CLIENT = {
  id: 'client-1',
  version: 1,
  clientName: 'Helena Prado',
  clientContact: null,
  createdAt: '2025-06-01T12:00:00Z',
  orderedAmount: '0.00',
  owedAmount: '0.00',
  notes: null,
  photos: [],
  measurementSets: [],
};

async function openClient() {
  const app = await renderApp('/clients/client-1', {
    responses: { 'GET /clients/client-1': CLIENT },
  });
  await screen.findByText('Helena Prado');
  await saveCache();
  return app;
}

const listWrites = ({ requests }) => requests.filter(({ key }) => key.startsWith('PATCH /clients'));

test('a screen seen before shows its content after a restart, before any response', async () => {
  await restartApp(await openClient(), '/clients/client-1');

  expect(await screen.findByText('Helena Prado')).toBeOnTheScreen();
});

test.each([null, 'unauthenticated', 'inactive', 'deletion'])(
  'the end of a session with reason=%s erases the stored cache',
  async (reason) => {
    const { adapters } = await openClient();
    expect(adapters.cacheStorage.text).toContain('Helena');

    await act(() => clearSession(adapters, reason));

    expect(adapters.cacheStorage.text).toBeNull();
  },
);

test('an unreadable stored member starts the app signed out, without a cache', async () => {
  const { adapters } = await openClient();
  screen.unmount();
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.setItem('member', '{"id":');

  await restoreSession(adapters);

  expect(useSessionStore.getState()).toMatchObject({ isRestored: true, token: null });
  expect(adapters.cacheStorage.text).toBeNull();
});

test('losing a module erases its stored data and keeps the rest', async () => {
  const { adapters } = await openClient();
  queryClient.setQueryData(queryKeys.orders.detail('1'), 'an order');
  queryClient.setQueryData(queryKeys.supplies.detail('1'), 'a supply');
  await saveCache();

  await act(() => storeMember(buildMember({ modules: ['pricing', 'quotes'] })));

  await waitFor(() => expect(adapters.cacheStorage.text).not.toContain('an order'));
  expect(adapters.cacheStorage.text).toContain('a supply');
});

test('a change of currency discards the prices in the previous one', async () => {
  await openClient();
  queryClient.setQueryData(queryKeys.products.detail('1'), { price: '70.13' });

  await act(() => storeMember(buildMember({ currency: 'BRL' })));

  expect(queryClient.getQueryData(queryKeys.products.detail('1'))).toBeUndefined();
});

test('each module lists the queries that are erased with it', () => {
  expect(Object.keys(MODULE_KEYS)).toEqual(Object.keys(MODULES));
});

test('only the queries that need no module are outside the module keys', () => {
  const erasedRoots = [...Object.values(MODULE_KEYS).flat(), ...CROSS_MODULE_KEYS].flat();
  const roots = Object.values(queryKeys)
    .flatMap((entry) => (entry.constructor === Object ? Object.values(entry) : [entry]))
    .map((key) => (typeof key === 'function' ? key() : key)[0]);

  expect([...new Set(roots)].filter((root) => !erasedRoots.includes(root))).toEqual([
    'atelier',
    'devicePermission',
    'formSource',
    'news',
    'notificationPreferences',
    'plans',
    'regions',
  ]);
});

describe('an editor that opened on a restored record', () => {
  /** The refresh on opening stays unanswered, and later reads return `latestClient`. */
  async function saveNewName(latestClient) {
    const responses = {};
    const app = await restartApp(await openClient(), '/clients/edit/client-1', { responses });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Helena Lima');
    responses['GET /clients/client-1'] = latestClient;
    await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Save' })));
    return app;
  }

  test('shows a newer version instead of saving', async () => {
    const app = await saveNewName({ ...CLIENT, version: 2, notes: 'Prefers silk' });

    await screen.findByDisplayValue('Prefers silk');

    expect(listWrites(app)).toEqual([]);
  });

  test('saves once the server confirms the version', async () => {
    const app = await saveNewName(CLIENT);

    await waitFor(() => expect(listWrites(app)).toHaveLength(1));
  });
});

test('a new quote waits for the server instead of copying a restored client', async () => {
  let sendClient;
  const responses = {
    'GET /me/atelier': { defaultValidityDays: 15, defaultTaxPct: '0' },
    'GET /clients/client-1': new Promise((resolve) => (sendClient = resolve)),
  };
  await restartApp(await openClient(), '/quotes/new?clientId=client-1', { responses });
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.atelier)).toBeDefined());
  expect(screen.queryByText('Helena Prado')).not.toBeOnTheScreen();

  sendClient(CLIENT);

  expect(await screen.findByText('Helena Prado')).toBeOnTheScreen();
});
