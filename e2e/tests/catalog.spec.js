const {
  downloadFile,
  getButton,
  getField,
  getSystemCalls,
  getText,
  openTab,
} = require('../support/actions');
const { followLink, saveForm, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp } = require('../support/members');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

test.beforeEach(async ({ page }) => {
  await openApp(page, await createMember(), '/community?tab=catalog');
});

test('acceptance check 11: the Catalog search is kept after opening Orders', async ({ page }) => {
  await page.getByRole('searchbox').fill('bride');

  await openTab(page, 'Orders');
  await expect(page.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
  await openTab(page, 'Community');

  await expect(page.getByRole('searchbox', { name: 'Search the catalog' })).toHaveValue('bride');
  await expect(getButton(page, /^Two-tier veil/)).toBeVisible();
});

test('the category is kept after opening Orders', async ({ page }) => {
  await openTab(page, 'Patterns');

  await openTab(page, 'Orders');
  await openTab(page, 'Community');

  await expect(page.getByRole('tab', { name: 'Patterns', selected: true })).toBeVisible();
});

test('a search shows its number of results', async ({ page }) => {
  await page.getByRole('searchbox').fill('veil two-tier');

  await expect(getText(page, '1 result')).toBeVisible();
});

test('a favourite appears under Favourites', async ({ page }) => {
  await getButton(page, /^A-line gown/).click();

  await getButton(page, 'Add to favourites').click();
  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Favourites');

  await expect(getButton(page, /^Two-tier veil/)).toBeHidden();
  await expect(getButton(page, /^A-line gown.*A favourite$/)).toBeVisible();
});

test('a thumbnail shows its image', async ({ page }) => {
  await getButton(page, /^Two-tier veil/).click();

  await page.getByRole('tab', { name: 'Image 3 of 3' }).click();

  await expect(page.getByRole('tab', { name: 'Image 3 of 3', selected: true })).toBeVisible();
  await expect(getButton(page, 'Enlarge the image')).toBeInViewport();
});

test('the link of an item opens in the browser', async ({ page }) => {
  await getButton(page, /^Two-tier veil/).click();

  await page.getByRole('link', { name: /Open the link/ }).click();

  await expect
    .poll(() => getSystemCalls(page))
    .toEqual([{ name: 'openUrl', argument: 'https://makers.example/rolled-hem' }]);
});

test('a member downloads a file that an administrator published', async ({ page, context }) => {
  const office = await context.newPage();
  await signInToBackOffice(office);
  await office.goto(`${API_URL}/admin/catalog/new`);
  await getField(office, 'Title').fill('Log cabin quilt');
  await getField(office, 'Category').fill('Patterns');
  await getField(office, 'Description').fill('Twelve blocks.');
  await office.getByLabel('Add images').setInputFiles('dev/demo/images/fabric-stack.png');
  const pattern = { name: 'quilt.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1') };
  await office.getByLabel('Add files to download').setInputFiles(pattern);
  await saveForm(office, 'Publish');
  await page.getByRole('searchbox').fill('log cabin');
  await getButton(page, /^Log cabin quilt/).click();

  const download = await downloadFile(page, getButton(page, /^quilt\.pdf/));

  expect(download.suggestedFilename()).toBe('quilt.pdf');
});

test('an image that is moved to the top becomes the cover', async ({ page }) => {
  const member = await createMember();
  const [{ id }] = (await member.api.get('/catalog?q=cross-back')).items;
  const { images } = await member.api.get(`/catalog/${id}`);
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/catalog?q=cross-back`);
  await followLink(page, 'Cross-back apron');

  await getButton(page, `Move ${images[1].name} up`).click();
  await saveForm(page);

  expect((await member.api.get(`/catalog/${id}`)).imageUrl).toBe(images[1].url);
});
