const { getButton, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { capture, expect, failRequests, test } = require('../support/screenshots');

const MONEY_PATH = '/orders?tab=money';

test('Money', async ({ page }) => {
  await openApp(page, await startSession('marina'), MONEY_PATH);
  await expect(getText(page, 'Earned most')).toBeVisible();
  await capture(page, 'money/month');
  await getButton(page, 'All products').click();
  await page.getByRole('tab', { name: '12 months' }).click();
  await expect(getText(page, 'Cathedral veil')).toBeVisible();
  await capture(page, 'money/products');
  await getButton(page, 'Back').click();
  await getButton(page, /^Studio rent/).click();
  await expect(getText(page, 'Every month')).toBeVisible();
  await capture(page, 'money/expense');

  for (const [name, label] of [
    ['months', 'Choose a month'],
    ['export', 'For your accountant'],
  ]) {
    await page.goto(MONEY_PATH);
    await getButton(page, label).click();
    await capture(page, `money/${name}`);
  }

  await openApp(page, await createMember(), MONEY_PATH);
  await expect(getText(page, 'Nothing in this month')).toBeVisible();
  await capture(page, 'money/empty');
  await failRequests(page, '/finances/summary');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'money/error');
});

test('Quick sale', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/orders/quick-sale');
  await getButton(page, /^Zip pouch/).dblclick();
  await getButton(page, /^Market tote/).click();
  await capture(page, 'quick-sale/products');
  await getText(page, 'Discount').scrollIntoViewIfNeeded();
  await page.getByRole('radio', { name: 'Card' }).click();
  await capture(page, 'quick-sale/sale');
  await getButton(page, /^Sold for/).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await capture(page, 'quick-sale/sold');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Other').click();
  await capture(page, 'quick-sale/other');
});
