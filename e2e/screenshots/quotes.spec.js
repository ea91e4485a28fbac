const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { buildLine, createDraft, createSentQuote, getModalButton } = require('../support/sales');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

async function findDemoQuote(member, query) {
  const [{ id }] = (await member.api.get(`/quotes?${query}`)).items;
  return member.api.get(`/quotes/${id}`);
}

async function openDemoQuote(page, query) {
  const marina = await startSession('marina');
  await openApp(page, marina, `/quotes/${(await findDemoQuote(marina, query)).id}`);
  await expect(getButton(page, 'More')).toBeVisible();
}

async function captureSheet(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('quote list', async ({ page, context }) => {
  await openApp(page, await startSession('marina'), '/quotes');
  await expect(getText(page, 'Estúdio Sol')).toBeVisible();
  await capture(page, 'quotes/list-draft');
  await page.getByRole('tab', { name: /^Sent/ }).click();
  await expect(getText(page, 'Beatriz Lima')).toBeVisible();
  await capture(page, 'quotes/list-sent');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('apron');
  await expect(getText(page, 'Hotel Miradouro')).toBeVisible();
  await capture(page, 'quotes/list-search');

  await openApp(page, await createMember(), '/quotes');
  await stallRequests(page, '/quotes');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'quotes/list-loading');
  await failRequests(page, '/quotes');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'quotes/list-error');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'No drafts yet')).toBeVisible();
  await context.setOffline(true);
  await capture(page, 'quotes/list-empty-offline');
});

test('quote editor', async ({ page }) => {
  await openDemoQuote(page, 'q=estudio');
  await capture(page, 'quotes/editor');
  await captureSheet(page, '+ Add item', 'quotes/editor-picker');
  await captureSheet(page, /^Linen apron/, 'quotes/editor-line');
  await captureSheet(page, 'More', 'quotes/editor-menu');
  await getButton(page, /^\+ .*Photos$/).scrollIntoViewIfNeeded();
  await capture(page, 'quotes/editor-end');
  await getField(page, 'Discount').fill('200');
  await getButton(page, 'Save draft').click();
  await capture(page, 'quotes/editor-refused');

  await page.goto('/quotes/new');
  await expect(getButton(page, 'Save draft')).toBeVisible();
  await capture(page, 'quotes/editor-new');
  await captureSheet(page, /^Add a client/, 'quotes/editor-client');
  await getButton(page, '+ Shipping · Tax · Wholesale').click();
  await getText(page, 'Wholesale').scrollIntoViewIfNeeded();
  await capture(page, 'quotes/editor-all-prices');
});

test('quote details', async ({ page }) => {
  await openDemoQuote(page, 'q=beatriz');
  await capture(page, 'quotes/sent');
  await captureSheet(page, 'Client link', 'quotes/sent-link');
  await captureSheet(page, 'Extend', 'quotes/sent-extend');
  await captureSheet(page, 'Accept', 'quotes/sent-accept');
  for (const status of ['accepted', 'rejected', 'expired']) {
    await openDemoQuote(page, `status=${status}`);
    await capture(page, `quotes/${status}`);
  }
});

test('adding a product, and the atelier’s details', async ({ page }) => {
  const marina = await startSession('marina');
  const [product] = (await marina.api.get('/products?q=apron')).items;
  await openApp(page, marina, `/quotes/add-product?productId=${product.id}`);
  await expect(getText(page, 'Estúdio Sol')).toBeVisible();
  await capture(page, 'quotes/add-product');
  await page.goto('/settings/atelier');
  await expect(getField(page, 'Atelier name')).toBeVisible();
  await capture(page, 'quotes/atelier');
});

test('long names and amounts', async ({ page }) => {
  const member = await createMember();
  const fields = {
    clientName: 'Associação Cultural e Recreativa das Bordadeiras de São Miguel do Alto Minho Sul',
    items: [buildLine('9999999.99', { description: 'Hand-embroidered silk banner '.repeat(5) })],
    discount: '1234567.89',
    depositPct: '33.33',
    deliveryDate: '2099-03-10',
  };
  const [draft, sent] = [await createDraft(member, fields), await createSentQuote(member, fields)];
  const paths = { list: '/quotes', editor: `/quotes/${draft.id}`, sent: `/quotes/${sent.id}` };
  for (const [name, path] of Object.entries({ ...paths, client: sent.clientUrl })) {
    await openApp(page, member, path);
    await expect(getText(page, /Hand-embroidered/)).toBeVisible();
    await capture(page, `quotes/long-${name}`);
  }
});

test('the client’s pages and the document', async ({ page }) => {
  const marina = await startSession('marina');
  for (const status of ['accepted', 'rejected', 'expired', 'sent']) {
    await page.goto((await findDemoQuote(marina, `status=${status}`)).clientUrl);
    await capture(page, `client-quote/${status}`);
  }
  await getButton(page, 'Accept quote').click();
  await expect(getModalButton(page, 'Yes, accept')).toBeVisible();
  await capture(page, 'client-quote/confirmation');
  await page.goto(`${API_URL}/q/revoked`);
  await capture(page, 'client-quote/revoked');

  const { id } = await findDemoQuote(marina, 'q=estudio');
  await page.setExtraHTTPHeaders({ Authorization: `Bearer ${marina.token}` });
  await page.goto(`${API_URL}/quotes/${id}/document`);
  await page.pdf({ path: 'screenshots/quote-document.pdf', format: 'A4' });
});
