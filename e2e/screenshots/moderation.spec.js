const { getButton, getText } = require('../support/actions');
const {
  chatFixtures,
  chooseMessageAction,
  createChatMember,
  LONG_NAME,
  openMessageActions,
  postMessages,
} = require('../support/chat');
const { openApp, startSession } = require('../support/members');
const {
  capture,
  expect,
  failRequests,
  stallRequests,
  test: baseTest,
} = require('../support/screenshots');

const test = baseTest.extend(chatFixtures);

test('moderator', async ({ page, ana, bia, room }) => {
  const moderator = await startSession('ines');
  await postMessages(bia, room, 'Message me for cheap copies of any pattern');
  const report = await ana.api.post('/reports', { memberId: bia.id, reason: 'harassment' });
  await openApp(page, moderator, '/community');
  await expect(getButton(page, /to review/)).toBeVisible();
  await capture(page, 'moderation/chat-list');
  await getButton(page, /to review/).click();
  await expect(getButton(page, 'Dismiss').first()).toBeVisible();
  await capture(page, 'moderation/reports');
  await getButton(page, 'Mute').first().click();
  await capture(page, 'moderation/mute-from-report');
  await moderator.api.post(`/reports/${report.id}/resolve`, { action: 'dismiss' });

  await page.goto(room.path);
  await openMessageActions(page, 'cheap copies');
  await capture(page, 'moderation/message-actions');
  await getButton(page, 'Remove message').click();
  await capture(page, 'moderation/remove');
  await getButton(page, 'Cancel').click();
  await chooseMessageAction(page, 'cheap copies', 'Mute Bia');
  await capture(page, 'moderation/mute');
  await getButton(page, 'For a day').click();
  await expect(getText(page, 'Bia Nunes is muted')).toBeVisible();
  await getButton(page, 'About Bia Nunes').click();
  await expect(getButton(page, /^Unmute/)).toBeVisible();
  await capture(page, 'moderation/member-card');

  await page.route(/\/reports$/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.goto('/moderation');
  await expect(getText(page, 'All clear')).toBeVisible();
  await capture(page, 'moderation/reports-empty');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(page, 'Unmute').first()).toBeVisible();
  await capture(page, 'moderation/history');

  await openApp(page, bia, room.path);
  await expect(getText(page, /You’re muted/)).toBeVisible();
  await capture(page, 'moderation/muted');
});

test('member', async ({ page, ana, bia }) => {
  const room = await ana.api.post('/channels/direct', { memberId: bia.id });
  await postMessages(ana, room, 'No, thank you.');
  await postMessages(bia, room, 'Buy my course today');
  await openApp(page, ana, '/moderation/blocked');
  await expect(getText(page, 'No one is blocked')).toBeVisible();
  await capture(page, 'moderation/blocked-empty');

  await page.goto(`/chat/${room.id}`);
  await chooseMessageAction(page, 'Buy my course', 'Report');
  await page.getByRole('radio', { name: /Spam/ }).click();
  await capture(page, 'moderation/report');
  await page.reload();
  await getButton(page, /^Bia Nunes/).click();
  await getButton(page, 'Block Bia').click();
  await capture(page, 'moderation/block');
  await getButton(page, 'Block').click();
  await expect(getText(page, 'You blocked Bia Nunes.')).toBeVisible();
  await capture(page, 'moderation/blocked-chat');
  await page.goto('/moderation/blocked');
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await capture(page, 'moderation/blocked');
});

test('long names and failures', async ({ page, ana, moderator }) => {
  const sender = await createChatMember(LONG_NAME);
  const room = await sender.api.post('/channels/direct', { memberId: ana.id });
  const [message] = await postMessages(sender, room, 'Cheap copies of any pattern. '.repeat(4));
  const body = { messageId: message.id, reason: 'inappropriate', note: 'Third time this week' };
  const report = await ana.api.post('/reports', body);
  await openApp(page, moderator, '/moderation');
  await getText(page, /Third time/).scrollIntoViewIfNeeded();
  await capture(page, 'moderation/reports-long-name');
  await moderator.api.post(`/reports/${report.id}/resolve`, { action: 'mute' });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getText(page, /^Muted Maria/)).toBeVisible();
  await capture(page, 'moderation/history-long-name');

  await stallRequests(page, '/reports');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'moderation/reports-loading');
  await failRequests(page, '/reports');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'moderation/reports-error');

  await openApp(page, ana, '/moderation');
  await expect(getText(page, 'This is for moderators')).toBeVisible();
  await capture(page, 'moderation/forbidden');
});

test('report after one action', async ({ page, ana, bia, moderator, room }) => {
  const [message] = await postMessages(bia, room, 'Followers for sale');
  const report = await ana.api.post('/reports', { messageId: message.id, reason: 'spam' });
  await moderator.api.put(`/mutes/${bia.id}`, { duration: 'week' });
  await moderator.api.post(`/reports/${report.id}/resolve`, { action: 'remove', keepOpen: true });
  await openApp(page, moderator, '/moderation');
  const card = page.getByTestId('report').filter({ hasText: 'Followers for sale' });
  await card.scrollIntoViewIfNeeded();
  await capture(page, 'moderation/report-kept-open');
  await getButton(card, 'Mute').click();
  await expect(getButton(page, 'For an hour')).toBeVisible();
  await capture(page, 'moderation/mute-current');
  await moderator.api.post(`/reports/${report.id}/resolve`, { action: 'dismiss' });
  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getButton(page, 'Mute').first()).toBeVisible();
  await capture(page, 'moderation/history-removal');
});
