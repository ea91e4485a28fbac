const { chatFixtures } = require('../support/chat');
const { openApp } = require('../support/members');
const { buildCameraPhoto, sendPhoto } = require('../support/photos');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

test.beforeEach(({ page, ana, room }) => openApp(page, ana, room.path));

test('a 12-megapixel photo is sent under 1 MB', async ({ page }) => {
  const upload = await sendPhoto(page, await buildCameraPhoto(page), 'Choose from library');

  expect(upload.size).toBeLessThan(1_000_000);
});

test('a photo sent as a file keeps its bytes', async ({ page }) => {
  const photo = await buildCameraPhoto(page);

  const upload = await sendPhoto(page, photo, /^Choose a file/);

  expect(upload.size).toBe(photo.buffer.length);
});
