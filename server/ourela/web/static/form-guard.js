// Stops a POST form from being sent twice, or while there is no connection.
const SUBMIT_BUTTON_SELECTOR = 'form[method=post] button:not([type=button])';
// A submission that gets no answer can be repeated after this.
const REPEAT_DELAY_MS = 10_000;

let blockedUntil = 0;

function showConnectionState() {
  const buttons = document.querySelectorAll(SUBMIT_BUTTON_SELECTOR);
  document.getElementById('offline-notice').hidden = navigator.onLine || buttons.length === 0;
  for (const button of buttons) {
    button.ariaDisabled = navigator.onLine ? null : 'true';
  }
}

function blockOfflineSubmission(event) {
  if (event.target.method !== 'post' || navigator.onLine) return;
  event.preventDefault();
  event.stopPropagation();
}

function blockRepeatedSubmission(event) {
  if (event.target.method !== 'post' || event.defaultPrevented) return;
  if (Date.now() < blockedUntil) event.preventDefault();
  else blockedUntil = Date.now() + REPEAT_DELAY_MS;
}

window.addEventListener('online', showConnectionState);
window.addEventListener('offline', showConnectionState);
window.addEventListener('pageshow', () => {
  blockedUntil = 0;
  showConnectionState();
});
// On the window, these run before and after the listeners of the document.
window.addEventListener('submit', blockOfflineSubmission, { capture: true });
window.addEventListener('submit', blockRepeatedSubmission);
