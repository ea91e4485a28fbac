const { getButton, getField, getText } = require('../support/actions');
const { saveForm, signInToBackOffice } = require('../support/backOffice');
const {
  buildNumberedTexts,
  chatFixtures,
  chooseMessageAction,
  createChatMember,
  getMessage,
  openMessageActions,
  postMessages,
  sendText,
} = require('../support/chat');
const { openApp, updateMember } = require('../support/members');
const { API_URL } = require('../support/servers');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

async function tickChannelOption(page, room, label) {
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/channels/${room.id}`);
  await page.getByLabel(label, { exact: true }).check();
  await saveForm(page);
}

test('typing shows in an empty direct chat, until the message arrives', async ({
  page,
  otherPage,
  ana,
  bia,
}) => {
  const { id } = await ana.api.post('/channels/direct', { memberId: bia.id });
  await openApp(otherPage, bia, `/chat/${id}`);
  await openApp(page, ana, `/chat/${id}`);

  await expect(async () => {
    await getField(page, 'Message').pressSequentially('Hi ');
    await expect(getText(otherPage, 'Ana is typing…')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await sendText(page, 'Hello');

  await expect(getMessage(otherPage, 'Hello')).toBeVisible();
  await expect(getText(otherPage, 'Direct chat')).toBeVisible({ timeout: 1000 });
});

test('a moderator pins, and the bar leads another member to each pin', async ({
  page,
  otherPage,
  moderator,
  ana,
  room,
}) => {
  const [oldest] = await postMessages(
    ana,
    room,
    'Our suppliers',
    ...buildNumberedTexts(70),
    'Fair dates',
  );
  await moderator.api.put(`/messages/${oldest.id}/pin`);
  await openApp(otherPage, ana, room.path);
  await expect(getButton(otherPage, 'Pinned Our suppliers')).toBeVisible();
  await openApp(page, moderator, room.path);
  await getButton(page, 'Jump to latest message').click();

  await chooseMessageAction(page, 'Fair dates', 'Pin');
  await getButton(otherPage, 'Pinned · 1 of 2 Fair dates').click();
  await getButton(otherPage, 'Pinned · 2 of 2 Our suppliers').click();

  await expect(getMessage(otherPage, 'Our suppliers')).toBeInViewport();
  await openMessageActions(otherPage, 'Our suppliers');
  await expect(getButton(otherPage, 'Save')).toBeVisible();
  await expect(getButton(otherPage, 'Unpin')).toHaveCount(0);
});

test('in a direct chat, unpinning and removal both empty the other member’s bar', async ({
  page,
  otherPage,
  ana,
  bia,
}) => {
  const chat = await ana.api.post('/channels/direct', { memberId: bia.id });
  const messages = await postMessages(ana, chat, 'Address', 'Sizes');
  for (const { id } of messages) await bia.api.put(`/messages/${id}/pin`);
  await openApp(page, ana, `/chat/${chat.id}`);
  await openApp(otherPage, bia, `/chat/${chat.id}`);

  await chooseMessageAction(page, 'Sizes', 'Unpin');
  await expect(getButton(otherPage, 'Pinned Address')).toBeVisible();
  await ana.api.delete(`/messages/${messages[0].id}`);

  await expect(getButton(otherPage, /^Pinned/)).toHaveCount(0);
});

test('limiting a channel closes it for another plan at once, and an upgrade opens it', async ({
  page,
  otherPage,
  ana,
  room,
}) => {
  const outsider = await createChatMember('Clara Dias', { modules: ['community'] });
  await postMessages(ana, room, 'Trade prices');
  await openApp(page, outsider, room.path);
  await expect(getMessage(page, 'Trade prices')).toBeVisible();

  await tickChannelOption(otherPage, room, ana.plan.name);
  await expect(getText(page, 'This chat isn’t available')).toBeVisible();
  await expect(getText(page, 'Trade prices')).toHaveCount(0);
  await updateMember(outsider, { modules: ana.plan.modules });

  await expect(getMessage(page, 'Trade prices')).toBeVisible();
});

test('a read-only channel takes only the team’s posts', async ({
  page,
  otherPage,
  ana,
  moderator,
  room,
}) => {
  await openApp(page, ana, room.path);

  await tickChannelOption(otherPage, room, 'Only moderators and administrators can post');
  await openApp(otherPage, moderator, room.path);
  await sendText(otherPage, 'New course on Monday');

  await expect(getMessage(page, 'New course on Monday')).toBeVisible();
  await expect(getText(page, /^Only the team can post here/)).toBeVisible();
  await expect(getField(page, 'Message')).toHaveCount(0);
});
