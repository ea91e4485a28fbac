const { getButton, getField, getText, pickFile } = require('../support/actions');
const {
  buildNumberedTexts,
  chatFixtures,
  chooseMessageAction,
  createChatMember,
  getMessage,
  interceptSocket,
  LONG_NAME,
  openMessageActions,
  PDF_FILE,
  PHOTO_PATH,
  postMessages,
  sendText,
} = require('../support/chat');
const { createMember, openApp, startSession } = require('../support/members');
const {
  capture,
  expect,
  failRequests,
  stallRequests,
  test: baseTest,
} = require('../support/screenshots');

const test = baseTest.extend(chatFixtures);

async function closeSheet(page) {
  await getButton(page, 'Close').click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('chat lists', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/community');
  await expect(getButton(page, /^Bridal makers/)).toBeVisible();
  await capture(page, 'chat/list');
  await page.getByRole('searchbox').fill('veil');
  await expect(getButton(page, /nearly done/)).toBeVisible();
  await capture(page, 'chat/list-search');
  await page.getByRole('searchbox').fill('zebra');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await capture(page, 'chat/list-no-results');
  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(getButton(page, /^linen-mills/)).toBeVisible();
  await capture(page, 'chat/files');
  await getButton(page, /^All from scraps/).click();
  await capture(page, 'chat/photo-viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await capture(page, 'chat/menu');
  await getButton(page, 'Saved messages').click();
  await expect(getButton(page, /bring the shoes/)).toBeVisible();
  await capture(page, 'chat/saved');
  await page.goto('/chat/new');
  await expect(getButton(page, /@admin/)).toBeVisible();
  await capture(page, 'chat/new');
});

test('room', async ({ page }) => {
  const link = await interceptSocket(page);
  // With the outgoing frames dropped, the demo data stays unread and gains no message.
  link.dropsOutgoing = true;
  await openApp(page, await startSession('marina'), '/community');
  await getButton(page, /^Bridal makers/).click();
  await expect(getMessage(page, 'which tulle')).toBeVisible();
  await capture(page, 'chat/room');
  await sendText(page, 'Silk tulle, 22 a metre.');
  await capture(page, 'chat/room-pending');
  await expect(getButton(page, /Not sent/)).toBeVisible({ timeout: 15_000 });
  await capture(page, 'chat/room-unsent');
  await openMessageActions(page, 'Silk tulle');
  await capture(page, 'chat/unsent-actions');
  await getButton(page, 'Discard message').click();
  await openMessageActions(page, 'which tulle');
  await capture(page, 'chat/message-actions');
  await getButton(page, 'Reply').click();
  await expect(getText(page, 'Replying to Inês Faria')).toBeVisible();
  await getField(page, 'Message').pressSequentially(
    'It came from the mill that was recommended by @te',
  );
  await expect(getButton(page, /@tereza/)).toBeVisible();
  await capture(page, 'chat/reply-and-mention');
  await getButton(page, 'About Inês Faria').last().click();
  await capture(page, 'chat/member-card');
  await closeSheet(page);
  await getButton(page, 'More').click();
  await capture(page, 'chat/channel-menu');
  await closeSheet(page);
  await getButton(page, 'Search this chat').click();
  await capture(page, 'chat/room-search-empty');
  await page.getByRole('searchbox').fill('fitting');
  await expect(getButton(page, /How many fittings/)).toBeVisible();
  await capture(page, 'chat/room-search');
  await getButton(page, /How many fittings/).click();
  await capture(page, 'chat/room-in-context');
});

test('composing', async ({ page, context, ana, bia }) => {
  const room = await ana.api.post('/channels/direct', { memberId: bia.id });
  await openApp(page, ana, `/chat/${room.id}`);
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await capture(page, 'chat/room-empty');
  await postMessages(bia, room, 'Do you still have the apron pattern?', 'No rush!');
  const [{ id }] = await postMessages(ana, room, 'It is at https://patterns.example/apron');
  await chooseMessageAction(page, 'It is at', 'Edit');
  await capture(page, 'chat/edit');
  await getField(page, 'Message').fill('It is in the catalog');
  await ana.api.patch(`/messages/${id}`, { text: 'I will send it tonight' });
  await getButton(page, 'Save changes').click();
  await expect(getText(page, /^Also edited/)).toBeVisible();
  await capture(page, 'chat/edit-conflict');
  await getButton(page, 'Cancel edit').click();
  await getButton(page, 'Attach').click();
  await capture(page, 'chat/attach');
  await pickFile(page, getButton(page, /^Choose a file/), { ...PDF_FILE, name: 'setup.exe' });
  await capture(page, 'chat/attach-refused');
  await getButton(page, 'Attach').click();
  await pickFile(page, getButton(page, 'Choose from library'), PHOTO_PATH);
  await capture(page, 'chat/attach-preview');
  await stallRequests(page, '/uploads');
  await sendText(page, 'This one');
  await capture(page, 'chat/uploading');
  await context.setOffline(true);
  await capture(page, 'chat/room-offline');
});

test('long content', async ({ page, ana, room }) => {
  const sender = await createChatMember(LONG_NAME);
  const form = new FormData();
  form.append('name', `${'embroidered-bodice-front-panel-'.repeat(3)}final.zip`);
  form.append('file', new Blob(['pattern']), 'part');
  const upload = await sender.api.post('/uploads', form);
  const [first] = await postMessages(sender, room, 'Supercalifragilistic'.repeat(5), {
    attachmentId: upload.id,
  });
  await postMessages(
    sender,
    room,
    { text: 'Yes', replyToId: first.id },
    ...buildNumberedTexts(120),
  );
  await openApp(page, ana, room.path);
  await expect(getButton(page, 'Jump to latest message')).toBeVisible();
  await capture(page, 'chat/room-long-content');
  await getField(page, 'Message').fill('A very long message. '.repeat(200));
  await capture(page, 'chat/too-long');
});

test('long name', async ({ page, context, ana }) => {
  const sender = await createChatMember(LONG_NAME);
  const room = await sender.api.post('/channels/direct', { memberId: ana.id });
  await postMessages(sender, room, ...buildNumberedTexts(100));
  await openApp(page, ana, '/community');
  await getButton(page, /^Maria da/).scrollIntoViewIfNeeded();
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1000);
  await capture(page, 'chat/list-long-name');
  await getButton(page, /^Maria da/).click();
  await getButton(page, /^Maria da.*Direct chat$/).click();
  await capture(page, 'chat/member-card-long-name');
  await closeSheet(page);
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await capture(page, 'chat/list-offline');
});

