import AsyncStorage from '@react-native-async-storage/async-storage';

import { api, setSessionCallbacks } from '../api/client';
import { clearPendingValues } from '../api/optimistic';
import { eraseCache, openCache, saveCache } from '../api/persistence';
import { discardQueries, invalidateAfter, queryClient } from '../api/queryClient';
import { CROSS_MODULE_KEYS, INVALIDATED_KEYS, MODULE_KEYS } from '../api/queryKeys';
import { DEVICE_LANGUAGE } from '../i18n/i18n';
import { getDeviceRegion } from '../lib/region';
import { closeUpgradeNotice, useUpgradeNoticeStore } from './modules';
import { queueRevocation, revokeQueuedTokens } from './revocation';
import { clearSearches } from './search';
import { useSessionStore } from './store';

const TOKEN_KEY = 'sessionToken';
const MEMBER_KEY = 'member';

const signOutListeners = new Set();
const dataRemovalListeners = new Set();

/** Register the reset of a feature's in-memory state, for any end of a session. */
export function addSignOutListener(listener) {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

/** Register the reset of a feature's drafts, which an expired session keeps. */
export function addDataRemovalListener(listener) {
  dataRemovalListeners.add(listener);
}

function removeMemberData({ system }) {
  dataRemovalListeners.forEach((listener) => listener());
  return Promise.allSettled([AsyncStorage.clear(), system.clearCachedFiles()]);
}

/** @returns {Promise<object | null>} Null also if the stored value is unreadable. */
function readStoredMember() {
  return AsyncStorage.getItem(MEMBER_KEY)
    .then(JSON.parse)
    .catch(() => null);
}

function eraseModuleData(modules) {
  for (const queryKey of modules.flatMap((module) => MODULE_KEYS[module] ?? [])) {
    queryClient.removeQueries({ queryKey });
  }
  discardQueries(...CROSS_MODULE_KEYS);
  saveCache();
}

export async function storeMember(member) {
  const previous = useSessionStore.getState().member;
  useSessionStore.setState({ member });
  if (previous && String(previous.plan.modules) !== String(member.plan.modules)) {
    invalidateAfter('plan');
  }
  // Cached amounts would be shown with the new currency's symbol.
  if (previous && previous.currency !== member.currency)
    discardQueries(...INVALIDATED_KEYS.currency);
  if (member.plan.modules.includes(useUpgradeNoticeStore.getState().module)) closeUpgradeNotice();
  const lostModules = previous?.plan.modules.filter((name) => !member.plan.modules.includes(name));
  if (lostModules?.length > 0) eraseModuleData(lostModules);
  await AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(member));
}

/** Reload the profile and plan. On failure the cached member stays. */
export async function refreshMember() {
  const { token } = useSessionStore.getState();
  const member = await api.get('/me').catch(() => null);
  if (member && token === useSessionStore.getState().token) await storeMember(member);
}

export async function signIn(adapters, { username, password }) {
  const body = { username, password, language: DEVICE_LANGUAGE, ...getDeviceRegion() };
  const { token, member } = await api.post('/auth/login', body);
  const previousMember = await readStoredMember();
  if (previousMember && previousMember.id !== member.id) await removeMemberData(adapters);
  await adapters.secureStorage.setItem(TOKEN_KEY, token);
  await storeMember(member);
  // A response that arrived after the previous session's end may have been cached.
  queryClient.clear();
  await openCache(adapters.cacheStorage, member.id);
  useSessionStore.setState({ token, signOutReason: null });
}

/** Remove the member's data from this device. Drafts outlive an expired session. */
export async function clearSession(adapters, signOutReason = null) {
  const { cacheStorage, secureStorage, push } = adapters;
  const { token } = useSessionStore.getState();
  // The socket can report the end of a session before the request that ended it is answered.
  if (!token && signOutReason !== 'deletion') return;
  useSessionStore.setState({ token: null, signOutReason });
  const cacheErasure = eraseCache(cacheStorage);
  clearPendingValues();
  clearSearches();
  closeUpgradeNotice();
  signOutListeners.forEach((listener) => listener());
  await Promise.allSettled([
    cacheErasure,
    secureStorage.deleteItem(TOKEN_KEY),
    signOutReason === 'unauthenticated' ? null : removeMemberData(adapters),
    push.dismissAll(),
  ]);
}

/** The device is cleared even when the server cannot be reached. */
export async function signOut(adapters) {
  await queueRevocation(adapters, useSessionStore.getState().token).catch(() => null);
  await clearSession(adapters);
  await revokeQueuedTokens(adapters).catch(() => null);
}

/** Resume the stored session, without waiting for the network. */
export async function restoreSession(adapters) {
  setSessionCallbacks({
    getToken: () => useSessionStore.getState().token,
    onUnauthenticated: (reason) => clearSession(adapters, reason),
    onModuleLocked: refreshMember,
  });
  const [token, member] = await Promise.all([
    adapters.secureStorage.getItem(TOKEN_KEY).catch(() => null),
    readStoredMember(),
  ]);
  // The iOS keychain survives an uninstall, so a token without its member is ignored.
  const session = token && member ? { token, member } : {};
  if (session.token) await openCache(adapters.cacheStorage, member.id);
  else await eraseCache(adapters.cacheStorage).catch(() => null);
  useSessionStore.setState({ ...session, isRestored: true });
}
