const { API_URL } = require('./servers');
const { expect } = require('./test');

/** The query cache, as dev/browser/createBrowserAdapters.js stores it. */
function readStoredCache(page) {
  return page.evaluate(() => localStorage.getItem('cache.queryCache') ?? '');
}

function waitUntilStored(page, text) {
  return expect.poll(() => readStoredCache(page)).toContain(text);
}

/** Restart the app at `path` without a connection. Its own files still load, as on a phone. */
async function restartOffline(page, path) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(path);
}

module.exports = { readStoredCache, restartOffline, waitUntilStored };
