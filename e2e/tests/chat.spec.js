const {
  getButton,
  getField,
  getShownNotifications,
  getSystemCalls,
  getText,
} = require('../support/actions');
const {
  chatFixtures,
  chooseMessageAction,
  getMessage,
  interceptSocket,
  postMessages,
  sendText,
} = require('../support/chat');
const { createMember, openApp } = require('../support/members');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

async function openChatList(page, member) {
  const link = await interceptSocket(page);
  await openApp(page, member, '/community');
  await expect.poll(() => link.readyCount).toBe(1);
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

test('acceptance check 9: no notification with the preference off', async ({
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
  await sendText(otherPage, 'Plain message');

  await expect(getButton(page, /^Quilters.* 2 unread, mentions you/)).toBeVisible();
  await expect.poll(() => getShownNotifications(page)).toMatchObject([{ body: 'Plain message' }]);
});

test('the unread count follows messages, a removal and reading', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await openChatList(page, bia);

  const [first] = await postMessages(ana, room, 'One', 'Two');
  await expect(getButton(page, /^Quilters Ana: Two.* 2 unread/)).toBeVisible();
  await ana.api.delete(`/messages/${first.id}`);
  await getButton(page, /^Quilters.* 1 unread/).click();
  await expect(getText(page, 'New messages')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Quilters Ana: Two [\d:]+$/)).toBeVisible();
});

test('a direct chat starts from a member search and reaches the other list', async ({
  page,
  otherPage,
  ana,
  bia,
}) => {
  await openChatList(otherPage, bia);
  await openApp(page, ana, '/community');

  await getButton(page, 'New chat').click();
  await page.getByRole('searchbox', { name: 'Search members' }).fill(bia.username);
  await getButton(page, new RegExp(bia.username)).click();
  await sendText(page, 'Hello Bia');

  await expect(getButton(otherPage, /^Ana Lima Hello Bia.* 1 unread/)).toBeVisible();
});

test('the first post waits for the rules', async ({ page, room }) => {
  await openApp(page, await createMember(), room.path);

  await getButton(page, 'Read the rules to start posting').click();
  await getButton(page, 'Accept the rules').click();
  await sendText(page, 'First post');

  await expect(getButton(getMessage(page, 'First post'), /^Sent/)).toBeVisible();
});

test('a draft is kept for its channel across a restart', async ({ page, ana, room }) => {
  await openApp(page, ana, room.path);

  await getField(page, 'Message').fill('Half a thought');
  await page.goto('/community');
  await getButton(page, /^Quilters Draft: Half a thought/).click();

  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});

test('swiping a message starts a reply that quotes it', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, 'Which needle?');
  await openApp(page, ana, room.path);

  await getText(page, 'Which needle?').hover();
  const { x, y } = await getText(page, 'Which needle?').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 10, { steps: 10 });
  await page.mouse.up();
  await expect(getText(page, 'Replying to Bia Nunes')).toBeVisible();
  await sendText(page, 'Size 70');

  await expect(
    getButton(getMessage(page, 'Size 70'), 'In reply to Bia Nunes: Which needle?'),
  ).toBeVisible();
});

test('a long press opens the actions, and a reaction shows under the message', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await postMessages(bia, room, 'Finished the quilt');
  await openApp(page, ana, room.path);

  await getText(page, 'Finished the quilt').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Celebrate')).toBeVisible();
  await page.mouse.up();
  await getButton(page, 'Celebrate').click();

  await expect(getButton(page, 'Celebrate, 1, including yours')).toBeVisible();
});

test('an edit reaches the other member', async ({ page, otherPage, ana, bia, room }) => {
  await postMessages(ana, room, '22 a metre');
  await openApp(otherPage, bia, room.path);
  await openApp(page, ana, room.path);

  await chooseMessageAction(page, '22 a metre', 'Edit');
  await expect(getField(page, 'Message')).toHaveValue('22 a metre');
  await getField(page, 'Message').fill('24 a metre');
  await getButton(page, 'Save changes').click();

  await expect(getMessage(otherPage, '24 a metre')).toContainText('Edited');
});

test('a deletion reaches the other member', async ({ page, otherPage, ana, bia, room }) => {
  await postMessages(ana, room, '22 a metre');
  await openApp(otherPage, bia, room.path);
  await openApp(page, ana, room.path);

  await chooseMessageAction(page, '22 a metre', 'Delete');
  await getButton(page, 'Delete message').click();

  await expect(otherPage.getByTestId('message')).toContainText('Message removed');
});

test('starting a reply during an edit asks first', async ({ page, ana, room }) => {
  await postMessages(ana, room, '22 a metre');
  await openApp(page, ana, room.path);
  await chooseMessageAction(page, '22 a metre', 'Edit');
  await expect(getField(page, 'Message')).toHaveValue('22 a metre');
  await getField(page, 'Message').fill('24 a metre');

  await chooseMessageAction(page, '22 a metre', 'Reply');
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Message')).toHaveValue('24 a metre');
});

test('a saved message is listed and leads back to its chat', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, 'Press seams open');
  await openApp(page, ana, room.path);

  await chooseMessageAction(page, 'Press seams open', 'Save');
  await expect(getText(page, 'Added to saved messages')).toBeVisible();
  await page.goto('/chat/saved');
  await getButton(page, /Press seams open/).click();

  await expect(getMessage(page, 'Press seams open')).toBeVisible();
});

test('a link opens outside the app', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, 'Try https://mill.example/linen.');
  await openApp(page, ana, room.path);

  await page.getByRole('link').click();

  expect(await getSystemCalls(page)).toContainEqual({
    name: 'openUrl',
    argument: 'https://mill.example/linen',
  });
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
