const { getButton, getField, getText, submitSignIn } = require('../support/actions');
const { openConnectedApp } = require('../support/chat');
const { createMember, updateMember } = require('../support/members');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

const getHomeTab = (page) => page.getByRole('tab', { name: 'Home' });

test('acceptance check 1: an inactive account gets the membership notice, not Home', async ({
  page,
}) => {
  const member = await createMember();
  await updateMember(member, { accountStatus: 'inactive' });
  await page.goto('/');

  await submitSignIn(page, member);

  await expect(getText(page, 'Your membership is not active')).toBeVisible();
  await expect(getHomeTab(page)).toBeHidden();
});

test('the membership notice opens the membership page', async ({ page }) => {
  const member = await createMember();
  await updateMember(member, { accountStatus: 'inactive' });
  await page.goto('/');
  await submitSignIn(page, member);

  await getButton(page, 'View membership').click();

  await expect(page.frameLocator('iframe').getByText('One membership')).toBeVisible();
});

test('a new member signs in and sees three first steps', async ({ page }) => {
  await page.goto('/');

  await submitSignIn(page, await createMember());

  for (const step of ['Add a supply', 'Price a product', 'Send a quote']) {
    await expect(getText(page, step)).toBeVisible();
  }
});

test('the session survives a restart', async ({ page }) => {
  await page.goto('/');
  await submitSignIn(page, await createMember());
  await expect(getHomeTab(page)).toBeVisible();

  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
});

test('an unanswered sign-in times out and succeeds on Retry', async ({ page }) => {
  await page.route(`${API_URL}/auth/login`, () => {}, { times: 1 });
  await page.goto('/');
  await submitSignIn(page, await createMember());

  await getButton(page, 'Retry').click();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a link opened while signed out opens after sign-in', async ({ page }) => {
  await page.goto('/settings/password');

  await submitSignIn(page, await createMember());

  await expect(getField(page, 'Current password')).toBeVisible();
});

test('suspension signs the member out and says why', async ({ page }) => {
  const member = await createMember();
  await openConnectedApp(page, member);

  await updateMember(member, { accountStatus: 'suspended' });

  await expect(getText(page, 'Your membership is not active')).toBeVisible();
});
