const {
  getButton,
  getField,
  getShownNotifications,
  openTab,
  submitSignIn,
} = require('../support/actions');
const {
  chatFixtures,
  createChatMember,
  getMessage,
  openConnectedApp,
  postMessages,
  sendText,
} = require('../support/chat');
const { openApp } = require('../support/members');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

async function openConnectedRoom(page, member, room) {
  const link = await openConnectedApp(page, member, room.path);
  await expect(getField(page, 'Message')).toBeVisible();
  return link;
}

async function listStoredTexts(member, room) {
  const { items } = await member.api.get(`/channels/${room.id}/messages?since=0`);
  return items.map(({ text }) => text);
}

test('a message whose confirmation is lost is stored and shown once', async ({
  page,
  ana,
  room,
}) => {
  const link = await openConnectedRoom(page, ana, room);
  link.dropsIncoming = true;
  await sendText(page, 'Only once');
  await expect(getButton(page, /^Sending/)).toBeVisible();
  await expect.poll(() => listStoredTexts(ana, room)).toEqual(['Only once']);

  link.dropsIncoming = false;
  await link.close();

  await expect(getButton(page, /^Sent/)).toBeVisible();
  await expect(getMessage(page, 'Only once')).toHaveCount(1);
  expect(await listStoredTexts(ana, room)).toEqual(['Only once']);
});

test('an unsent message survives a restart and can be retried', async ({ page, ana, room }) => {
  const link = await openConnectedRoom(page, ana, room);
  link.dropsOutgoing = true;
  await sendText(page, 'Still here');
  await expect(getButton(page, /^Sending/)).toBeVisible();
  await page.reload();
  link.dropsOutgoing = false;

  await getButton(page, /Not sent · Retry/).click();

  await expect(getButton(page, /^Sent/)).toBeVisible();
  expect(await listStoredTexts(ana, room)).toEqual(['Still here']);
});

test('a reconnection loads missed messages and removals', async ({ page, ana, bia, room }) => {
  const [original] = await postMessages(bia, room, 'Private address');
  await postMessages(bia, room, { text: 'See above', replyToId: original.id });
  const link = await openConnectedRoom(page, ana, room);
  await expect(getMessage(page, 'Private address')).toHaveCount(2);
  link.isUp = false;
  await link.close();
  await postMessages(bia, room, 'Missed one', 'Missed two');
  await bia.api.delete(`/messages/${original.id}`);

  link.isUp = true;

  await expect(getMessage(page, /Missed (one|two)/)).toHaveCount(2);
  await expect(getMessage(page, 'Message removed')).toHaveCount(2);
  await expect(getMessage(page, 'Private address')).toHaveCount(0);
});

test('offline, Send is disabled and the typed text stays', async ({ page, context, ana, room }) => {
  await openApp(page, ana, room.path);
  await getField(page, 'Message').fill('For later');

  await context.setOffline(true);

  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getField(page, 'Message')).toHaveValue('For later');
});

test('the next member on the phone sees nothing of the previous one', async ({
  page,
  ana,
  bia,
  room,
}) => {
  const sender = await createChatMember('Carla Dias');
  const link = await openConnectedRoom(page, ana, room);
  link.dropsOutgoing = true;
  await sendText(page, 'Unsent by Ana');
  await getField(page, 'Message').fill('Draft by Ana');
  link.dropsOutgoing = false;
  await ana.api.post('/auth/logout');
  await submitSignIn(page, bia);
  await openTab(page, 'Community');
  await expect.poll(() => link.readyCount).toBe(2);
  await bia.api.patch('/me/prefs', { chat: false });

  await postMessages(sender, room, `@${ana.username} hello`);

  await getButton(page, /^Quilters Carla.* 1 unread$/).click();
  await expect(page.getByTestId('message')).toHaveCount(1);
  await expect(getField(page, 'Message')).toHaveValue('');
  expect(await getShownNotifications(page)).toEqual([]);
});

test('an expired session keeps an unsent message for the same member', async ({
  page,
  ana,
  room,
}) => {
  const link = await openConnectedRoom(page, ana, room);
  link.dropsOutgoing = true;
  await sendText(page, 'Unsent by Ana');
  await ana.api.post('/auth/logout');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  link.dropsOutgoing = false;

  await submitSignIn(page, ana);
  await openTab(page, 'Community');
  await getButton(page, /^Quilters/).click();

  await expect(getMessage(page, 'Unsent by Ana')).toContainText('Not sent · Retry');
});

test('a message that timed out is stored before the next one', async ({ page, ana, room }) => {
  const link = await openConnectedRoom(page, ana, room);
  link.dropsOutgoing = true;
  await sendText(page, 'First');
  await expect(getButton(page, /Not sent · Retry/)).toBeVisible({ timeout: 15_000 });
  await sendText(page, 'Second');

  link.dropsOutgoing = false;
  await link.close();

  await expect.poll(() => listStoredTexts(ana, room)).toEqual(['First', 'Second']);
});
