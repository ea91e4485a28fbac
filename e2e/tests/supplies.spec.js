const { getButton, getField, getText, openTab } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const { listRecords } = require('../support/sales');
const { expect, test } = require('../support/test');

const LIST_PATH = '/pricing?tab=supplies';

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function fillSupply(page, { name, quantity, price }) {
  await getField(page, 'Name').fill(name);
  await getField(page, 'Quantity bought').fill(quantity);
  await getField(page, 'Price paid').fill(price);
}

test('acceptance check 2: linen, 2 m for 30.00, is listed at 15.00 per m', async ({ page }) => {
  await openApp(page, member, LIST_PATH);

  await getButton(page, 'Add a supply').click();
  await fillSupply(page, { name: 'Linen', quantity: '2', price: '30.00' });
  await page.getByRole('radio', { name: 'm', exact: true }).click();
  await getButton(page, 'Save supply').click();

  await expect(getButton(page, /^Linen/)).toContainText(/\$15\.00\s*per m/);
});

test('the preview saves a supply without the secure-context crypto API', async ({ page }) => {
  await page.addInitScript('delete Crypto.prototype.randomUUID');
  await openApp(page, member, LIST_PATH);

  await getButton(page, 'Add a supply').click();
  await fillSupply(page, { name: 'Linen', quantity: '2', price: '30.00' });
  await getButton(page, 'Save supply').click();

  await expect(getButton(page, /^Linen/)).toBeVisible();
});

test('acceptance check 4: deleting a supply in use is blocked with an explanation', async ({
  page,
}) => {
  const linen = await createSupply(member);
  await createProduct(member, linen);
  await openApp(page, member, `/supplies/${linen.id}`);

  await getButton(page, 'Delete supply').click();

  await expect(getText(page, /can’t be deleted while Linen apron uses it/)).toBeVisible();
  expect(await listRecords(member, '/supplies')).toHaveLength(1);
});

test('a deleted supply is removed from the list', async ({ page }) => {
  await createSupply(member);
  await openApp(page, member, LIST_PATH);

  await getButton(page, /^Linen/).click();
  await getButton(page, 'Delete supply').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No supplies yet')).toBeVisible();
});

test('a duplicate name is reported at its field', async ({ page }) => {
  await createSupply(member);
  await openApp(page, member, '/supplies/new');

  await fillSupply(page, { name: 'linen', quantity: '3', price: '14,99' });
  await getButton(page, 'Save supply').click();

  await expect(getText(page, 'You already have a supply called Linen.')).toBeVisible();
  await expect(getField(page, 'Price paid')).toHaveValue('14,99');
});

test('a new category becomes a filter', async ({ page }) => {
  await createSupply(member);
  await createSupply(member, { name: 'Zip' });
  await openApp(page, member, LIST_PATH);

  await getButton(page, /^Linen/).click();
  await getButton(page, /^Category/).click();
  await getField(page, 'Find or add a category').fill('Wovens');
  await getButton(page, 'Add “Wovens”').click();
  await expect(getButton(page, 'Category, Wovens')).toBeVisible();
  await getButton(page, 'Save supply').click();
  await page.getByRole('tab', { name: /^Wovens/ }).click();

  await expect(getButton(page, /^(Linen|Zip)/)).toHaveText([/^Linen/]);
});

test('a new price is previewed on its products before it is saved', async ({ page }) => {
  const linen = await createSupply(member);
  await createProduct(member, linen);
  await openApp(page, member, `/supplies/${linen.id}`);

  await getField(page, 'Quantity bought').fill('3');

  await expect(getButton(page, /^Linen apron/)).toContainText(/\$57\.75\s*Was \$70\.13/);
});

test('the search ignores accents and is kept between screens', async ({ page }) => {
  await createSupply(member);
  await createSupply(member, { name: 'Algodão 100%' });
  await openApp(page, member, LIST_PATH);

  await page.getByRole('searchbox').fill('algodao');
  await openTab(page, 'Products');
  await openTab(page, 'Supplies');

  await expect(page.getByRole('searchbox')).toHaveValue('algodao');
  await expect(getButton(page, /^(Linen|Algodão)/)).toHaveText([/^Algodão 100%/]);
});

test('adding a supply clears the search and category that would hide it', async ({ page }) => {
  await createSupply(member, { category: 'Fabric' });
  await openApp(page, member, LIST_PATH);
  await page.getByRole('tab', { name: /^Fabric/ }).click();
  await page.getByPlaceholder('Search supplies').fill('linen');
  await getButton(page, 'Add supply').click();
  await fillSupply(page, { name: 'Zip', quantity: '1', price: '2' });

  await getButton(page, 'Save supply').click();

  await expect(getButton(page, /^Zip/)).toBeVisible();
});
