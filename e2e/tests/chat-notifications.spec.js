const { getButton, getField, getShownNotifications, getText } = require('../support/actions');
const {
  buildNumberedTexts,
  chatFixtures,
  getMessage,
  openChatList,
  openConnectedApp,
  postMessages,
} = require('../support/chat');
const { openApp } = require('../support/members');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

async function listUnreadBodies(member) {
  const { items } = await member.api.get('/notifications');
  return items.filter(({ readAt }) => !readAt).map(({ body }) => body);
}

async function mentionMember(page, member) {
  await getField(page, 'Message').pressSequentially(`Look @${member.username.slice(0, -1)}`);
  await getButton(page, new RegExp(`@${member.username}`)).click();
  await expect(getField(page, 'Message')).toHaveValue(`Look @${member.username} `);
  await getButton(page, 'Send').click();
}

test('acceptance check 9: a mention notifies the other member', async ({
  page,
  otherPage,
  ana,
  bia,
  room,
}) => {
  await openChatList(page, bia);
  await openApp(otherPage, ana, room.path);

  await mentionMember(otherPage, bia);

  await expect
    .poll(() => getShownNotifications(page))
    .toMatchObject([{ title: 'Ana Lima mentioned you in Quilters' }]);
  await page.evaluate(() => window.pushFake.open());
  await expect(getMessage(page, `Look @${bia.username}`)).toBeVisible();
});

test('acceptance check 9: with Mentions off, a mention notifies as an ordinary message', async ({
  page,
  otherPage,
  ana,
  bia,
  room,
}) => {
  await bia.api.patch('/me/prefs', { mentions: false });
  await openChatList(page, bia);
  await openApp(otherPage, ana, room.path);

  await mentionMember(otherPage, bia);

  await expect
    .poll(() => getShownNotifications(page))
    .toMatchObject([{ title: 'Ana Lima in Quilters' }]);
});

test('a silenced channel counts messages without notifying', async ({ page, ana, bia, room }) => {
  await openChatList(page, bia);
  await getButton(page, /^Quilters/).click();
  await getButton(page, 'More').click();
  await getButton(page, /^Silence/).click();
  await expect(getText(page, 'Chat silenced')).toBeVisible();
  await getButton(page, 'Back').click();

  await postMessages(ana, room, 'One', 'Two');

  await expect(getButton(page, /^Quilters Silenced.* 2 unread/)).toBeVisible();
  expect(await getShownNotifications(page)).toEqual([]);
});

test('new messages raise the unread count', async ({ page, ana, bia, room }) => {
  await openChatList(page, bia);

  await postMessages(ana, room, 'One', 'Two');

  await expect(getButton(page, /^Quilters Ana: Two.* 2 unread/)).toBeVisible();
});

test('a removal lowers the unread count', async ({ page, ana, bia, room }) => {
  const [first] = await postMessages(ana, room, 'One', 'Two');
  await openChatList(page, bia);

  await ana.api.delete(`/messages/${first.id}`);

  await expect(getButton(page, /^Quilters.* 1 unread/)).toBeVisible();
});

test('reading a chat clears its unread count', async ({ page, ana, bia, room }) => {
  await postMessages(ana, room, 'One', 'Two');
  await openChatList(page, bia);

  await getButton(page, /^Quilters.* 2 unread/).click();
  await expect(getText(page, 'New messages')).toBeVisible();
  await expect.poll(() => bia.api.get(`/channels/${room.id}`)).toMatchObject({ unread: 0 });
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Quilters Ana: Two [\d:]+\s[AP]M$/)).toBeVisible();
});

test('a mention during a disconnection marks the bell', async ({ page, ana, bia, room }) => {
  const link = await openConnectedApp(page, bia);
  await expect(getButton(page, /^Notifications$/)).toBeVisible();
  link.isUp = false;
  await link.close();
  await postMessages(ana, room, `@${bia.username} hello`);

  link.isUp = true;

  await expect(getButton(page, /^Notifications.+/)).toBeVisible();
});

test.describe('after opening the newer of two mentions', () => {
  test.beforeEach(async ({ page, ana, bia, room }) => {
    const texts = [`Older @${bia.username}`, ...buildNumberedTexts(30), `Newer @${bia.username}`];
    const messages = await postMessages(ana, room, ...texts);
    await openApp(page, bia, `${room.path}?message=${messages.at(-1).id}`);
    await expect.poll(() => bia.api.get(`/channels/${room.id}`)).toMatchObject({ unread: 0 });
  });

  test('the older one stays unread', async ({ bia }) => {
    expect(await listUnreadBodies(bia)).toEqual([`Older @${bia.username}`]);
  });

  test('scrolling to the older one reads it', async ({ page, bia }) => {
    await getMessage(page, 'Newer').hover();

    await page.mouse.wheel(0, -5000);

    await expect.poll(() => listUnreadBodies(bia)).toEqual([]);
  });
});
