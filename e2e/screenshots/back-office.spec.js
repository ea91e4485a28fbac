const { getButton, getField } = require('../support/actions');
const { followLink, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { capture, expect, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

const DESKTOP_SIZE = { width: 1100, height: 760 };
const SECTIONS = [
  'members',
  'plans',
  'channels',
  'reports',
  'catalog',
  'deletions',
  'activity',
  'settings',
];

test('back office on a desktop', async ({ page }) => {
  const leavingMember = await createMember({ displayName: 'Clara Dias' });
  await leavingMember.api.post('/me/deletion-request');
  await page.setViewportSize(DESKTOP_SIZE);
  await page.goto(`${API_URL}/admin`);
  await capture(page, 'back-office/sign-in');
  await signInToBackOffice(page);
  await capture(page, 'back-office/overview');

  await page.goto(`${API_URL}/admin/members/invite`);
  await getField(page, 'Username').fill('marina');
  await getField(page, 'Name').fill('Rita Moura');
  await getButton(page, 'Invite').click();
  await capture(page, 'back-office/invite-refused');
  await getField(page, 'Username').fill(`rita${Date.now()}`);
  await getButton(page, 'Invite').click();
  await capture(page, 'back-office/invite-link');
  const link = await page.getByLabel('Link for').inputValue();

  for (const section of SECTIONS) {
    await page.goto(`${API_URL}/admin/${section}`);
    await capture(page, `back-office/${section}`);
  }
  for (const [section, linkName] of [
    ['members', 'Rita Moura'],
    ['plans', 'Studio'],
    ['catalog', 'Two-tier veil'],
  ]) {
    await page.goto(`${API_URL}/admin/${section}?q=${linkName}`);
    await followLink(page, linkName);
    await capture(page, `back-office/${section}-edit`, { fullPage: true });
  }
  await followLink(page, 'Delete');
  await capture(page, 'back-office/confirm');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(link);
  await capture(page, 'web/set-password-form');
});

test('back office in the web environment', async ({ page }) => {
  await openApp(page, await startSession('admin'), '/web?path=/admin/members');
  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Members' })).toBeVisible();
  await capture(page, 'back-office/in-app');
});
