const { getButton, getField, getText, openTab } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const { expect, test } = require('../support/test');

let member;

test.beforeEach(async () => {
  member = await createMember();
  await createProduct(member, await createSupply(member), { customPrice: '70' });
});

async function listOrders() {
  return (await member.api.get('/orders')).items;
}

async function chooseApron(page) {
  await openApp(page, member);
  await getButton(page, 'Quick sale').click();
  await getButton(page, /^Linen apron/).click();
}

test('a sale and an expense give the month’s figure on Home', async ({ page }) => {
  await chooseApron(page);
  await getButton(page, 'Sold for $70.00').click();
  await expect(getText(page, 'Today: 1 sale · $70.00')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Orders');
  await openTab(page, 'Money');
  await getButton(page, 'Add').click();
  await getButton(page, 'New expense').click();
  await getField(page, 'Amount').fill('12,50');
  await getField(page, 'What for').fill('Table fee');
  await getButton(page, 'Save').dblclick();
  await expect(getButton(page, /^Table fee/)).toHaveCount(1);
  await openTab(page, 'Home');

  await expect(getButton(page, /Left after costs/)).toContainText('$57.50');
});

test('a double tap records one sale, without a client', async ({ page }) => {
  await chooseApron(page);

  await getButton(page, /^Sold for/).dblclick();

  await expect(getText(page, 'Today: 1 sale · $70.00')).toBeVisible();
  expect((await member.api.get('/clients')).items).toEqual([]);
});

test('a sale that is changed and sent again after a lost response is stored once', async ({
  page,
}) => {
  await chooseApron(page);
  const loseResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(/\/orders$/, loseResponse, { times: 1 });
  await getButton(page, /^Sold for/).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getButton(page, 'One more: Linen apron').click();
  await getButton(page, 'Sold for $140.00').click();

  await expect(getText(page, 'Sale of $140.00 saved')).toBeVisible();
  expect(await listOrders()).toMatchObject([{ paid: '140.00' }]);
});

test('her tax is included in a quick sale', async ({ page }) => {
  await member.api.patch('/me/atelier', { defaultTaxPct: '25' });
  await chooseApron(page);

  await getButton(page, 'Sold for $70.00').click();

  await expect
    .poll(async () => (await member.api.get('/finances/summary')).taxAmount)
    .toBe('14.00');
});

test('Undo deletes the sale', async ({ page }) => {
  await chooseApron(page);
  await getButton(page, /^Sold for/).click();

  await getButton(page, 'Undo').click();

  await expect(getText(page, 'Sale undone')).toBeVisible();
  expect(await listOrders()).toEqual([]);
});

test('a tap on Home’s card hides its amounts', async ({ page }) => {
  await chooseApron(page);
  await getButton(page, /^Sold for/).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /Left after costs/).click();

  await expect(getButton(page, /Left after costs/)).not.toContainText('$');
});

test('the accountant’s spreadsheet is shared', async ({ page }) => {
  await openApp(page, member, '/orders?tab=money');
  await getButton(page, 'For your accountant').click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share the spreadsheet').click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Money .+\.xlsx$/);
});
