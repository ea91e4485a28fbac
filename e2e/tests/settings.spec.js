const {
  downloadFile,
  getButton,
  getField,
  getText,
  pickFile,
  submitSignIn,
} = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { getModalButton } = require('../support/sales');
const { expect, test } = require('../support/test');

async function openSettings(page) {
  const member = await createMember();
  await openApp(page, member);
  await getButton(page, /^Settings/).click();
  return member;
}

test('the profile saves a name and a photo', async ({ page }) => {
  const member = await openSettings(page);
  await getButton(page, /Marina Costa/).click();
  await getButton(page, 'Change profile photo').click();
  const uploaded = page.waitForResponse((response) => response.url().endsWith('/thumbnail'));
  await pickFile(page, getButton(page, 'Choose from library'), 'dev/demo/images/yarn-balls.png');
  await uploaded;
  await getField(page, 'Name').fill('Marina Lopes');

  await getButton(page, 'Save').click();

  await expect(getButton(page, /Marina Lopes/)).toBeVisible();
  expect((await member.api.get('/me')).avatarUrl).toMatch(/^\/uploads\//);
});

test('leaving an edited form asks first', async ({ page }) => {
  await openSettings(page);
  await getButton(page, /Marina Costa/).click();
  await getField(page, 'Name').fill('Marina Lopes');

  await getButton(page, 'Back').click();
  await getModalButton(page, 'Keep editing').click();

  await expect(getField(page, 'Name')).toHaveValue('Marina Lopes');
});

test('the currency is chosen from a searchable list', async ({ page }) => {
  const member = await openSettings(page);
  await getButton(page, 'Currency and time zone').click();
  await getButton(page, /^Currency,/).click();
  await page.getByRole('searchbox').fill('brazil');
  await getButton(page, /BRL/).click();

  await getButton(page, 'Save').click();

  await expect.poll(async () => (await member.api.get('/me')).currency).toBe('BRL');
});

test('a notification switch is stored', async ({ page }) => {
  const member = await openSettings(page);

  await page.getByRole('switch', { name: 'Academy' }).click();

  await expect.poll(async () => (await member.api.get('/me/prefs')).academy).toBe(false);
});

test('the push token is sent after sign-in', async ({ page }) => {
  const member = await openSettings(page);

  await expect
    .poll(async () => (await member.api.get('/me/prefs')).pushToken)
    .toBe('fake-installation');
});

test('the data export is handed to the share sheet', async ({ page }) => {
  await openSettings(page);

  const download = await downloadFile(page, getButton(page, 'Export my data'));

  expect(download.suggestedFilename()).toBe('ourela-export.zip');
});

test('sign-out leaves nothing in the device storage', async ({ page }) => {
  await openSettings(page);

  await getButton(page, 'Sign out').click();
  await getModalButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a deletion request signs out and blocks sign-in', async ({ page }) => {
  const member = await openSettings(page);

  await getButton(page, 'Request data deletion').click();
  await getModalButton(page, 'Delete my data').click();
  await expect(getText(page, /We have your request/)).toBeVisible();
  await submitSignIn(page, member);

  await expect(getText(page, /your data will be erased on/)).toBeVisible();
});

test('saving the name keeps an email that another device changed', async ({ page }) => {
  const member = await openSettings(page);
  await getButton(page, /Marina Costa/).click();
  await getField(page, 'Name').fill('Marina Lopes');
  await member.api.patch('/me', { email: 'new@atelie.example' });

  await getButton(page, 'Save').click();

  await expect(getButton(page, /Marina Lopes/)).toBeVisible();
  expect((await member.api.get('/me')).email).toBe('new@atelie.example');
});
