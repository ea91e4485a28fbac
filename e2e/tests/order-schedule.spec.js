const {
  downloadFile,
  getButton,
  getField,
  getSystemCalls,
  getText,
  pickDate,
  waitForSystemCall,
} = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createScheduledOrder, recordShortcutPayment } = require('../support/orders');
const { loseNextResponse } = require('../support/requests');
const {
  buildLine,
  chooseMenuAction,
  createOrder,
  createSentQuote,
  getDate,
  getModalButton,
} = require('../support/sales');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function openScheduledOrder(page) {
  const order = await createScheduledOrder(member);
  await openApp(page, member, `/orders/${order.id}`);
  return order;
}

test('journey: from a proposal with an option to delivered and paid in instalments', async ({
  page,
  context,
}) => {
  test.slow();
  const items = [buildLine('800', { description: 'Gown' }), buildLine('200', { isOptional: true })];
  const quote = await createSentQuote(member, { items, depositPct: '30' });
  const clientPage = await context.newPage();
  async function expectClientPage(selector, text) {
    await clientPage.reload();
    await expect(clientPage.locator(selector)).toContainText(text, { useInnerText: true });
    await page.bringToFront();
  }

  await clientPage.goto(quote.clientUrl);
  await clientPage.getByRole('checkbox', { name: /Cathedral veil/ }).check();
  await expect(clientPage.locator('.quote-total')).toContainText('$1,000.00');
  await getButton(clientPage, 'Accept quote').click();
  await getButton(clientPage, 'Yes, accept').click();
  await expect(clientPage.getByRole('heading', { name: /your order is placed/ })).toBeVisible();
  await expectClientPage('.order-due', /Deposit\s+\$300\.00/i);

  await openApp(page, member, `/quotes/${quote.id}`);
  await getButton(page, 'Open the order').click();
  await getButton(page, 'Split into instalments').click();
  await getField(page, 'Number of instalments').fill('2');
  await getButton(page, 'Save instalments').click();
  await expect(getText(page, '2 of 2')).toBeVisible();
  await recordShortcutPayment(page, 'Deposit');
  await expectClientPage('.order-due', /Instalment 1 of 2\s+\$350\.00/i);

  await getButton(page, 'Add a date').click();
  await getModalButton(page, 'Fitting').click();
  await getModalButton(page, /^Date/).click();
  await pickDate(page, getDate(3));
  await getButton(page, /^Time/).click();
  await page.getByLabel('Time picker').fill('15:30');
  await getButton(page, 'Done').last().click();
  await getButton(page, 'Save date').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectClientPage('.order-dates', /Fitting\s+\w+(, \d{4})?, 3:30\sPM/);

  await getButton(page, 'Start making').click();
  await getButton(page, 'Mark ready').waitFor();
  await expectClientPage('[aria-current]', 'In production');
  await recordShortcutPayment(page, 'Next instalment');
  await expectClientPage('.order-due', /Instalment 2 of 2\s+\$350\.00/i);

  await getButton(page, 'Mark ready').click();
  await getButton(page, 'Mark delivered').waitFor();
  await expectClientPage('h1', 'your order is ready');
  await getButton(page, 'Mark delivered').click();
  await getButton(page, 'Yes, it’s delivered').click();
  await expect(page.getByRole('img', { name: 'Delivered, step 4 of 4' })).toBeVisible();
  await recordShortcutPayment(page, 'Next instalment');

  await expect(getText(page, 'Paid in full')).toBeVisible();
  await expectClientPage('.quote-totals', /Paid\s+\$1,000\.00\s+Left to pay\s+\$0\.00/);
  await expect(clientPage.locator('.order-due')).toHaveCount(0);
});

test('Remind opens WhatsApp with the amount due', async ({ page }) => {
  await openScheduledOrder(page);
  await getButton(page, /Remind/).click();

  await getButton(page, /^WhatsApp/).click();

  await expect
    .poll(async () => decodeURIComponent((await getSystemCalls(page))[0]?.argument))
    .toMatch(/^https:\/\/wa\.me\/5511900000123\?text=Hello Beatriz Lima.*\$541\.45/);
});

test('a refund whose response was lost is recorded once', async ({ page }) => {
  const order = await openScheduledOrder(page);
  await loseNextResponse(page, '**/refunds');
  await chooseMenuAction(page, 'Record a refund');
  await getField(page, 'Amount').fill('96.15');
  await getButton(page, 'Record refund').click();
  await page.getByRole('alert').waitFor();

  await getButton(page, 'Record refund').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await member.api.get(`/orders/${order.id}`)).paid).toBe('600.00');
});

test('the summary is shared under the order’s number', async ({ page }) => {
  await openScheduledOrder(page);
  await getButton(page, 'Share with the client').click();

  const download = await downloadFile(page, getButton(page, 'Share a summary as PDF'));

  expect(download.suggestedFilename()).toBe('Order-0001.pdf.html');
});

test('an order without a quote gets a link of its own', async ({ page }) => {
  await openApp(page, member, `/orders/${(await createOrder(member)).id}`);
  await getButton(page, 'Share with the client').click();
  await getButton(page, 'Create a link').click();

  await getButton(page, 'Share the link').click();

  expect((await waitForSystemCall(page)).argument).toMatch(
    /follow your order #0001 here: http.*\/q\//,
  );
});

test('Copy Pix copies the code for the amount due', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await member.api.patch('/me', { currency: 'BRL' });
  await member.api.patch('/me/atelier', { pixKey: 'marina@atelie.example' });
  await page.goto((await createScheduledOrder(member)).clientUrl);

  await getButton(page, 'Copy Pix').click();

  await getButton(page, 'Copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^000201.*5406541\.45/);
});
