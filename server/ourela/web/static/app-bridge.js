export function isInApp() {
  return window.ReactNativeWebView !== undefined;
}

/** Send `message` to the app's `WebPage`. Does nothing in an ordinary browser. */
export function postToApp(message) {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

// A WebView cannot save a download, so the app opens it.
document.addEventListener('click', (event) => {
  const link = event.target.closest('a[href^="/uploads/"]');
  if (!isInApp() || !link) return;
  event.preventDefault();
  postToApp({ type: 'download', path: link.pathname });
});
