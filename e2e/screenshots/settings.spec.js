const { getButton, getField, getText } = require('../support/actions');
const { openApp, startSession } = require('../support/members');
const { capture, expect, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

const ACCOUNT_PATHS = [
  'membership',
  'rules',
  'privacy',
  'forgot-password',
  'request-deletion',
  'set-password',
  'no-such-page',
];

test('settings screens', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/settings');
  await expect(page.getByRole('switch', { name: 'Chat' })).toBeVisible();
  await capture(page, 'settings/top');

  await getButton(page, /Marina Costa/).click();
  await getField(page, 'Email').fill('marina@');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'settings/profile-refused');
  await getButton(page, 'Change profile photo').click();
  await capture(page, 'settings/profile-photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await capture(page, 'settings/unsaved-changes');
  await getButton(page, 'Discard').click();

  await getButton(page, 'Currency and time zone').click();
  await expect(getButton(page, /US Dollar/)).toBeVisible();
  await capture(page, 'settings/region');
  await getButton(page, /^Currency,/).click();
  await expect(getButton(page, /AED/)).toBeVisible();
  await capture(page, 'settings/currency-list');
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Back').click();

  await getButton(page, 'Change password').click();
  await capture(page, 'settings/password');
  await getButton(page, 'Back').click();

  await getText(page, /^Ourela \d/).scrollIntoViewIfNeeded();
  await capture(page, 'settings/bottom');
  await getButton(page, 'Request data deletion').click();
  await expect(getButton(page, 'Delete my data')).toBeVisible();
  await capture(page, 'settings/deletion');
});

test('settings with notifications denied', async ({ page }) => {
  await openApp(page, await startSession('marina'));
  await page.evaluate(() => Object.assign(window.pushFake, { permission: 'denied' }).permission);
  await getButton(page, /^Settings/).click();
  await expect(page.getByRole('switch', { name: 'Chat' })).toBeDisabled();
  await capture(page, 'settings/permission-denied');
});

for (const locale of ['en-US', 'pt-BR']) {
  test.describe(() => {
    test.use({ locale });
    test(`account pages in ${locale}`, async ({ page }) => {
      for (const path of ACCOUNT_PATHS) {
        await page.goto(`${API_URL}/${path}`);
        await capture(page, `web/${path}-${locale}`, { fullPage: true });
      }
    });
  });
}
