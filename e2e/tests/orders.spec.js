const {
  getButton,
  getField,
  getSystemCalls,
  getText,
  pickDate,
  waitForSystemCall,
} = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { recordShortcutPayment } = require('../support/orders');
const {
  addFreeTextLine,
  chooseMenuAction,
  createOrder,
  createSentQuote,
  getDate,
  getModalButton,
  listRecords,
} = require('../support/sales');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function openOrder(page, { paid, ...fields } = {}) {
  const order = await createOrder(member, fields);
  if (paid) await member.api.post(`/orders/${order.id}/payments`, { amount: paid });
  await openApp(page, member, `/orders/${order.id}`);
  return order;
}

test('acceptance check 7: a payment above the balance is refused', async ({ page }) => {
  const order = await openOrder(page, { paid: '150' });
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('60');

  await getModalButton(page, 'Record payment').click();

  await expect(page.getByRole('alert')).toHaveText('That is $10.00 more than Helena owes.');
  expect((await member.api.get(`/orders/${order.id}`)).paid).toBe('150.00');
});

test('journey: from the client’s Accept to delivered and paid', async ({ page, context }) => {
  const quote = await createSentQuote(member, { depositPct: '50' });
  const clientPage = await context.newPage();
  await Promise.all([clientPage.waitForResponse(/opened$/), clientPage.goto(quote.clientUrl)]);
  await page.bringToFront();
  await openApp(page, member, `/quotes/${quote.id}`);
  await expect(getText(page, 'Seen by client')).toBeVisible();

  await getButton(clientPage, 'Accept quote').click();
  await getButton(clientPage, 'Yes, accept').click();
  await expect(clientPage.getByRole('heading', { name: /your order is placed/ })).toBeVisible();

  await getButton(page, 'Open the order').click();
  await recordShortcutPayment(page, 'Deposit');
  await expect(getText(page, '$175.00 of $350.00 paid')).toBeVisible();
  for (const step of ['Start making', 'Mark ready', 'Mark delivered', 'Yes, it’s delivered']) {
    await getButton(page, step).click();
  }
  await expect(page.getByRole('img', { name: 'Delivered, step 4 of 4' })).toBeVisible();
  await recordShortcutPayment(page, 'Full balance');

  await expect(getText(page, 'Paid in full')).toBeVisible();
  expect(await listRecords(member, '/orders')).toMatchObject([
    { status: 'delivered', paid: '350.00' },
  ]);
});

test('a voided payment stays listed and no longer counts', async ({ page }) => {
  await openOrder(page, { paid: '150' });

  await getButton(page, /^Payment/).click();
  await getButton(page, 'Void this payment').click();
  await getButton(page, 'Void payment').click();

  await expect(getText(page, '$0.00 of $200.00 paid')).toBeVisible();
  await expect(getText(page, '$150.00')).toHaveCSS('text-decoration-line', 'line-through');
});

test('cancelling names what was already paid', async ({ page }) => {
  await openOrder(page, { paid: '150' });

  await chooseMenuAction(page, 'Cancel order');
  await expect(getText(page, /Helena has already paid \$150\.00/)).toBeVisible();
  await getModalButton(page, 'Cancel order').click();

  await expect(getText(page, /This order was cancelled/)).toBeVisible();
});

test('an item added at a fitting increases the balance', async ({ page }) => {
  await openOrder(page, { paid: '150' });

  await getButton(page, 'Edit items').click();
  await addFreeTextLine(page, 'Sleeves', '45');
  await getButton(page, 'Save order').click();

  await expect(getText(page, '$150.00 of $245.00 paid')).toBeVisible();
});

test('the due date changes from the detail screen', async ({ page }) => {
  await openOrder(page);

  await getButton(page, /^Due date/).click();
  await pickDate(page, '2099-03-10');

  await expect(getText(page, '#0001 · Due Mar 10')).toBeVisible();
});

test('tapping Call opens the client’s tel: URL', async ({ page }) => {
  await openOrder(page, { clientContact: '+1 202 555 0142' });

  await chooseMenuAction(page, 'Contact the client');
  await getButton(page, /^Call/).click();

  await expect
    .poll(() => getSystemCalls(page))
    .toEqual([{ name: 'openUrl', argument: 'tel:+12025550142' }]);
});

test('a market sale is entered as delivered and paid', async ({ page }) => {
  await openApp(page, member, '/orders/new');
  await addFreeTextLine(page, 'Zip pouch', '18');
  await page.getByRole('switch', { name: 'Already delivered and paid' }).click();

  await getButton(page, 'Record sale').click();

  await expect(getText(page, 'Paid in full')).toBeVisible();
});

test('a started order moves back to Received', async ({ page }) => {
  await openOrder(page);
  await getButton(page, 'Start making').click();
  await getButton(page, 'Mark ready').waitFor();

  await chooseMenuAction(page, 'Move back to Received');

  await expect(page.getByRole('img', { name: 'Received, step 1 of 4' })).toBeVisible();
});

test('a past date is kept when the order becomes a market sale', async ({ page }) => {
  await openApp(page, member, '/orders/new');
  await addFreeTextLine(page, 'Zip pouch', '18');
  await getButton(page, /^Due date/).click();
  await pickDate(page, getDate(-1));
  await page.getByRole('switch', { name: 'Already delivered and paid' }).click();

  await getButton(page, 'Record sale').click();

  await getText(page, 'Paid in full').waitFor();
  expect(await listRecords(member, '/orders')).toMatchObject([{ dueDate: getDate(-1) }]);
});

test('the payment of a market sale follows an added item', async ({ page }) => {
  await openOrder(page, { isDeliveredAndPaid: true, dueDate: getDate(0) });

  await getButton(page, 'Edit items').click();
  await addFreeTextLine(page, 'Gift wrap', '5');
  await getButton(page, 'Save order').click();

  await expect(getText(page, '$205.00 of $205.00 paid')).toBeVisible();
});

test('a mobile number opens WhatsApp with a ready message', async ({ page }) => {
  await openOrder(page, { clientContact: '+55 11 90000-0123' });
  await chooseMenuAction(page, 'Contact the client');

  await getButton(page, /^WhatsApp/).click();

  expect((await waitForSystemCall(page)).argument).toMatch(
    /^https:\/\/wa\.me\/5511900000123\?text=Hello%20Helena/,
  );
});

test('the longest name and its overline are whole on the narrowest phone', async ({ page }) => {
  const clientName =
    'Associação Cultural e Recreativa das Bordadeiras de São Miguel do Alto Minho Sul';
  await page.setViewportSize({ width: 320, height: 568 });

  await openOrder(page, { clientName });

  for (const text of [page.getByRole('heading', { name: clientName }), getText(page, /^#0001/)]) {
    expect(await text.evaluate((node) => node.scrollHeight - node.clientHeight)).toBeLessThan(2);
  }
});
