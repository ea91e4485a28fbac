const { getButton, getText, openTab } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

test('a visited screen draws from the cache before the server answers', async ({ page }) => {
  await openApp(page, await startSession('marina'));
  await getButton(page, /^Notifications/).click();
  await expect(getText(page, 'Could you send the pattern?')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.route(
    (url) => url.origin === API_URL,
    () => {},
  );

  await getButton(page, /^Notifications/).click();

  await expect(getText(page, 'Could you send the pattern?')).toBeVisible();
});

test('closing the web environment with an edited form asks first', async ({ page }) => {
  await openApp(page, await createMember({ role: 'admin' }));
  await getButton(page, /^Settings/).click();
  await getButton(page, 'Back office').click();
  const backOffice = page.frameLocator('iframe');
  await backOffice.getByRole('link', { name: 'Settings' }).click();
  await backOffice.getByLabel('Contact phone').waitFor();
  // The script that reports edits runs after the field appears.
  await page.frames().at(-1).waitForLoadState();
  await backOffice.getByLabel('Contact phone').fill('555 0100');

  await getButton(page, 'Close').click();

  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});

test('Pricing returns to its last segment', async ({ page }) => {
  await openApp(page, await createMember(), '/pricing');
  await openTab(page, 'Supplies');

  await openTab(page, 'Orders');
  await openTab(page, 'Pricing');

  await expect(page.getByRole('tab', { name: /^Supplies/, selected: true })).toBeVisible();
});
