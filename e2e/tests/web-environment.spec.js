const { getButton, getSystemCalls, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

test('the web environment hands other origins to the system', async ({ page }) => {
  await openApp(page, await createMember(), '/web?path=/membership');

  await page.frameLocator('iframe').getByRole('link', { name: 'hello@makers.example' }).click();

  await expect
    .poll(() => getSystemCalls(page))
    .toEqual([{ name: 'openUrl', argument: 'mailto:hello@makers.example' }]);
});

test('the web environment loads a page on Retry after a failure', async ({ page }) => {
  await page.route(`${API_URL}/auth/web-session`, (route) => route.abort(), { times: 1 });
  await openApp(page, await createMember(), '/web?path=/rules');

  await getButton(page, 'Retry').click();

  await expect(page.frameLocator('iframe').getByText('Be kind.')).toBeVisible();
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
