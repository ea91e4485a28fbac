const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { loseNextResponse } = require('../support/requests');
const {
  addFreeTextLine,
  chooseMenuAction,
  createOrder,
  enterClient,
  getModalButton,
  listRecords,
} = require('../support/sales');
const { createShortage } = require('../support/stock');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

/** Submit the open sheet with `first`, lose the response, and submit it again with `second`. */
async function submitTwice(page, { url, label, buttonName, first, second }) {
  await loseNextResponse(page, url);
  await getField(page, label).fill(first);
  await getModalButton(page, buttonName).click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await getField(page, label).fill(second);
  await getModalButton(page, buttonName).click();
}

test.describe('a payment whose amount changes before the retry', () => {
  let orderPath;
  test.beforeEach(async ({ page }) => {
    orderPath = `/orders/${(await createOrder(member)).id}`;
    await openApp(page, member, orderPath);
    await getButton(page, 'Record payment').click();
    const field = { label: 'Amount', buttonName: 'Record payment' };
    await submitTwice(page, { url: '**/payments', ...field, first: '50', second: '60' });
    await getText(page, '$50.00 is already recorded').waitFor();
  });

  test('can replace the recorded one', async ({ page }) => {
    await getButton(page, 'Replace it').click();

    await getText(page, 'Payment recorded').waitFor();
    expect((await member.api.get(orderPath)).paid).toBe('60.00');
  });

  test('can be recorded as another one', async ({ page }) => {
    await getButton(page, 'Keep the first').click();
    await getText(page, /^\$50\.00 is recorded/).waitFor();

    await getModalButton(page, 'Record payment').click();

    await getText(page, 'Payment recorded').waitFor();
    expect((await member.api.get(orderPath)).paid).toBe('110.00');
  });
});

test('a count that changes before the retry replaces the first', async ({ page }) => {
  const { supply } = await createShortage(member);
  await openApp(page, member, `/supplies/stock/${supply.id}`);
  await getButton(page, 'Count').click();

  const field = { label: 'How much you have now', buttonName: 'Save' };
  await submitTwice(page, { url: '**/stock-counts', ...field, first: '7', second: '8' });

  await expect(getText(page, '8 yd')).toBeVisible();
});

test('a purchase that changes before the retry says that the first was recorded', async ({
  page,
}) => {
  const { supply } = await createShortage(member);
  await openApp(page, member, `/supplies/stock/${supply.id}`);
  await getButton(page, 'Bought more').click();

  const field = { label: 'Total paid', buttonName: 'Save' };
  await submitTwice(page, { url: '**/purchases', ...field, first: '100', second: '110' });

  await expect(getText(page, /^Your first try went through/)).toBeVisible();
});

test('a deletion succeeds when it is retried', async ({ page }) => {
  const { id } = await member.api.post('/clients', { clientName: 'Helena' });
  await openApp(page, member, `/clients/${id}`);
  await loseNextResponse(page, `**/clients/${id}`, 'DELETE');
  await chooseMenuAction(page, 'Delete client');
  await Promise.all([page.waitForEvent('requestfailed'), getModalButton(page, 'Delete').click()]);

  await chooseMenuAction(page, 'Delete client');
  await getModalButton(page, 'Delete').click();

  await expect(page).not.toHaveURL(new RegExp(id));
});

test('a create that is retried as a sale is stored once, delivered and paid', async ({ page }) => {
  await openApp(page, member, '/orders/new');
  await enterClient(page, 'Helena');
  await addFreeTextLine(page, 'Zip pouch', '18');
  await loseNextResponse(page, /\/orders/);
  await getButton(page, 'Create order').click();
  await getText(page, /We couldn’t reach Ourela/).waitFor();
  await page.getByRole('switch', { name: 'Already delivered and paid' }).click();

  await getButton(page, 'Record sale').click();

  await expect(getText(page, 'Paid in full')).toBeVisible();
  expect(await listRecords(member, '/orders')).toMatchObject([
    { status: 'delivered', paid: '18.00' },
  ]);
});

test('an edit that is retried after a lost response adds its line once', async ({ page }) => {
  const order = await createOrder(member);
  await openApp(page, member, `/orders/edit/${order.id}`);
  await addFreeTextLine(page, 'Sleeves', '45');
  await loseNextResponse(page, /\/orders/, 'PATCH');
  await getButton(page, 'Save order').click();
  await getText(page, 'Also changed somewhere else').waitFor();

  await getButton(page, 'Save order').click();

  await getText(page, 'Order saved').waitFor();
  expect(await listRecords(member, '/orders')).toMatchObject([{ total: '245.00' }]);
});
