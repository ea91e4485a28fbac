const { downloadFile, getButton, getField, getText, openTab } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const { loseNextResponse } = require('../support/requests');
const { getDate, getModalButton, listRecords } = require('../support/sales');
const { expect, test } = require('../support/test');

let member;

test.beforeEach(async () => {
  member = await createMember();
  await createProduct(member, await createSupply(member), { customPrice: '70' });
});

async function chooseApron(page) {
  await openApp(page, member);
  await getButton(page, 'Quick sale').click();
  await getButton(page, /^Linen apron/).click();
}

async function sellWithLostResponse(page) {
  await chooseApron(page);
  await loseNextResponse(page, /\/orders$/);
  await getButton(page, /^Sold for/).click();
  await expect(page.getByRole('alert')).toBeVisible();
}

test('journey: a sale and an expense give the month’s figure on Home', async ({ page }) => {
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
  expect(await listRecords(member, '/clients')).toEqual([]);
});

test('a sale that is changed and sent again after a lost response is stored once', async ({
  page,
}) => {
  await sellWithLostResponse(page);

  await getButton(page, 'One more: Linen apron').click();
  await getButton(page, 'Sold for $140.00').click();

  await expect(getText(page, 'Sale of $140.00 saved')).toBeVisible();
  expect(await listRecords(member, '/orders')).toMatchObject([{ paid: '140.00' }]);
});

test('a sale that was emptied after a lost response is not replaced by the next', async ({
  page,
}) => {
  await sellWithLostResponse(page);
  await getButton(page, 'One less: Linen apron').click();

  await getButton(page, /^Linen apron/).click();
  await getButton(page, /^Sold for/).click();

  await expect(getText(page, 'Today: 2 sales · $140.00')).toBeVisible();
});

test('a counted product shows what is left after a sale', async ({ page }) => {
  const [apron] = await listRecords(member, '/products');
  await member.api.post(`/products/${apron.id}/stock-counts`, { qty: '8' });
  await chooseApron(page);

  await getButton(page, /^Sold for/).click();

  await expect(getButton(page, /^Linen apron/)).toContainText('$70.00 · 7 left');
});

test('the products keep their order after a sale', async ({ page }) => {
  await member.api.post('/products', { name: 'Zip pouch', customPrice: '18' });
  await openApp(page, member, '/orders/quick-sale');
  await getButton(page, /^Zip pouch/).click();

  await getButton(page, /^Sold for/).click();

  await expect(getText(page, 'Today: 1 sale · $18.00')).toBeVisible();
  await expect(getButton(page, /^(Linen apron|Zip pouch)/)).toContainText(['apron', 'pouch']);
});

test('an expense that is corrected after a lost response is stored once', async ({ page }) => {
  await openApp(page, member, '/money/expenses/new');
  await getField(page, 'Amount').fill('45');
  await getField(page, 'What for').fill('Table fee');
  await loseNextResponse(page, /\/expenses$/);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getField(page, 'Amount').fill('54');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Expense saved')).toBeVisible();
  expect((await member.api.get('/finances/summary')).expenseAmount).toBe('54.00');
});

test('an expense’s deletion can be repeated after a lost response', async ({ page }) => {
  const body = {
    amount: '45',
    description: 'Table fee',
    category: 'marketing',
    spentOn: getDate(0),
  };
  const { id } = await member.api.post('/expenses', body);
  await openApp(page, member, `/money/expenses/${id}`);
  await loseNextResponse(page, /\/expenses\//, 'DELETE');
  await getButton(page, 'Delete').click();
  await getModalButton(page, 'Delete').click();
  await expect(getText(page, /couldn’t reach/)).toBeVisible();

  await getButton(page, 'Delete').click();
  await getModalButton(page, 'Delete').click();

  await expect(getText(page, 'Expense deleted')).toBeVisible();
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
  expect(await listRecords(member, '/orders')).toEqual([]);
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

  const download = await downloadFile(page, getButton(page, 'Share the spreadsheet'));

  expect(download.suggestedFilename()).toMatch(/^Money .+\.xlsx$/);
});
