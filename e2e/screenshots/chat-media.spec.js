const { getButton, getField, getText } = require('../support/actions');
const {
  attachDemoPhotos,
  chatFixtures,
  createChatMember,
  getMessage,
  openMessageActions,
  postMessages,
  startRecording,
  uploadDemoFile,
} = require('../support/chat');
const { openApp, startSession, updateMember } = require('../support/members');
const { capture, expect, failRequests, test: baseTest } = require('../support/screenshots');

const test = baseTest.extend(chatFixtures);

const PHOTO_STEMS = [
  'bridal-veil',
  'bridal-dress',
  'zip-pouch',
  'market-tote',
  'linen-apron',
  'yarn-balls',
  'price-tags',
];

test('pins, typing, photos, voice and a catalog card', async ({
  page,
  ana,
  bia,
  moderator,
  room,
}) => {
  const [item] = (await ana.api.get('/catalog?q=two-tier')).items;
  const photos = await Promise.all(
    PHOTO_STEMS.slice(0, 2).map((stem) => uploadDemoFile(ana, `images/${stem}.png`)),
  );
  const [list] = await postMessages(moderator, room, 'Our list of tulle and lace suppliers');
  await postMessages(
    ana,
    room,
    { text: 'Which length would you choose?', ...photos[0] },
    photos[1],
  );
  await postMessages(bia, room, await uploadDemoFile(bia, 'voice-message.m4a'));
  const [card] = await postMessages(moderator, room, {
    text: 'This is the pattern I used.',
    catalogItemId: item.id,
  });
  for (const { id } of [list, card]) await moderator.api.put(`/messages/${id}/pin`);
  let sendFrame;
  await page.routeWebSocket(/\/ws\?/, (client) => {
    client.connectToServer();
    sendFrame = (frame) => client.send(JSON.stringify(frame));
  });
  await openApp(page, ana, room.path);
  await getButton(page, /^Pinned · 1/).click();
  await page.getByRole('slider').click();
  await expect(getText(page, /^0:11 of/)).toBeVisible();
  await getButton(page, 'Pause voice message').click();
  const typist = { channelId: room.id, memberId: bia.id, displayName: bia.displayName };
  const timer = setInterval(() => sendFrame({ type: 'typing.update', ...typist }), 500);
  await expect(getText(page, 'Bia is typing…')).toBeVisible();
  await capture(page, 'chat/room-media');
  clearInterval(timer);
  await getButton(page, 'Open photo 2 of 2').click();
  await capture(page, 'chat/album-viewer');

  await page.route(`**/catalog/${item.id}`, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  );
  await openApp(page, moderator, room.path);
  await expect(getButton(page, /No longer available/)).toBeVisible();
  await capture(page, 'chat/item-unavailable');
  await openMessageActions(page, 'This is the pattern');
  await capture(page, 'chat/pin-actions');
});

test('recording', async ({ page, context, ana, bia, room }) => {
  await postMessages(bia, room, await uploadDemoFile(bia, 'courses/hourly-rate.mp4'));
  await openApp(page, ana, room.path);
  await startRecording(page);
  await capture(page, 'chat/recording');
  await getButton(page, 'Stop and listen').click();
  await expect(getButton(page, 'Discard recording')).toBeVisible();
  await capture(page, 'chat/recording-draft');
  await getButton(page, 'Send').click();
  await expect(getButton(page, /^Sent/)).toBeVisible();
  await capture(page, 'chat/video');
  await getButton(page, /^Play video/).click();
  await capture(page, 'chat/video-viewer');
  await getButton(page, 'Close').click();
  await context.grantPermissions([]);
  await getButton(page, 'Record a voice message').click();
  await page.getByRole('dialog').last().waitFor();
  await capture(page, 'chat/microphone-denied');
  await page.goto('/community?tab=files');
  await getButton(page, /^Voice message Ana/).click();
  await capture(page, 'chat/voice-sheet');
});

test('albums and sharing', async ({ page, ana, room }) => {
  const [item] = (await ana.api.get('/catalog?q=two-tier')).items;
  await openApp(page, ana, `/catalog/${item.id}`);
  await getButton(page, 'Share in a chat').click();
  await expect(getButton(page, room.name)).toBeVisible();
  await capture(page, 'chat/share-item');
  await getButton(page, room.name).click();
  await expect(getButton(page, 'Remove catalog item')).toBeVisible();
  await capture(page, 'chat/share-draft');
  await getButton(page, 'Send').click();
  await attachDemoPhotos(page, ...PHOTO_STEMS);
  await getField(page, 'Message').fill('Ready for the fair');
  await capture(page, 'chat/album-draft');
  await failRequests(page, '/uploads');
  await getButton(page, 'Send').click();
  await expect(getButton(getMessage(page, 'Ready for the fair'), /Retry/)).toBeVisible();
  await capture(page, 'chat/album-unsent');
});

test('limited and read-only channels', async ({ page }) => {
  const { plan } = await startSession('admin');
  const member = await createChatMember('Clara Dias', { modules: plan.modules });
  await openApp(page, member, '/community');
  await expect(getButton(page, /^Master circle/)).toBeVisible();
  await capture(page, 'chat/list-limited');
  await getButton(page, /^From the team/).click();
  await expect(getText(page, /^Only the team/)).toBeVisible();
  await capture(page, 'chat/read-only');
  await getButton(page, 'Back').click();
  await getButton(page, /^Master circle/).click();
  await getButton(page, 'More').click();
  await expect(getText(page, /Master plan/)).toBeVisible();
  await capture(page, 'chat/limited-menu');
  await updateMember(member, { modules: ['community'] });
  await expect(getText(page, 'This chat isn’t available')).toBeVisible();
  await capture(page, 'chat/unavailable');
});
