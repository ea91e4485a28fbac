/** Screens beneath the current one stay mounted, so text and fields are filtered by visibility. */
function getText(scope, text) {
  return scope.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

function openTab(page, name) {
  return page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

async function submitSignIn(page, { username, password }) {
  await getField(page, 'Username').fill(username);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Set the open date picker to a `YYYY-MM-DD` date. */
async function pickDate(page, date) {
  await page.getByLabel('Date picker').fill(date);
  await getButton(page, 'Done').last().click();
}

/** Press `locator` and answer the file picker with a path or `{name, mimeType, buffer}`. */
async function pickFile(page, locator, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()]);
  await chooser.setFiles(file);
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

/** What the app handed to the system: `[{name: 'shareText' | 'openUrl' | …, argument}]`. */
function getSystemCalls(page) {
  return page.evaluate(() => window.systemCalls ?? []);
}

function getShownNotifications(page) {
  return page.evaluate(() => window.pushFake.shown);
}

module.exports = {
  getButton,
  getField,
  getShownNotifications,
  getSystemCalls,
  getText,
  loseNextResponse,
  openTab,
  pickDate,
  pickFile,
  submitSignIn,
};
