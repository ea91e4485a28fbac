const { getButton, getSystemCalls, getText, openTab } = require('../support/actions');
const {
  chatFixtures,
  getMessage,
  postMessages,
  startRecording,
  uploadDemoFile,
} = require('../support/chat');
const { openApp } = require('../support/members');
const { failRequests } = require('../support/requests');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

async function postVoiceMessage(member, room, text) {
  const upload = await uploadDemoFile(member, 'voice-message.m4a');
  const [message] = await postMessages(member, room, { text, ...upload });
  return message;
}

test.beforeEach(({ page, ana, room }) => openApp(page, ana, room.path));

test('a recording is heard first, sent, and played by another member', async ({
  page,
  otherPage,
  bia,
  room,
}) => {
  await openApp(otherPage, bia, room.path);
  await startRecording(page);
  await getButton(page, 'Stop and listen').click();
  await getButton(page, 'Play voice message').click();
  await expect(getText(page, /^0:01 of 0:0\d$/)).toBeVisible();

  await getButton(page, 'Send').click();
  await getButton(otherPage, 'Play voice message').click();

  await expect(getText(otherPage, /^0:01 of 0:0\d$/)).toBeVisible();
  await expect(getButton(otherPage, 'Play voice message')).toBeVisible();
});

test('a cancelled recording leaves nothing', async ({ page }) => {
  await startRecording(page, 1);

  await getButton(page, 'Cancel recording').click();

  await expect(getButton(page, 'Record a voice message')).toBeVisible();
  await expect(getText(page, 'No messages yet')).toBeVisible();
});

test('a recording stops at five minutes and is kept', async ({ page }) => {
  await startRecording(page, 1);

  await page.clock.setSystemTime(Date.now() + 299_000);

  await expect(getText(page, 'A voice message can last 5 minutes.')).toBeVisible();
  await expect(getButton(page, 'Play voice message')).toBeVisible();
});

test('playing a message ends a recording, and keeps it', async ({ page, bia, room }) => {
  await postVoiceMessage(bia, room);
  await startRecording(page, 1);

  await getButton(page, 'Play voice message').click();

  await expect(getButton(page, 'Discard recording')).toBeVisible();
});

test('leaving during a recording asks first', async ({ page }) => {
  await getButton(page, 'Back').click();
  await openTab(page, 'Community');
  await getButton(page, /^Quilters/).click();
  await startRecording(page, 1);

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('timer')).toBeVisible();
});

test('a recording whose upload failed is sent once by Retry', async ({ page }) => {
  await failRequests(page, '/uploads');
  await startRecording(page, 1);
  await getButton(page, 'Send').dblclick();
  await expect(getButton(page, /Not sent · Retry/)).toBeVisible();
  await page.unrouteAll();

  await getButton(page, /Not sent · Retry/).click();

  await expect(getButton(page, /^Sent/)).toBeVisible();
  await expect(page.getByTestId('message')).toHaveCount(1);
});

test('a double tap on Send starts no recording', async ({ page }) => {
  await page.getByRole('textbox').fill('Hello');

  await getButton(page, 'Send').dblclick();

  await expect(getButton(page, /^Sent/)).toBeVisible();
  await expect(getButton(page, 'Record a voice message')).toBeVisible();
});

test('a denied microphone leads to the settings', async ({ page, context }) => {
  // This denies every other permission.
  await context.grantPermissions([]);

  await getButton(page, 'Record a voice message').click();
  await getButton(page, 'Open phone settings').click();

  await expect.poll(() => getSystemCalls(page)).toEqual([{ name: 'openSettings' }]);
});

test('a voice message seeks and speeds up, and the next one stops it', async ({
  page,
  bia,
  room,
}) => {
  await postVoiceMessage(bia, room, 'First');
  await postVoiceMessage(bia, room, 'Second');
  const [first, second] = ['First', 'Second'].map((text) => getMessage(page, text));

  await getButton(first, 'Speed, 1×').click();
  await first.getByRole('slider').click();
  await expect(getText(first, /^0:1[0-4] of 0:20$/)).toBeVisible();
  await getButton(second, 'Play voice message').click();

  await expect(getButton(second, 'Pause voice message')).toBeVisible();
  await expect(getButton(second, 'Speed, 1.5×')).toBeVisible();
  await expect(getButton(first, 'Play voice message')).toBeVisible();
});

test('a voice message that cannot be fetched says so', async ({ page, bia, room }) => {
  const { attachment } = await postVoiceMessage(bia, room);
  await failRequests(page, attachment.url);

  await getButton(page, 'Play voice message').click();

  await expect(getText(page, /^We couldn’t play that/)).toBeVisible();
});

test('a voice message is found and played in Files', async ({ page, ana, bia, room }) => {
  await postVoiceMessage(bia, room);
  await openApp(page, ana, '/community?tab=files');

  await getButton(page, /^Voice message Bia/).click();
  await getButton(page, 'Play voice message').click();

  await expect(getText(page, '0:01 of 0:20')).toBeVisible();
});
