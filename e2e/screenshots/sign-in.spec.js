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

  const leavingMember = await createMember();
  await leavingMember.api.post('/me/deletion-request');
  await submitSignIn(page, leavingMember);
  await expect(getText(page, /will be erased on/)).toBeVisible();
  await capture(page, 'sign-in/deletion-pending');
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

test('a failed web page, an ended session and a locked deep link', async ({ page }) => {
  const member = await createMember({ modules: ['pricing'] });
  await openApp(page, member, '/network');
  await expect(getText(page, /Part of the/)).toBeVisible();
  await capture(page, 'plans/locked-deep-link');

  await failRequests(page, '/auth/web-session');
  await getButton(page, 'Upgrade plan').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'shell/web-error');

  await member.api.post('/auth/logout');
  await expect(getText(page, /You were signed out/)).toBeVisible();
  await capture(page, 'sign-in/session-ended');
});

test('the crash screen', async ({ page, consoleErrors }) => {
  await page.route('**/home', (route) => route.fulfill({ json: { orders: { upNext: null } } }));
  await openApp(page, await createMember());
  await expect(getButton(page, 'Restart Ourela')).toBeVisible();
  await capture(page, 'shell/crash');
  // React logs the error that this test caused.
  expect(consoleErrors.splice(0)).not.toEqual([]);
});
