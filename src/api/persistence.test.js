import { focusManager, noop, onlineManager, QueryObserver } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Keyboard } from 'react-native';

import { createCacheStorage } from '../testing/cacheStorage';
import { ApiError } from './ApiError';
import { MAX_CACHE_LENGTH } from './cacheFormat';
import { eraseCache, openCache, SAVE_DELAY_MS, saveCache } from './persistence';
import { expireRecord, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const DAY_MS = 86_400_000;
const ORDER_KEY = queryKeys.orders.detail('order-1');
const ORDER = { clientName: 'Helena' };

let storage;

const getOrder = () => queryClient.getQueryData(ORDER_KEY);
const advanceDays = (dayCount) => jest.setSystemTime(Date.now() + dayCount * DAY_MS);

async function openStoredText(text, memberId = 'member-1') {
  await eraseCache(createCacheStorage());
  storage = createCacheStorage(text);
  await openCache(storage, memberId);
}

async function reopenCache(memberId) {
  await saveCache();
  await openStoredText(storage.text, memberId);
}

function failRefresh(error) {
  const queryFn = () => Promise.reject(new ApiError(error));
  return queryClient.query({ queryKey: ORDER_KEY, queryFn, staleTime: 0, retry: 0 }).catch(noop);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await openStoredText(null);
  queryClient.setQueryData(ORDER_KEY, ORDER);
});

test('restored data is marked for a refresh', async () => {
  await reopenCache();

  expect(queryClient.getQueryState(ORDER_KEY)).toMatchObject({ data: ORDER, isInvalidated: true });
});

test('the cache of another member is removed', async () => {
  await reopenCache('member-2');

  expect([getOrder(), storage.text]).toEqual([undefined, null]);
});

test('the cache of another app version is removed', async () => {
  jest.replaceProperty(Constants.expoConfig, 'version', '1.1.0');

  await reopenCache();

  expect([getOrder(), storage.text]).toEqual([undefined, null]);
});

test.each([
  ['cut short', (text) => text.slice(0, -10)],
  ['not JSON', () => '\u0000\u0000'],
  ['JSON of another shape', () => 'null\n7'],
])('a cache that is %s is ignored', async (_, corruptText) => {
  await saveCache();

  await openStoredText(corruptText(storage.text));

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('a failed write keeps the data in memory', async () => {
  storage.setItem = () => Promise.reject(new Error('No space left on device'));

  await saveCache();

  expect(getOrder()).toEqual(ORDER);
});

test('data lasts for 6 days', async () => {
  advanceDays(6);

  await reopenCache();

  expect(getOrder()).toEqual(ORDER);
});

test('a later save does not extend the 7 days', async () => {
  advanceDays(6);
  await saveCache();
  advanceDays(2);

  await openStoredText(storage.text);

  expect(getOrder()).toBeUndefined();
});

test('data on screen expires when the app resumes offline after 7 days', () => {
  const observer = new QueryObserver(queryClient, { queryKey: ORDER_KEY, queryFn: noop });
  const unsubscribe = observer.subscribe(noop);
  focusManager.setFocused(false);
  onlineManager.setOnline(false);
  advanceDays(8);

  focusManager.setFocused(true);

  expect(observer.getCurrentResult().data).toBeUndefined();
  unsubscribe();
});

test('the least recently updated data is left out at the size limit', async () => {
  const ids = ['first', 'second', 'third'];
  for (const id of ids) {
    advanceDays(1);
    queryClient.setQueryData(queryKeys.clients.detail(id), 'x'.repeat(MAX_CACHE_LENGTH * 0.4));
  }

  await reopenCache();

  const keptIds = ids.filter((id) => queryClient.getQueryData(queryKeys.clients.detail(id)));
  expect(keptIds).toEqual(['second', 'third']);
});

test('a list keeps its first 4 pages', async () => {
  const pageParams = [1, 2, 3, 4, 5];
  queryClient.setQueryData(queryKeys.orders.list, { pages: pageParams, pageParams });

  await reopenCache();

  expect(queryClient.getQueryData(queryKeys.orders.list).pages).toEqual([1, 2, 3, 4]);
});

test.each([
  [queryKeys.atelier],
  [queryKeys.pricingDefaults],
  [queryKeys.products.picker],
  [queryKeys.money.quickSale('')],
  [queryKeys.reports.open],
])('%j is not stored', async (queryKey) => {
  queryClient.setQueryData(queryKey, {});

  await reopenCache();

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

test.each([
  [{ code: 'timeout' }, ORDER],
  [{ code: 'not_found', status: 404 }, undefined],
])('after a refresh fails with %j, the stored data is %j', async (error, expectedData) => {
  await failRefresh(error);

  await reopenCache();

  expect(getOrder()).toEqual(expectedData);
});

test('a deleted record leaves the device, and stays for its closing screen', async () => {
  expireRecord(ORDER_KEY);

  await saveCache();

  expect(storage.text).not.toContain('Helena');
  expect(getOrder()).toEqual(ORDER);
});

test('a burst of changes is written once', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  for (const id of ['a', 'b', 'c']) queryClient.setQueryData(queryKeys.orders.detail(id), {});

  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS * 3);

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('a save waits until the keyboard closes', async () => {
  const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS * 3);
  expect(storage.text).toBeNull();

  isVisible.mockReturnValue(false);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(storage.text).toContain('Helena');
});

test('leaving the foreground saves without the delay', async () => {
  focusManager.setFocused(false);

  await jest.advanceTimersByTimeAsync(0);

  expect(storage.text).toContain('Helena');
});

test('a save in progress does not outlive the erasure', async () => {
  await Promise.all([saveCache(), eraseCache(storage)]);

  expect(storage.text).toBeNull();
});

test('a response after the erasure is not stored', async () => {
  await eraseCache(storage);

  queryClient.setQueryData(ORDER_KEY, ORDER);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS * 3);

  expect(storage.text).toBeNull();
});
