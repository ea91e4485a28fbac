// Runs inside a server page that BrowserWebView has framed.
function postToApp(type, value) {
  window.parent.postMessage({ type, value }, '*');
}

if (window.parent !== window) {
  window.ReactNativeWebView = { postMessage: (value) => postToApp('message', value) };

  window.addEventListener('DOMContentLoaded', () => {
    postToApp('navigation', { title: document.title, canGoBack: window.navigation.canGoBack });
  });

  window.addEventListener('click', (event) => {
    const link = event.target.closest('a[href]');
    if (!link || link.origin === window.location.origin) return;
    event.preventDefault();
    postToApp('externalUrl', link.href);
  });
}