test('first visit and failures', async ({ page, room }) => {
  const member = await createMember({ displayName: 'Sofia Ramos' });
  await openApp(page, member, room.path);
  await expect(getButton(page, /Read the rules/)).toBeVisible();
  await capture(page, 'chat/rules-required');
  await getButton(page, /Read the rules/).click();
  await capture(page, 'chat/rules');
  await page.goto('/chat/saved');
  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
  await capture(page, 'chat/saved-empty');

  const screens = [
    ['list', '/community', '/channels'],
    ['room', room.path, `/channels/${room.id}/messages`],
  ];
  for (const [name, route, apiPath] of screens) {
    await stallRequests(page, apiPath);
    await page.goto(route);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(page, `chat/${name}-loading`);
    await failRequests(page, apiPath);
    await page.goto(route);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture(page, `chat/${name}-error`);
    await page.unrouteAll();
  }

  await page.route(/\/(channels|messages)(\?|$)/, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.goto('/community');
  await expect(getText(page, 'No chats yet')).toBeVisible();
  await capture(page, 'chat/list-empty');
  await page.getByRole('tab', { name: 'Files' }).click();
  await expect(getText(page, 'No files yet')).toBeVisible();
  await capture(page, 'chat/files-empty');
});

test('refused file and unknown mention', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, `Ask @nobody or @${ana.username}`);
  await openApp(page, ana, room.path);
  await getButton(page, 'Attach').click();
  await pickFile(page, getButton(page, /^Choose a file/), {
    name: 'pattern.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(0),
  });
  await getButton(page, 'Send').click();
  await expect(getButton(page, /Discard/)).toBeVisible();
  await capture(page, 'chat/refused-file');
});
