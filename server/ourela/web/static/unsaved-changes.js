// Asks for confirmation before a navigation discards the edits in a `form[data-editor]`.
import { isInApp, postToApp } from './app-bridge.js';

let isDirty = false;

/** The app needs the state too, for its own back and close controls. */
export function setDirty(value) {
  isDirty = value;
  postToApp({ type: 'form', isDirty });
}

function confirmDiscard(event, repeatAction) {
  event.preventDefault();
  const dialog = document.getElementById('discard-dialog');
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue !== 'discard') return;
    setDirty(false);
    repeatAction();
  };
  dialog.showModal();
}

document.addEventListener('input', ({ target }) => {
  if (target.closest('form[data-editor]')) setDirty(true);
});

document.addEventListener('click', (event) => {
  const link = event.target.closest('a[href]');
  if (!link || !isDirty) return;
  // The app's WebView has no tabs, and opens every link in place.
  const opensNewTab = !isInApp() && (link.target === '_blank' || event.ctrlKey || event.metaKey);
  if (!opensNewTab) confirmDiscard(event, () => link.click());
});

document.addEventListener('submit', (event) => {
  const { target: form, submitter } = event;
  if (!isDirty || form.matches('[data-editor], [method=dialog]')) return;
  confirmDiscard(event, () => form.requestSubmit(submitter));
});

// Covers a browser's own controls. In the app, Android would ask a second time.
window.addEventListener('beforeunload', (event) => {
  if (isDirty && !isInApp()) event.preventDefault();
});
