const { readFile } = require('node:fs/promises');

const { getButton, getText } = require('../support/actions');
const { followLink } = require('../support/backOffice');
const { createMember, openApp, startSession, uploadFile } = require('../support/members');
const { captureBothSizes } = require('../support/pageScreenshots');
const { capture, expect, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');
const { publishShowcase } = require('../support/showcase');

const LONG_NAME = 'Hand-embroidered cathedral veil in silk tulle with a Chantilly lace border, 4 m';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

async function readImage(stem) {
  return new File([await readFile(`dev/demo/images/${stem}.png`)], `${stem}.png`);
}

test('product pages', async ({ page }) => {
  const marina = await startSession('marina');
  const { url } = await marina.api.get('/showcase');
  // Phones have the Web Share API, and Chromium on Linux does not.
  await page.addInitScript('navigator.share = async () => {}');
  await page.goto(url);
  await followLink(page, 'Cathedral veil');
  await captureBothSizes(page, 'showcase/product');

  await page.goto(`${url}/products/${UNKNOWN_ID}`);
  await capture(page, 'showcase/product-gone');

  await page.goto((await marina.api.post('/auth/web-session', { path: '/showcase/edit' })).url);
  await page.getByText('Remove the cover').scrollIntoViewIfNeeded();
  await capture(page, 'showcase/editor-cover');
  await followLink(page, 'Preview the saved page');
  await followLink(page, 'Wedding dress');
  await capture(page, 'showcase/product-preview');
});

test('products with six photos and with none', async ({ page, playwright }) => {
  const member = await createMember();
  const image = await readImage('atelier-cover');
  const photoIds = await Promise.all(Array.from({ length: 6 }, () => uploadFile(member, image)));
  const description = 'Made to your measurements.\n\nIvory or white.';
  const products = [
    await member.api.post('/products', {
      name: LONG_NAME,
      customPrice: '9999999.99',
      description,
      photoIds,
    }),
    await member.api.post('/products', { name: 'Alterations' }),
  ];
  const ids = products.map(({ id }) => id);
  const url = await publishShowcase(playwright, member, {
    product_ids: ids,
    priced_product_ids: ids,
  });

  await page.goto(`${url}/products/${ids[0]}`);
  await captureBothSizes(page, 'showcase/product-long');
  await page.goto(`${url}/products/${ids[1]}`);
  await captureBothSizes(page, 'showcase/product-without-photo');
  await openApp(page, member, `/products/${ids[0]}`);
  await getButton(page, 'Photos').click();
  await expect(getText(page, /^Up to 6/)).toBeInViewport();
  await capture(page, 'products/photos');
});

/** In a new page, because `setContent` keeps an open page's content security policy. */
async function captureQrCard(context, { token }, name) {
  const page = await context.newPage();
  const headers = { Authorization: `Bearer ${token}` };
  const response = await page.request.get(`${API_URL}/showcase/qr-card`, { headers });
  await page.setViewportSize({ width: 688, height: 900 });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(await response.text());
  await capture(page, name);
}

test('QR card', async ({ context }) => {
  await captureQrCard(context, await startSession('marina'), 'showcase/qr-card');
});

test('a showcase in Portuguese', async ({ page, playwright }) => {
  const member = await createMember({ locale: 'pt-BR' });
  await member.api.patch('/me', { language: 'pt-BR', currency: 'BRL' });
  const ids = [];
  for (const [name, stem, customPrice] of [
    ['Véu catedral', 'bridal-veil', '1250'],
    ['Vestido de noiva', 'bridal-dress', '0'],
  ]) {
    const photoIds = [await uploadFile(member, await readImage(stem))];
    const description = 'Tule de seda com barra enrolada à mão.';
    ids.push((await member.api.post('/products', { name, description, customPrice, photoIds })).id);
  }
  const url = await publishShowcase(playwright, member, {
    headline: 'Véus e vestidos',
    city: 'Curitiba',
    lead_time: '3 semanas',
    contact: 'WhatsApp +55 41 91234-5678',
    cover: await readImage('atelier-cover'),
    product_ids: ids,
    priced_product_ids: ids,
  });

  await page.goto(url);
  await capture(page, 'showcase/page-portuguese');
  await followLink(page, 'Vestido de noiva');
  await capture(page, 'showcase/product-portuguese');
  for (const [name, path] of [
    ['request', `request?product=${ids[0]}`],
    ['contact', 'contact'],
    ['product-gone', `products/${UNKNOWN_ID}`],
  ]) {
    await page.goto(`${url}/${path}`);
    await capture(page, `showcase/${name}-portuguese`);
  }
  await page.goto((await member.api.post('/auth/web-session', { path: '/showcase/edit' })).url);
  await capture(page, 'showcase/editor-cover-portuguese');
  await page.locator('.product-choice').last().scrollIntoViewIfNeeded();
  await capture(page, 'showcase/editor-portuguese');
  await captureQrCard(page.context(), member, 'showcase/qr-card-portuguese');
});
