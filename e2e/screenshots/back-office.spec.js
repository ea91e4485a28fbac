const { getButton, getField, getText } = require('../support/actions');
const { followLink, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { captureBothSizes } = require('../support/pageScreenshots');
const { capture, expect, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

const LONG_NAME =
  'Clara Aparecida de Albuquerque Vasconcelos e Bittencourt Dias da Fonseca Noronha';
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
const EDITED_RECORDS = [
  ['plans', 'Studio'],
  ['channels', 'Master circle'],
  ['catalog', 'Two-tier veil'],
];

test('back office in a browser', async ({ page }) => {
  const leavingMember = await createMember({ displayName: LONG_NAME });
  await leavingMember.api.post('/me/deletion-request');
  await page.goto(`${API_URL}/admin`);
  await captureBothSizes(page, 'back-office/sign-in');
  await signInToBackOffice(page);
  await captureBothSizes(page, 'back-office/overview');

  await page.goto(`${API_URL}/admin/members/invite`);
  await getField(page, 'Username').fill('marina');
  await getField(page, 'Name').fill('Rita Moura');
  await getButton(page, 'Invite').click();
  await expect(getText(page, 'That username is taken.')).toBeVisible();
  await captureBothSizes(page, 'back-office/invite-refused');
  await getField(page, 'Username').fill(`rita${Date.now()}`);
  await getButton(page, 'Invite').click();
  const link = await page.getByLabel('Link for').inputValue();
  await captureBothSizes(page, 'back-office/invite-link');

  for (const section of SECTIONS) {
    await page.goto(`${API_URL}/admin/${section}`);
    await captureBothSizes(page, `back-office/${section}`);
  }
  await page.goto(`${API_URL}/admin/channels/new`);
  await captureBothSizes(page, 'back-office/channels-new');
  for (const [section, linkName] of [['members', 'Rita Moura'], ...EDITED_RECORDS]) {
    await page.goto(`${API_URL}/admin/${section}?q=${linkName}`);
    await followLink(page, linkName);
    await captureBothSizes(page, `back-office/${section}-edit`, { fullPage: true });
  }
  await followLink(page, 'Delete');
  await captureBothSizes(page, 'back-office/confirm');

  await page.goto(`${API_URL}/admin/members/${leavingMember.id}`);
  await captureBothSizes(page, 'back-office/member-deletion');
  const editedMember = await createMember();
  await page.goto(`${API_URL}/admin/members/${editedMember.id}`);
  await editedMember.api.patch('/me', { displayName: 'Marina Lopes' });
  await getField(page, 'Name').fill('Marina C. Costa');
  await getButton(page, 'Save').click();
  await page.getByText('see the newer version').click();
  await captureBothSizes(page, 'back-office/member-conflict');
  await page.context().setOffline(true);
  await capture(page, 'back-office/offline');
  await page.context().setOffline(false);

  await page.goto(link);
  await capture(page, 'web/set-password-form');
});

test('back office in Portuguese', async ({ page }) => {
  const administrator = await createMember({ role: 'admin' });
  await administrator.api.patch('/me', { language: 'pt-BR' });
  await signInToBackOffice(page, { username: administrator.username });

  for (const path of [...SECTIONS, 'courses', 'showcases', 'showcases/settings', 'channels/new']) {
    await page.goto(`${API_URL}/admin/${path}`);
    await captureBothSizes(page, `back-office/portuguese-${path.replace('/', '-')}`);
  }
  for (const [section, linkName] of [...EDITED_RECORDS, ['members', 'Marina Costa']]) {
    await page.goto(`${API_URL}/admin/${section}?q=${linkName}`);
    await followLink(page, linkName);
    await captureBothSizes(page, `back-office/portuguese-${section}-edit`, { fullPage: true });
  }
});

test('back office in the web environment', async ({ page }) => {
  await openApp(page, await startSession('admin'), '/web?path=/admin/members');
  await expect(page.frameLocator('iframe').getByRole('heading', { name: 'Members' })).toBeVisible();
  await capture(page, 'back-office/in-app');
});
