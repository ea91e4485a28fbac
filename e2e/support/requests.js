const { API_URL } = require('./servers');

function matchApiPath(path) {
  return (url) => url.origin === API_URL && url.pathname === path;
}

/** Leave requests to an API `path` unanswered, for a loading state. `page.unrouteAll()` ends it. */
function stallRequests(page, path) {
  return page.route(matchApiPath(path), () => {});
}

function failRequests(page, path) {
  return page.route(matchApiPath(path), (route) => route.abort());
}

/** Hold the requests to `url` until the returned function is called. */
async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => route.fallback()));
  return releaseRequests;
}

/** The server handles the next `method` request to `url`, and the app gets no response. */
async function loseNextResponse(page, url, method = 'POST') {
  let isLost = false;
  await page.route(url, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}

module.exports = { failRequests, holdRequests, loseNextResponse, matchApiPath, stallRequests };
