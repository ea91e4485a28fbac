const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const {
  createDraft,
  createOrder,
  createSentQuote,
  getDate,
  uploadLogo,
} = require('../support/sales');
const { capture, test } = require('../support/screenshots');

test('conflicting edit', async ({ page }) => {
  const member = await createMember();
  const path = `/products/${(await createProduct(member, await createSupply(member))).id}`;
  await openApp(page, member, path);
  await getField(page, 'Quantity of Linen').fill('2');
  await member.api.patch(path, { hourlyRate: '25' });
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'corrections/product-conflict');
});

test('saving a product that was deleted elsewhere', async ({ page }) => {
  const member = await createMember();
  const path = `/products/${(await createProduct(member, await createSupply(member))).id}`;
  await openApp(page, member, path);
  await getField(page, 'Quantity of Linen').fill('2');
  await member.api.delete(path);
  await getButton(page, 'Save').click();
  await getText(page, /It may have been deleted/).waitFor();
  await capture(page, 'corrections/product-deleted');
});

test('replaced quote and outdated draft', async ({ page }) => {
  const member = await createMember();
  const quote = await createSentQuote(member);
  await member.api.post(`/quotes/${quote.id}/revise`);
  await openApp(page, member, `/quotes/${quote.id}`);
  await getText(page, 'Replaced by #0002').waitFor();
  await capture(page, 'corrections/replaced-quote');
  await page.goto('/quotes');
  await page.getByRole('tab', { name: /^Expired/ }).click();
  await getText(page, 'Replaced by #0002').waitFor();
  await capture(page, 'corrections/replaced-quote-row');
  const draft = await createDraft(member, { validUntil: getDate(-3), discountPct: '10' });
  await page.goto(`/quotes/${draft.id}`);
  await getButton(page, 'Share PDF').click();
  await getText(page, /date has passed/).waitFor();
  await capture(page, 'corrections/outdated-draft');
});

test('undoing a status', async ({ page }) => {
  const member = await createMember();
  const path = `/orders/${(await createOrder(member)).id}`;
  await member.api.patch(path, { status: 'in_production' });
  await openApp(page, member, path);
  await getButton(page, 'More').click();
  await capture(page, 'corrections/order-menu');
});

test('wide logo', async ({ page }) => {
  const member = await createMember();
  await page.setContent(
    '<body style="margin:0;background:#2f5d50;color:#fff;font:56px/130px serif;text-align:center">Ateliê Trama',
  );
  await uploadLogo(page, member, { width: 390, height: 130 });
  await page.goto((await createSentQuote(member, { discountPct: '10' })).clientUrl);
  await capture(page, 'corrections/wide-logo');
});
