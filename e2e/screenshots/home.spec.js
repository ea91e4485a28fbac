const { getButton, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');

test('Home states', async ({ page, context }) => {
  const marina = await startSession('marina');
  await openApp(page, marina);
  await expect(getText(page, 'Up next')).toBeVisible();
  await capture(page, 'home/content');
  await getButton(page, /Left after costs/).click();
  await capture(page, 'home/hidden-amounts');
  await getButton(page, /Left after costs/).click();
  await getButton(page, /^Academy, Lesson/).scrollIntoViewIfNeeded();
  await capture(page, 'home/modules');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await capture(page, 'home/scrolled');
  await context.setOffline(true);
  await capture(page, 'home/offline');
  await context.setOffline(false);

  await openApp(page, await startSession('paula'));
  await expect(getButton(page, /products?$/)).toBeVisible();
  await capture(page, 'home/locked-module');
  await getButton(page, 'Academy, Upgrade plan').click();
  await expect(getText(page, /Part of the/)).toBeVisible();
  await capture(page, 'plans/upgrade-notice');

  await openApp(page, await createMember({ displayName: 'Maria-Antonieta Albuquerque' }));
  await expect(getText(page, 'Add a supply')).toBeVisible();
  await capture(page, 'home/first-steps');

  await stallRequests(page, '/home');
  await openApp(page, marina);
  await expect(getButton(page, /^Community, Unread chats, [1-9]/)).toBeVisible();
  await capture(page, 'home/loading');

  await failRequests(page, '/home');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'home/error');
});

test('notification states', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/notifications');
  await expect(getButton(page, 'Mark all as read')).toBeVisible();
  await capture(page, 'notifications/content');

  await openApp(page, await createMember(), '/notifications');
  await expect(getText(page, 'Nothing new')).toBeVisible();
  await capture(page, 'notifications/empty');

  await stallRequests(page, '/notifications');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'notifications/loading');

  await failRequests(page, '/notifications');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'notifications/error');
});
