// Keeps the query cache on the device, so that the app opens on content.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { Keyboard } from 'react-native';

import { deserializeCache, isExpired, serializeCache } from './cacheFormat';
import { MAX_CACHE_AGE_MS, queryClient } from './queryClient';

export const SAVE_DELAY_MS = 2000;

const DEHYDRATE_OPTIONS = {
  shouldDehydrateMutation: () => false,
  shouldDehydrateQuery(query) {
    const { data, error } = query.state;
    // Data outlives a failed connection, but not a refusal such as `not_found`.
    const isRefused = Boolean(error) && !error.isRetryable;
    const isStored = query.gcTime >= MAX_CACHE_AGE_MS;
    return isStored && data !== undefined && !isRefused && !isExpired(query);
  },
};

// The options of TanStack's persist functions. Null outside a session, when nothing is written.
let persistOptions = null;
let saveTimer = null;

function createPersister(storage) {
  return createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    // `scheduleSave` limits the rate, before the cache is dehydrated.
    throttleTime: 0,
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
}

function cancelSave() {
  clearTimeout(saveTimer);
  saveTimer = null;
}

export async function saveCache() {
  cancelSave();
  if (persistOptions) await persistQueryClientSave(persistOptions);
}

/** Serializing blocks the JavaScript thread, so it waits until the keyboard is closed. */
function scheduleSave() {
  if (!persistOptions || saveTimer) return;
  saveTimer = setTimeout(() => {
    cancelSave();
    if (Keyboard.isVisible()) scheduleSave();
    else saveCache();
  }, SAVE_DELAY_MS);
}

/** For an app that stayed in memory. Online, the data that is on screen is refetched instead. */
function removeExpiredQueries() {
  queryClient.removeQueries({ predicate: isExpired, type: 'inactive' });
  if (!onlineManager.isOnline()) queryClient.resetQueries({ predicate: isExpired });
}

queryClient.getQueryCache().subscribe(({ type, action }) => {
  if (type === 'removed' || ['success', 'error'].includes(action?.type)) scheduleSave();
});

focusManager.subscribe((isFocused) => {
  if (isFocused) removeExpiredQueries();
  // The system can end the app in the background, where timers do not run.
  else if (saveTimer) saveCache();
});

/** Restore the cache that this app version stored for `memberId`, and store each later change. */
export async function openCache(storage, memberId) {
  const options = {
    queryClient,
    persister: createPersister(storage),
    buster: `${memberId} ${Constants.expoConfig?.version}`,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: DEHYDRATE_OPTIONS,
  };
  // An unreadable cache is removed, and the app starts without one.
  await persistQueryClientRestore(options).catch(() => null);
  persistOptions = options;
  // Replaces whatever was expired or corrupt.
  scheduleSave();
}

/** Empty the cache in memory and on the device. The persister drops a save that is in progress. */
export async function eraseCache(storage) {
  const persister = persistOptions?.persister ?? createPersister(storage);
  persistOptions = null;
  cancelSave();
  queryClient.clear();
  await persister.removeClient();
}

/** True for a query's `data` that was read from the device, until the server confirms it. */
export function isRestoredData(data) {
  const predicate = ({ state }) => state.data === data && state.dataUpdateCount === 0;
  return data !== undefined && queryClient.getQueryCache().findAll({ predicate }).length > 0;
}

/**
 * True until the server has given or confirmed the data of a `useQuery` result. Reading
 * `dataUpdatedAt` renders the caller again after a refresh that returns the same data.
 */
export function isUnconfirmed({ data, dataUpdatedAt }) {
  return !dataUpdatedAt || isRestoredData(data);
}
