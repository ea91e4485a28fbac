const { getButton, getText, submitSignIn } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');

const PASSWORD = require('../../dev/logins.json').password;

test('sign-in states', async ({ page, context }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture(page, 'sign-in/form');

  await submitSignIn(page, { username: 'marina', password: 'not this one' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in/wrong-password');

  await submitSignIn(page, { username: 'luisa', password: PASSWORD });
  await expect(getText(page, 'Your membership is not active')).toBeVisible();
  await capture(page, 'sign-in/inactive');
  await getButton(page, 'Go back').click();

  await getButton(page, /What is membership/).click();
  await capture(page, 'sign-in/membership');
  await getButton(page, 'See plans and how to join').click();
  await expect(page.frameLocator('iframe').getByText('Master')).toBeVisible();
  await capture(page, 'sign-in/web-environment');
  await getButton(page, 'Close').click();

  await failRequests(page, '/auth/login');
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'sign-in/unreachable');

  await stallRequests(page, '/auth/login');
  await getButton(page, 'Retry').click();
  await capture(page, 'sign-in/loading');

  await context.setOffline(true);
  await capture(page, 'sign-in/offline');
});

test('locked modules and unknown links', async ({ page }) => {
  await openApp(page, await createMember({ modules: ['pricing'] }));
  await page.getByRole('tab', { name: /Orders/ }).click();
  await expect(getText(page, /Part of the/)).toBeVisible();
  await capture(page, 'plans/locked-tab');

  await openApp(page, await startSession('paula'), '/no-such-screen');
  await expect(getButton(page, 'Go to Home')).toBeVisible();
  await capture(page, 'shell/unknown-link');
});
