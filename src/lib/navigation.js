import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

const resultListeners = new Map();

/** Go back, or to `fallbackHref` when a deep link opened this screen with no history. */
export function goBack(fallbackHref = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Open a server page, such as `/membership`, in the web environment. */
export function openWebPage(path) {
  router.push({ pathname: '/web', params: { path } });
}

/** Open a screen that hands a result to `onResult` through `useResultListener`. */
export function pushForResult(pathname, onResult) {
  const resultId = randomUUID();
  resultListeners.clear();
  resultListeners.set(resultId, onResult);
  router.push({ pathname, params: { resultId } });
}

/** @returns {((result: any) => void) | undefined} The listener, if `pushForResult` opened this screen. */
export function useResultListener() {
  const { resultId } = useLocalSearchParams();
  return useState(() => resultListeners.get(resultId))[0];
}
