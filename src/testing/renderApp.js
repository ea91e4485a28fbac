import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { createPushFake } from '../../dev/push-fake';
import { AdaptersContext } from '../adapters/context';
import { api } from '../api/client';
import { clearPendingValues } from '../api/optimistic';
import { eraseCache, saveCache } from '../api/persistence';
import { socket } from '../api/socket';
import { MODULES } from '../session/modules';
import { clearSearches } from '../session/search';
import { useSessionStore } from '../session/store';
import { dismissDialog } from '../ui/overlays/Dialog';
import { createCacheStorage } from './cacheStorage';

export function buildMember({ modules = Object.keys(MODULES), ...fields } = {}) {
  return {
    id: 'member-1',
    username: 'marina',
    displayName: 'Marina Costa',
    email: null,
    avatarUrl: null,
    role: 'member',
    language: 'en',
    currency: 'USD',
    currencyDecimals: 2,
    timeZone: 'UTC',
    rulesAcceptedAt: '2027-01-01T00:00:00Z',
    plan: { id: 'plan-1', name: 'Studio', modules },
    ...fields,
  };
}

/** A value for `responses` that answers with an API error. */
export function buildRefusal(status, body) {
  return (config) => {
    throw new AxiosError('Refused', undefined, config, null, { status, data: body });
  };
}

/** The body of the first of `requests` whose key is `requestKey`, such as `'POST /quotes'`. */
export function findBody(requests, requestKey) {
  return requests.find(({ key }) => key === requestKey)?.body;
}

function createAdapters(token) {
  const secrets = new Map(token ? [['sessionToken', token]] : []);
  return {
    audio: { Recorder: (props) => <View testID="recorder" {...props} />, startPlayback: jest.fn() },
    cacheStorage: createCacheStorage(),
    connectivity: { subscribe: () => () => {} },
    crashReporter: { recordError: jest.fn() },
    datePicker: { Picker: (props) => <View testID="date-picker" {...props} />, isInline: true },
    pickers: { pickPhoto: jest.fn(), pickDocument: jest.fn(), recoverPhoto: async () => null },
    push: createPushFake(socket),
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      deleteItem: async (key) => secrets.delete(key),
    },
    sharing: {
      openRemoteFile: jest.fn(),
      shareRemoteFile: jest.fn(),
      sharePdf: jest.fn(),
      shareText: jest.fn(),
    },
    system: {
      openSettings: jest.fn(),
      openUrl: jest.fn(async () => {}),
      playHaptic: jest.fn(),
      clearCachedFiles: jest.fn(),
      restartApp: jest.fn(),
    },
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
    WebView: (props) => <View testID="web-view" {...props} />,
  };
}

/** Answer `METHOD /path` from `responses`; any other request stays pending. */
function installResponses(responses) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    const key = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ key, body, params: config.params });
    const response = key in responses ? responses[key] : new Promise(() => {});
    const data = await (typeof response === 'function' ? response(config) : response);
    return { status: 200, data, headers: {}, config };
  };
  return requests;
}

/**
 * Render the real routes at `path`, signed in as `member` (null for signed out).
 * `responses` maps `'GET /supplies'` to a body, or to a function of the axios config.
 */
export async function renderApp(
  path,
  { member = buildMember(), responses = {}, adapters: overrides } = {},
) {
  const adapters = { ...createAdapters(member && 'token-1'), ...overrides };
  const requests = installResponses(responses);
  global.WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  await eraseCache(createCacheStorage());
  clearPendingValues();
  onlineManager.setOnline(true);
  useSessionStore.setState(useSessionStore.getInitialState());
  clearSearches();
  dismissDialog();
  await AsyncStorage.clear();
  if (member) await AsyncStorage.setItem('member', JSON.stringify(member));
  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  const view = renderRouter('./app', { initialUrl: path, wrapper });
  return { adapters, requests, getPathname: () => view.getPathname() };
}

/** Close the `app` of `renderApp`, and render another with the cache that it stored. */
export async function restartApp(app, path, options) {
  await saveCache();
  const cacheStorage = createCacheStorage(app.adapters.cacheStorage.text);
  screen.unmount();
  return renderApp(path, { ...options, adapters: { cacheStorage } });
}
