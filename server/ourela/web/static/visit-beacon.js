const visitUrl = document.currentScript.dataset.url;

/** Reports the visit. A link preview runs no script, and a prerendered page is not visible. */
function reportVisit() {
  if (document.visibilityState !== 'visible') return;
  document.removeEventListener('visibilitychange', reportVisit);
  navigator.sendBeacon(visitUrl);
}

document.addEventListener('visibilitychange', reportVisit);
reportVisit();

document.addEventListener('click', ({ target }) => {
  const link = target.closest('[data-beacon-url]');
  if (link) navigator.sendBeacon(link.dataset.beaconUrl);
});
