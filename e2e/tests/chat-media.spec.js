const { readFileSync } = require('node:fs');

const { getButton, getText, pickFile } = require('../support/actions');
const { signInToBackOffice } = require('../support/backOffice');
const {
  attachDemoPhotos,
  chatFixtures,
  getMessage,
  PHOTO_PATH,
  postMessages,
  sendText,
  uploadDemoFile,
} = require('../support/chat');
const { openApp } = require('../support/members');
const { failRequests } = require('../support/requests');
const { getModalButton } = require('../support/sales');
const { API_URL } = require('../support/servers');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

test('several photos arrive as one grid, whose viewer swipes', async ({
  page,
  otherPage,
  ana,
  bia,
  room,
}) => {
  await openApp(page, ana, room.path);
  await openApp(otherPage, bia, room.path);
  await attachDemoPhotos(page, 'bridal-veil', 'bridal-dress', 'zip-pouch');
  await attachDemoPhotos(page, 'market-tote');
  await getButton(page, 'Remove photo 3').click();
  await sendText(page, 'Which one?');

  await getButton(getMessage(otherPage, 'Which one?'), 'Open photo 2 of 3').click();
  await expect(getText(otherPage, '2 of 3')).toBeVisible();
  // Hovering waits until the viewer takes touches.
  await getModalButton(otherPage, 'Share').hover();
  await otherPage.mouse.move(340, 420);
  await otherPage.mouse.down();
  await otherPage.mouse.move(40, 420, { steps: 8 });
  await otherPage.mouse.up();

  await expect(getText(otherPage, '3 of 3')).toBeVisible();
  await expect(otherPage.getByRole('img', { name: 'market-tote.png' })).toBeInViewport();
});

test('one Retry sends all ten photos in order', async ({ page, ana, room }) => {
  await openApp(page, ana, room.path);
  await failRequests(page, '/uploads');
  await attachDemoPhotos(page, 'zip-pouch', ...Array(9).fill('price-tags'));
  await expect(getButton(page, 'Attach')).toBeDisabled();
  await getButton(page, 'Send').click();
  await expect(getButton(page, /Not sent · Retry/)).toBeVisible();
  await page.unrouteAll();

  await getButton(page, /Not sent · Retry/).click();

  await expect(getButton(page, /^Sent/)).toBeVisible({ timeout: 30_000 });
  const { items } = await ana.api.get(`/channels/${room.id}/messages`);
  expect([items.length, items.at(-1).attachment.name]).toEqual([10, 'zip-pouch.png']);
});

test('a video from the library reaches the chat', async ({ page, ana, bia, room }) => {
  await openApp(page, ana, room.path);
  await getButton(page, 'Attach').click();
  await pickFile(page, getButton(page, 'Choose a video'), 'dev/demo/courses/hourly-rate.mp4');

  await getButton(page, 'Send').click();

  const listMessages = () => bia.api.get(`/channels/${room.id}/messages`);
  await expect.poll(listMessages).toMatchObject({ items: [{ attachment: { mime: 'video/mp4' } }] });
});

test('a received video shows its first frame', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, await uploadDemoFile(bia, 'courses/hourly-rate.mp4'));

  await openApp(page, ana, room.path);

  await expect(getButton(page, /^Play video/).locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('a received video plays in the app', async ({ page, ana, bia, room }) => {
  await postMessages(bia, room, await uploadDemoFile(bia, 'courses/hourly-rate.mp4'));
  await openApp(page, ana, room.path);

  await getButton(page, /^Play video/).click();

  const video = page.locator('video');
  await expect.poll(() => video.evaluate(({ currentTime }) => currentTime)).toBeGreaterThan(0);
});

test('a shared catalog item is a card, until the item is deleted', async ({
  page,
  otherPage,
  ana,
  bia,
  room,
}) => {
  await signInToBackOffice(page);
  const adminRequest = { headers: { 'Sec-Fetch-Site': 'same-origin' } };
  const id = crypto.randomUUID();
  const image = { name: 'kit.png', mimeType: 'image/png', buffer: readFileSync(PHOTO_PATH) };
  const fields = { submission_id: id, title: 'Quilt kit', description: 'A kit', category: 'Kits' };
  await page.request.post(`${API_URL}/admin/catalog/new`, {
    ...adminRequest,
    multipart: { ...fields, images: image },
  });
  await openApp(page, ana, `/catalog/${id}`);
  await openApp(otherPage, bia, room.path);

  await getButton(page, 'Share in a chat').click();
  await getButton(page, 'Quilters').click();
  await sendText(page, 'I used this');
  await getButton(getMessage(otherPage, 'I used this'), 'Quilt kit From the catalog').click();
  await expect(getText(otherPage, 'A kit')).toBeVisible();

  await page.request.post(`${API_URL}/admin/catalog/${id}/delete`, adminRequest);
  await otherPage.goto(room.path);

  await expect(getButton(otherPage, 'Quilt kit No longer available')).toBeVisible();
});
