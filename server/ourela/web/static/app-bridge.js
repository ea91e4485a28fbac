export function isInApp() {
  return window.ReactNativeWebView !== undefined;
}

/** Send `message` to the app's `WebPage`. Does nothing in an ordinary browser. */
export function postToApp(message) {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}
