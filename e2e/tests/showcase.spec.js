const { readFile } = require('node:fs/promises');

const { downloadFile, getButton, getField, getText, pickFile } = require('../support/actions');
const { followLink, saveForm } = require('../support/backOffice');
const { createMember, openApp, startSession, uploadFile } = require('../support/members');
const {
  createPhotograph,
  publishShowcase,
  sendQuoteRequest,
  visitPage,
} = require('../support/showcase');
const { expect, test } = require('../support/test');

const MAX_FIRST_SCREEN_BYTES = 500_000;

async function createProducts(member, names) {
  const productIds = [];
  for (const name of names) productIds.push((await member.api.post('/products', { name })).id);
  return productIds;
}

async function openEditor(page, member) {
  await page.goto((await member.api.post('/auth/web-session', { path: '/showcase/edit' })).url);
}

async function addPhoto(page, stem, number) {
  await getButton(page, 'Add a photo').click();
  await pickFile(page, getButton(page, 'Choose from library'), `dev/demo/images/${stem}.png`);
  await expect(getButton(page, `Photo ${number}`)).toBeVisible();
}

test('photos and a description from the app are on the product’s page', async ({
  page,
  playwright,
}) => {
  const member = await createMember();
  const [id] = await createProducts(member, ['Veil']);
  const url = await publishShowcase(playwright, member, { product_ids: id });
  await openApp(page, member, `/products/${id}`);
  await getField(page, 'Description').fill('Silk tulle, three metres.');
  await addPhoto(page, 'bridal-dress', 1);
  await addPhoto(page, 'bridal-veil', 2);
  await getButton(page, 'Make photo 2 the cover').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Product saved')).toBeVisible();

  await page.goto(url);
  await followLink(page, 'Veil');

  await expect(getText(page, 'Silk tulle, three metres.')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Veil, photo/ })).toHaveCount(2);
  const coverId = (await page.getByAltText('Veil, photo 1').getAttribute('src')).match(
    /images\/([\w-]+)/,
  )[1];
  expect((await member.api.get(`/uploads/${coverId}/details`)).name).toMatch(/^bridal-veil/);
});

test('a thumbnail shows its photo', async ({ page }) => {
  await page.goto((await (await startSession('marina')).api.get('/showcase')).url);
  await followLink(page, 'Cathedral veil');

  await getButton(page, 'Show photo 3').click();

  await expect(page.getByAltText('Cathedral veil, photo 3')).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Show photo 3')).toHaveAttribute('aria-current', 'true');
});

test('a question about a product keeps its name after it is deleted', async ({
  page,
  playwright,
}) => {
  const member = await createMember();
  const [id] = await createProducts(member, ['Veil']);
  await page.goto(
    `${await publishShowcase(playwright, member, { product_ids: id })}/products/${id}`,
  );
  await followLink(page, 'Ask about this');

  await member.api.delete(`/products/${id}`);
  await sendQuoteRequest(page);

  expect((await member.api.get('/showcase/requests')).items[0].productName).toBe('Veil');
});

test('asking on WhatsApp counts as a contact click', async ({ page, playwright }) => {
  const member = await createMember();
  const [id] = await createProducts(member, ['Veil']);
  const fields = { product_ids: id, contact: 'WhatsApp +55 11 91234-5678' };
  await page.route('https://wa.me/**', (route) => route.fulfill({ body: 'WhatsApp' }));
  await visitPage(page, `${await publishShowcase(playwright, member, fields)}/products/${id}`);

  await followLink(page, 'Ask on WhatsApp');

  await expect(page).toHaveURL(/wa\.me\/5511912345678\?text=.*Veil/);
  await expect
    .poll(async () => (await member.api.get('/showcase/stats?days=7')).totals.contactClicks)
    .toBe(1);
});

test('a newly chosen product moves past the unchosen ones in one tap', async ({
  page,
  playwright,
}) => {
  const member = await createMember();
  const [apronId] = await createProducts(member, ['Apron', 'Pouch', 'Veil']);
  const url = await publishShowcase(playwright, member, { product_ids: apronId });
  await openEditor(page, member);

  await page.getByRole('checkbox', { name: /^Veil/ }).check();
  await getButton(page, 'Move Veil up').click();
  await saveForm(page);

  await page.goto(url);
  await expect(page.getByRole('listitem')).toHaveText([/Veil/, /Apron/]);
});

test('the cover, city and lead time are on the page', async ({ page, playwright }) => {
  const member = await createMember();
  const url = await publishShowcase(playwright, member);
  await openEditor(page, member);

  await getField(page, 'City').fill('Recife');
  await getField(page, 'Lead time').fill('10 days');
  await page.getByLabel('Cover').setInputFiles('dev/demo/images/atelier-cover.png');
  await saveForm(page);

  await page.goto(url);
  await expect(getText(page, 'Recife · Made to order in 10 days')).toBeVisible();
  await expect(page.locator('.showcase-cover')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the QR card has the showcase’s address', async ({ page, playwright }) => {
  const member = await createMember();
  const url = await publishShowcase(playwright, member);
  await openApp(page, member, '/network');

  const download = await downloadFile(page, getButton(page, /^QR card/));

  expect(await readFile(await download.path(), 'utf8')).toContain(new URL(url).pathname);
});

test.describe('on a large phone with 3 pixels a point', () => {
  test.use({ viewport: { width: 430, height: 932 }, deviceScaleFactor: 3 });

  test('a showcase of 12 photographs loads under 500 KB', async ({ page, playwright }) => {
    const member = await createMember();
    const photograph = await createPhotograph(page, 1500, 2000);
    const productIds = [];
    for (let index = 0; index < 12; index += 1) {
      const product = { name: `Piece ${index}`, photoId: await uploadFile(member, photograph) };
      productIds.push((await member.api.post('/products', product)).id);
    }
    await member.api.patch('/me/atelier', { logoId: await uploadFile(member, photograph) });
    const fields = { product_ids: productIds, cover: photograph };

    await page.goto(await publishShowcase(playwright, member, fields));
    await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await page.waitForFunction(() => [...document.images].every((image) => image.naturalWidth));

    const byteCount = await page.evaluate(() =>
      performance.getEntries().reduce((total, entry) => total + (entry.transferSize ?? 0), 0),
    );
    expect(byteCount).toBeLessThan(MAX_FIRST_SCREEN_BYTES);
  });
});
