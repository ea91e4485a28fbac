// Reports to the app's lesson screen. In an ordinary browser the page works without it.
const END_TOLERANCE_PX = 32;

function postToApp(message) {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}

/** Runs on scroll only, so opening a lesson that fits on the screen does not complete it. */
function reportEndIfReached() {
  const { scrollHeight } = document.documentElement;
  const isAtEnd = window.scrollY + window.innerHeight >= scrollHeight - END_TOLERANCE_PX;
  if (!isAtEnd || window.scrollY <= 0) return;
  window.removeEventListener('scroll', reportEndIfReached);
  postToApp({ type: 'end' });
}

// Until its images have loaded, the page is shorter than the lesson.
window.addEventListener('load', () => {
  window.addEventListener('scroll', reportEndIfReached, { passive: true });
  reportEndIfReached();
});

// A WebView cannot save a download, so the app fetches the file and opens the share sheet.
document.addEventListener('click', (event) => {
  const link = event.target.closest('a[href^="/uploads/"]');
  if (!link || !window.ReactNativeWebView) return;
  event.preventDefault();
  postToApp({ type: 'download', url: link.pathname });
});
