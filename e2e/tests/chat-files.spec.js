const { readFileSync } = require('node:fs');

const { downloadFile, getButton, getText, openTab, pickFile } = require('../support/actions');
const {
  chatFixtures,
  chooseMessageAction,
  getMessage,
  PDF_FILE,
  PHOTO_PATH,
  sendText,
} = require('../support/chat');
const { openApp } = require('../support/members');
const { failRequests, stallRequests } = require('../support/requests');
const { getModalButton } = require('../support/sales');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

async function attachFile(page, file, source = /^Choose a file/) {
  await getButton(page, 'Attach').click();
  await pickFile(page, getButton(page, source), file);
}

test.beforeEach(({ page, ana, room }) => openApp(page, ana, room.path));

test('a photo is sent with its caption and opens in full screen', async ({ page }) => {
  await attachFile(page, PHOTO_PATH, 'Choose from library');
  await expect(getText(page, 'linen-apron.png')).toBeVisible();

  await sendText(page, 'New apron');
  await expect(getButton(getMessage(page, 'New apron'), /^Sent/)).toBeVisible();
  await getButton(page, 'Open photo').click();

  await expect(getModalButton(page, 'Share')).toBeVisible();
});

test('another member finds a file in Files, downloads it and goes to its message', async ({
  page,
  bia,
}) => {
  await attachFile(page, PDF_FILE);
  await sendText(page, 'The heart pattern');
  await expect(getButton(page, /^Sent/)).toBeVisible();
  await openApp(page, bia, '/community?tab=files');
  await page.getByRole('searchbox').fill('coracao');

  const download = await downloadFile(page, getButton(page, /^molde-coração/));
  await getButton(page, 'Show molde-coração.pdf in its chat').click();

  expect(readFileSync(await download.path())).toEqual(PDF_FILE.buffer);
  await expect(getMessage(page, 'The heart pattern')).toBeVisible();
});

for (const [name, size, expectedMessage] of [
  ['huge.zip', 25 * 1024 * 1024 + 1, 'That file is larger than the 25 MB limit.'],
  ['setup.exe', 10, 'Programs can’t be shared here.'],
]) {
  test(`${name} is refused before any upload`, async ({ page }) => {
    await attachFile(page, {
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.alloc(size),
    });

    await expect(getText(page, expectedMessage)).toBeVisible();
    await expect(getButton(page, 'Send')).toHaveCount(0);
  });
}

test('a failed upload can be retried', async ({ page }) => {
  await failRequests(page, '/uploads');
  await attachFile(page, PDF_FILE);
  await getButton(page, 'Send').click();
  await expect(getButton(page, /Not sent · Retry/)).toBeVisible();
  await page.unrouteAll();

  await getButton(page, /Not sent · Retry/).click();

  await expect(getButton(getMessage(page, PDF_FILE.name), /^Sent/)).toBeVisible();
});

test('an upload can be cancelled', async ({ page }) => {
  await stallRequests(page, '/uploads');
  await attachFile(page, PDF_FILE);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(getText(page, 'No messages yet')).toBeVisible();
});

test('a chosen file is still attached after an edit', async ({ page }) => {
  await sendText(page, 'Pattern follows');
  await expect(getButton(page, /^Sent/)).toBeVisible();
  await attachFile(page, PDF_FILE);

  await chooseMessageAction(page, 'Pattern follows', 'Edit');
  await getButton(page, 'Cancel edit').click();

  await expect(getText(page, PDF_FILE.name)).toBeVisible();
});

test('a chosen file stays with the draft after leaving the chat', async ({ page }) => {
  await attachFile(page, PDF_FILE);

  await getButton(page, 'Back').click();
  await openTab(page, 'Community');
  await getButton(page, /^Quilters Draft: molde/).click();
  await getButton(page, 'Send').click();

  await expect(getButton(getMessage(page, PDF_FILE.name), /^Sent/)).toBeVisible();
});
