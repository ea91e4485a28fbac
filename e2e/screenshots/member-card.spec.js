const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { capture, expect, test } = require('../support/screenshots');

test('the directory and its cards', async ({ page }) => {
  await openApp(page, await createMember(), '/chat/new');
  await expect(getText(page, 'Bridal sewing · Curitiba')).toBeVisible();
  await capture(page, 'member-card/directory');

  await page.getByRole('searchbox').fill('curitiba');
  await expect(getButton(page, /^About /)).toHaveCount(1);
  await getButton(page, 'About Marina Costa').click();
  await expect(getText(page, 'Ateliê Marina Costa')).toBeVisible();
  await capture(page, 'member-card/card');
});

test('the card in her profile', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/settings/profile');
  await getField(page, 'About you').scrollIntoViewIfNeeded();
  await capture(page, 'member-card/profile');
});
