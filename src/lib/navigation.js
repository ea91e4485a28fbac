import { router } from 'expo-router';

/** Go back, or to `fallbackHref` when a deep link opened this screen with no history. */
export function goBack(fallbackHref = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Open a server page, such as `/membership`, in the web environment. */
export function openWebPage(path) {
  router.push({ pathname: '/web', params: { path } });
}
