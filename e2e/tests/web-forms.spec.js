const { VIDEO_PATH } = require('../support/academy');
const { getButton, getField, getText } = require('../support/actions');
const { followLink, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { fillNewPassword } = require('../support/memberships');
const { API_URL } = require('../support/servers');
const { fillQuoteRequest, publishShowcase } = require('../support/showcase');
const { expect, test } = require('../support/test');

const DISCARD_TITLE = 'Discard your changes?';

/** Fill a field once the scripts of its page have run. */
async function editField(scope, label, text) {
  const field = getField(scope, label);
  await expect.poll(() => field.evaluate(() => document.readyState)).toBe('complete');
  await field.fill(text);
}

async function startNewPlan(page, name = 'Weekend') {
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/plans/new`);
  await editField(page, 'Name', name);
}

async function startNewLesson(page) {
  await signInToBackOffice(page);
  for (const name of ['Courses', 'Fine finishes', 'New lesson']) await followLink(page, name);
  await editField(page, 'Title', 'The lapped zip');
}

function getVideoInput(page) {
  return page.getByLabel('Video', { exact: true });
}

test('Keep editing stays on a form whose link was followed', async ({ page }) => {
  await startNewPlan(page);

  await followLink(page, 'Members');
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Weekend');
});

test('Discard follows the link', async ({ page }) => {
  await startNewPlan(page);

  await followLink(page, 'Members');
  await getButton(page, 'Discard').click();

  await expect(page).toHaveURL(`${API_URL}/admin/members`);
});

test('another form of the page is sent only after Discard', async ({ page }) => {
  await startNewPlan(page);

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Discard').click();

  await expect(page).toHaveURL(`${API_URL}/admin/sign-in`);
});

test('closing the browser tab asks first', async ({ page }) => {
  await startNewPlan(page);
  await getField(page, 'Description').click();

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.accept();
});

test('leaving a refused form asks first', async ({ page }) => {
  await startNewPlan(page, 'Studio');
  await getButton(page, 'Save').click();
  await expect(getText(page, /already a plan with this name/)).toBeVisible();

  await followLink(page, 'Members');

  await expect(getText(page, DISCARD_TITLE)).toBeVisible();
});

test('closing a refused form in the app asks first', async ({ page }) => {
  await openApp(page, await createMember(), '/network');
  await getButton(page, 'Set up and publish').click();
  const editor = page.frameLocator('iframe');
  await editField(editor, 'What you make', 'Quilts');
  await getButton(editor, 'Publish').click();
  await expect(getField(editor, 'Contact')).toBeFocused();

  await getButton(page, 'Close').click();

  await expect(getText(page, DISCARD_TITLE)).toBeVisible();
});

test('a link that would open a tab asks first in the app', async ({ page }) => {
  await openApp(page, await startSession('admin'), '/web?path=/admin/courses');
  const office = page.frameLocator('iframe');
  for (const name of ['Pricing with confidence', 'Cost is not price']) {
    await followLink(office, name);
  }
  await editField(office, 'Title', 'Why cost is not price');

  await followLink(office, 'Preview');

  await expect(getText(office, DISCARD_TITLE)).toBeVisible();
});

test('a request that got no response is kept and can be sent again', async ({
  page,
  playwright,
}) => {
  const member = await createMember();
  await page.goto(`${await publishShowcase(playwright, member)}/request`);
  await fillQuoteRequest(page);
  await page.route(`${API_URL}/s/**`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await getButton(page, 'Send request').click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
});

test('a form is disabled while offline', async ({ context, page }) => {
  await startNewPlan(page);

  await context.setOffline(true);

  await expect(getText(page, 'Connect to the internet to continue')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a double click on Save password shows the success page', async ({ page }) => {
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/members/${(await createMember()).id}`);
  await getButton(page, 'New sign-in link').dblclick();
  await page.goto(await page.getByLabel('Link for').inputValue());
  await fillNewPassword(page, 'linen and lace');

  await getButton(page, 'Save password').dblclick();

  await expect(getText(page, 'Your password is set')).toBeVisible();
});

test('a form keeps its input when the session has ended', async ({ context, page }) => {
  await startNewPlan(page);
  await context.clearCookies();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('You were signed out');
  await expect(getField(page, 'Name')).toHaveValue('Weekend');
});

test('an oversized file is refused when it is chosen', async ({ page }) => {
  await startNewLesson(page);
  const input = page.getByLabel('Add images');

  await input.setInputFiles({
    name: 'patterns.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(26 * 1024 * 1024),
  });

  await expect(page.getByRole('alert')).toContainText('larger than the 25 MB limit');
  await expect(input).toHaveValue('');
});

test('choosing a video fills in its length', async ({ page }) => {
  await startNewLesson(page);

  await getVideoInput(page).setInputFiles(VIDEO_PATH);

  await expect(getField(page, 'Length in minutes')).toHaveValue('1');
});

test('a refused lesson keeps its chosen video', async ({ page }) => {
  await startNewLesson(page);
  await getVideoInput(page).setInputFiles(VIDEO_PATH);
  await expect(getField(page, 'Length in minutes')).toHaveValue('1');
  await getField(page, 'Length in minutes').fill('1.5');

  await getButton(page, 'Save').click();

  await expect(getText(page, /Enter whole minutes/)).toBeVisible();
  await expect(getVideoInput(page)).toHaveValue(/hourly-rate\.mp4$/);
});

test('Copy link copies an invitation', async ({ context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/members/${(await createMember()).id}`);
  await getButton(page, 'New sign-in link').click();
  await page.waitForURL(/\/link$/);

  await getButton(page, 'Copy link').click();

  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('/set-password?code');
});
