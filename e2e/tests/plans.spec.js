const { getButton, getText, openTab } = require('../support/actions');
const { createMember, openApp, startSession, updateMember } = require('../support/members');
const { expect, test } = require('../support/test');

test('acceptance check 8: tapping a locked Academy opens the upgrade notice', async ({ page }) => {
  await openApp(page, await startSession('paula'));

  await getButton(page, 'Academy, Upgrade plan').click();

  await expect(getText(page, 'Unlock the Academy')).toBeVisible();
  await expect(getText(page, /Part of the Master/)).toBeVisible();
});

test('a locked tab opens the upgrade notice', async ({ page }) => {
  await openApp(page, await createMember({ modules: ['pricing'] }));

  await openTab(page, 'Orders');

  await expect(getText(page, 'Unlock Orders')).toBeVisible();
});

test('a deep link into a locked module opens the upgrade notice', async ({ page }) => {
  await openApp(page, await createMember({ modules: ['quotes'] }), '/supplies/new');

  await expect(getText(page, 'Unlock Pricing')).toBeVisible();
});

test('a notification into a locked module opens the upgrade notice', async ({ page }) => {
  await openApp(page, await createMember({ modules: ['quotes'] }));
  await expect(getButton(page, /^Settings/)).toBeVisible();

  await page.evaluate(() => window.pushFake.open({ id: 'test', path: '/supplies/new' }));

  await expect(getText(page, 'Unlock Pricing')).toBeVisible();
});

test('losing a module shows at once while the member is inside it', async ({ page }) => {
  const member = await createMember();
  await openApp(page, member, '/supplies/new');
  await expect(getButton(page, 'Save supply')).toBeVisible();

  await updateMember(member, { modules: ['quotes'] });

  await expect(getText(page, 'Unlock Pricing')).toBeVisible();
});

test('the upgrade notice closes when the plan gains its module', async ({ page }) => {
  const member = await createMember({ modules: ['pricing'] });
  await openApp(page, member);
  await openTab(page, 'Orders');
  await expect(getText(page, 'Unlock Orders')).toBeVisible();

  await updateMember(member, { modules: ['pricing', 'orders'] });

  await expect(getText(page, 'Unlock Orders')).toBeHidden();
});
