const { getButton, getField } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const {
  addFreeTextLine,
  createOrder,
  createSentQuote,
  enterClient,
  getModalButton,
  listRecords,
} = require('../support/sales');
const { expect, test } = require('../support/test');

// A position in a full-width button.
const OVER_RIGHT_FOOTER_BUTTON = { x: 280, y: 25 };

let member;
test.beforeEach(async () => {
  member = await createMember();
});

/**
 * Tap twice at one point of the screen: `position` in `locator`, or its centre. The page times the
 * interval, so that a slow machine cannot order the second tap after the app's longer timers.
 */
async function tapTwice(page, locator, intervalMs, position) {
  await locator.hover({ position });
  const { x, y, width, height } = await locator.boundingBox();
  const offset = position ?? { x: width / 2, y: height / 2 };
  await page.evaluate(
    async ({ point, delaysMs }) => {
      for (const delayMs of delaysMs) {
        const delay = new Promise((resolve) => setTimeout(resolve, delayMs));
        const click = new MouseEvent('click', { bubbles: true });
        document.elementFromPoint(...point).dispatchEvent(click);
        await delay;
      }
    },
    // The last delay lets a wrong request finish.
    { point: [x + offset.x, y + offset.y], delaysMs: [intervalMs, 1000] },
  );
}

test('a double tap on Start making advances one step', async ({ page }) => {
  await openApp(page, member, `/orders/${(await createOrder(member)).id}`);

  await tapTwice(page, getButton(page, 'Start making'), 300);

  expect(await listRecords(member, '/orders')).toMatchObject([{ status: 'in_production' }]);
});

test('a double tap on a new order’s button does not start the order', async ({ page }) => {
  await openApp(page, member, '/orders/new');
  await enterClient(page, 'Helena');
  await addFreeTextLine(page, 'Gift', '0');

  await tapTwice(page, getButton(page, 'Create order'), 400);

  expect(await listRecords(member, '/orders')).toMatchObject([{ status: 'received' }]);
});

test('a double tap on Charge clears one product’s own price', async ({ page }) => {
  const linen = await createSupply(member);
  for (const name of ['Apron', 'Tote'])
    await createProduct(member, linen, { name, customPrice: '50' });
  await openApp(page, member, '/products/below-margin');

  await tapTwice(page, getButton(page, /^Charge/).first(), 500);

  expect(await listRecords(member, '/products?belowMargin=true')).toMatchObject([{ name: 'Tote' }]);
});

test('a double tap on a sheet’s button misses the button beneath it', async ({ page }) => {
  await openApp(page, member, `/orders/${(await createOrder(member)).id}`);
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('50');

  await tapTwice(page, getModalButton(page, 'Record payment'), 350, OVER_RIGHT_FOOTER_BUTTON);

  await expect
    .poll(() => listRecords(member, '/orders'))
    .toMatchObject([{ status: 'received', paid: '50.00' }]);
});

test('a double tap on an editor’s Save misses the screen that it returns to', async ({ page }) => {
  await openApp(page, member, `/orders/${(await createOrder(member)).id}`);
  await getButton(page, 'Edit items').click();
  await addFreeTextLine(page, 'Sleeves', '45');

  await tapTwice(page, getButton(page, 'Save order'), 350, OVER_RIGHT_FOOTER_BUTTON);

  await expect
    .poll(() => listRecords(member, '/orders'))
    .toMatchObject([{ status: 'received', total: '245.00' }]);
});

test('a double tap on Accept opens its sheet and submits nothing', async ({ page }) => {
  await openApp(page, member, `/quotes/${(await createSentQuote(member)).id}`);

  await tapTwice(page, getButton(page, 'Accept'), 350);

  await expect(getButton(page, 'Create order')).toBeVisible();
  expect(await listRecords(member, '/orders')).toEqual([]);
});
