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

/** Press `locator`, and resolve to the download that it starts. */
async function downloadFile(page, locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), locator.click()]);
  return download;
}

/** What the app handed to the system: `[{name: 'shareText' | 'openUrl' | …, argument}]`. */
function getSystemCalls(page) {
  return page.evaluate(() => window.systemCalls ?? []);
}

/** Resolve to the first of `getSystemCalls`, once there is one. */
async function waitForSystemCall(page) {
  return (await page.waitForFunction(() => window.systemCalls?.[0])).jsonValue();
}

function getShownNotifications(page) {
  return page.evaluate(() => window.pushFake.shown);
}

module.exports = {
  downloadFile,
  getButton,
  getField,
  getShownNotifications,
  getSystemCalls,
  getText,
  openTab,
  pickDate,
  pickFile,
  submitSignIn,
  waitForSystemCall,
};
