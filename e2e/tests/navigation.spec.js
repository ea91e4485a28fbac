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

test('Pricing returns to its last segment', async ({ page }) => {
  await openApp(page, await createMember(), '/pricing');
  await openTab(page, 'Supplies');

  await openTab(page, 'Orders');
  await openTab(page, 'Pricing');

  await expect(page.getByRole('tab', { name: /^Supplies/, selected: true })).toBeVisible();
});
