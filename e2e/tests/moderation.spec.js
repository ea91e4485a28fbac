const { getButton, getField, getShownNotifications, getText } = require('../support/actions');
const {
  chatFixtures,
  chooseMessageAction,
  getMessage,
  openChatList,
  openMessageActions,
  postMessages,
} = require('../support/chat');
const { openApp } = require('../support/members');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

test('a report notifies a moderator, who removes the message', async ({
  page,
  otherPage,
  ana,
  bia,
  moderator,
  room,
}) => {
  await postMessages(bia, room, 'Buy my course');
  await openChatList(page, moderator);
  await openApp(otherPage, ana, room.path);

  await chooseMessageAction(otherPage, 'Buy my course', 'Report');
  await otherPage.getByRole('radio', { name: 'Spam or advertising' }).click();
  await getButton(otherPage, 'Send report').click();
  await expect.poll(() => getShownNotifications(page)).toMatchObject([{ title: 'New report' }]);
  await page.evaluate(() => window.pushFake.open());
  await getButton(
    page.getByTestId('report').filter({ hasText: 'Buy my course' }),
    'Remove',
  ).click();
  await getButton(page, 'Remove message').click();

  await expect(otherPage.getByTestId('message')).toContainText('Message removed');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(getText(page, 'Removed a message from Bia Nunes').first()).toBeVisible();
});

test('a mute replaces the composer until the member is unmuted', async ({
  page,
  otherPage,
  bia,
  moderator,
  room,
}) => {
  await postMessages(bia, room, 'Shouting');
  await openApp(otherPage, bia, room.path);
  await openApp(page, moderator, room.path);

  await chooseMessageAction(page, 'Shouting', 'Mute Bia');
  await getButton(page, 'For an hour').click();
  await expect(getText(otherPage, /You’re muted until/)).toBeVisible();
  await expect(getField(otherPage, 'Message')).toBeHidden();
  await getButton(page, 'About Bia Nunes').click();
  await getButton(page, /^Unmute Bia/).click();

  await expect(getField(otherPage, 'Message')).toBeVisible();
});

const REPORT_ACTIONS = {
  async mute(page, card) {
    await getButton(card, 'Mute').click();
    await getButton(page, 'For a week').click();
    await expect(getText(page, 'Bia Nunes is muted')).toBeVisible();
  },
  async remove(page, card) {
    await getButton(card, 'Remove').click();
    await getButton(page, 'Remove message').click();
    await expect(getText(page, 'Removed for everyone')).toBeVisible();
  },
};

for (const [first, second] of [
  ['mute', 'remove'],
  ['remove', 'mute'],
]) {
  test(`a report of a direct message takes ${first}, then ${second}`, async ({
    page,
    ana,
    bia,
    moderator,
  }) => {
    const room = await bia.api.post('/channels/direct', { memberId: ana.id });
    const [message] = await postMessages(bia, room, `Send your card number to ${bia.username}`);
    await ana.api.post('/reports', { messageId: message.id });
    await openApp(page, moderator, '/moderation');
    const card = page.getByTestId('report').filter({ hasText: bia.username });

    await REPORT_ACTIONS[first](page, card);
    await REPORT_ACTIONS[second](page, card);

    await expect(card).toBeHidden();
  });
}

test('the current mute is shown before a new one', async ({ page, bia, moderator, room }) => {
  await postMessages(bia, room, 'Shouting');
  await moderator.api.put(`/mutes/${bia.id}`, { duration: 'week' });
  await openApp(page, moderator, room.path);

  await chooseMessageAction(page, 'Shouting', 'Mute Bia');

  await expect(getText(page, /^Muted until/)).toBeVisible();
});

test('a muted member is not offered Edit', async ({ page, bia, moderator, room }) => {
  await postMessages(bia, room, 'Shouting');
  await moderator.api.put(`/mutes/${bia.id}`, { duration: 'hour' });
  await openApp(page, bia, room.path);
  await expect(getText(page, /You’re muted until/)).toBeVisible();

  await openMessageActions(page, 'Shouting');

  await expect(getButton(page, 'Copy text')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
});

test('a member is offered no moderator action', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, 'Hello');
  await openApp(page, ana, room.path);

  await openMessageActions(page, 'Hello');

  await expect(getButton(page, 'Report')).toBeVisible();
  await expect(getButton(page, /Mute|Remove/)).toHaveCount(0);
});

test('blocking hides a member’s messages until they are unblocked', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await postMessages(bia, room, 'Unwelcome');
  await openApp(page, ana, '/community');
  await getButton(page, /^Quilters/).click();

  await getButton(page, 'About Bia Nunes').click();
  await getButton(page, 'Block Bia').click();
  await getButton(page, 'Block').click();
  await expect(getMessage(page, 'Unwelcome')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Blocked members').click();
  await getButton(page, 'Unblock').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Quilters.*Unwelcome/).click();

  await expect(getMessage(page, 'Unwelcome')).toBeVisible();
});
