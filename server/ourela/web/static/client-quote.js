const openedUrl = document.currentScript.dataset.openedUrl;

/** Reports the visit. A link preview runs no script, and a prerendered page is not visible. */
function reportOpened() {
  if (document.visibilityState !== 'visible') return;
  document.removeEventListener('visibilitychange', reportOpened);
  navigator.sendBeacon(openedUrl);
}

document.addEventListener('visibilitychange', reportOpened);
reportOpened();

document.querySelector('[data-print]').addEventListener('click', () => window.print());

for (const button of document.querySelectorAll('[data-dialog]')) {
  button.addEventListener('click', (event) => {
    event.preventDefault();
    document.getElementById(button.dataset.dialog).showModal();
  });
}
