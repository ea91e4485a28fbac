// Reports to the app's lesson screen. In an ordinary browser the page works without it.
import { isInApp, postToApp } from './app-bridge.js';

const END_TOLERANCE_PX = 32;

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

// Another page of ours must not replace the lesson.
document.addEventListener('click', (event) => {
  const link = event.target.closest('a[href]');
  if (!isInApp() || event.defaultPrevented || link?.origin !== window.location.origin) return;
  event.preventDefault();
  postToApp({ type: 'link', path: link.pathname + link.search });
});
