const { getButton, getField, getSystemCalls, getText } = require('../support/actions');
const {
  chatFixtures,
  chooseMessageAction,
  getMessage,
  openChatList,
  postMessages,
  sendText,
} = require('../support/chat');
const { createMember, openApp } = require('../support/members');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

test('a direct chat starts from a member search and reaches the other list', async ({
  page,
  otherPage,
  ana,
  bia,
}) => {
  await openChatList(otherPage, bia);
  await openApp(page, ana, '/community');

  await getButton(page, 'New chat').click();
  await page.getByRole('searchbox', { name: 'Name, craft or city' }).fill(bia.username);
  await getButton(page, new RegExp(bia.username)).click();
  await sendText(page, 'Hello Bia');

  await expect(getButton(otherPage, /^Ana Lima Hello Bia.* 1 unread/)).toBeVisible();
});

test('the first post requires accepting the rules', async ({ page, room }) => {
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

test('swiping a message starts a reply with its preview', async ({ page, ana, bia, room }) => {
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

test('a long press opens the actions', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, 'Finished the quilt');
  await openApp(page, ana, room.path);

  await getText(page, 'Finished the quilt').hover();
  await page.mouse.down();

  await expect(getButton(page, 'Copy text')).toBeVisible();
});

test('a reaction reaches the other member', async ({ page, otherPage, ana, bia, room }) => {
  await postMessages(bia, room, 'Finished the quilt');
  await openApp(otherPage, bia, room.path);
  await openApp(page, ana, room.path);

  await chooseMessageAction(page, 'Finished the quilt', 'Celebrate');

  await expect(getButton(otherPage, 'Celebrate, 1')).toBeVisible();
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

test('an edit shows a newer text from another device before replacing it', async ({
  page,
  ana,
  room,
}) => {
  const [{ id }] = await postMessages(ana, room, '22 a metre');
  await openApp(page, ana, room.path);
  await chooseMessageAction(page, '22 a metre', 'Edit');
  await expect(getField(page, 'Message')).toHaveValue('22 a metre');
  await getField(page, 'Message').fill('22 a yard');
  await ana.api.patch(`/messages/${id}`, { text: '24 a metre' });

  await getButton(page, 'Save changes').click();

  await expect(getText(page, /^Also edited on another device/)).toBeVisible();
  expect((await ana.api.get(`/messages/${id}`)).text).toBe('24 a metre');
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

  await expect
    .poll(() => getSystemCalls(page))
    .toContainEqual({
      name: 'openUrl',
      argument: 'https://mill.example/linen',
    });
});
