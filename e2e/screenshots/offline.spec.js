const { getButton, getText, openTab } = require('../support/actions');
const { openApp, startSession } = require('../support/members');
const { capture, expect, stallRequests, test } = require('../support/screenshots');

test('content that was seen before, while offline', async ({ page, context }) => {
  const marina = await startSession('marina');
  const [order, otherOrder] = (await marina.api.get('/orders?status=active')).items;
  const getOrderRow = ({ clientName }) => getButton(page, new RegExp(clientName)).first();
  await openApp(page, marina, '/pricing');
  await expect(getText(page, /^Costs /).first()).toBeVisible();
  await openTab(page, 'Orders');
  await getOrderRow(order).click();
  await expect(getText(page, 'Items')).toBeVisible();

  await context.setOffline(true);
  await capture(page, 'offline/order');
  await getButton(page, 'Back').click();
  await capture(page, 'offline/orders');
  await getOrderRow(otherOrder).click();
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await capture(page, 'offline/order-never-seen');
  await getButton(page, 'Back').click();
  await openTab(page, 'Pricing');
  await capture(page, 'offline/prices');
});

test('a record that is loading has the title of its row', async ({ page }) => {
  const marina = await startSession('marina');
  const [product] = (await marina.api.get('/products?sort=name')).items;
  await stallRequests(page, `/products/${product.id}`);
  await openApp(page, marina, '/pricing');

  await getButton(page, new RegExp(product.name)).first().click();

  await expect(page.getByRole('heading', { name: product.name })).toBeVisible();
  await capture(page, 'products/loading-from-row');
});
