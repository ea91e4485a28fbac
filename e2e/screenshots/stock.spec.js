const { getButton, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const { buildLine, chooseMenuAction, createOrder, getModalButton } = require('../support/sales');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');
const { createShortage } = require('../support/stock');

test('what to buy', async ({ page }) => {
  const member = await createMember();
  await createShortage(member);
  const tape = await createSupply(member, { name: 'Cotton tape', minimumQty: '4' });
  await member.api.post(`/supplies/${tape.id}/stock-counts`, { qty: '3' });
  const apron = await createProduct(member, await createSupply(member));
  await createOrder(member, { items: [buildLine('70', { productId: apron.id })] });

  await openApp(page, member, '/pricing?tab=supplies');
  await expect(getButton(page, /supplies to buy/)).toBeVisible();
  await capture(page, 'stock/supplies');
  await getButton(page, /supplies to buy/).click();
  await page.getByRole('checkbox', { name: /^Silk tulle/ }).click();
  await page.getByRole('checkbox', { name: /^Cotton tape/ }).click();
  await capture(page, 'stock/to-buy');
  await getButton(page, 'Record 2 purchases').click();
  await capture(page, 'stock/purchase');
});

test('an item’s stock', async ({ page }) => {
  const member = await createMember();
  const { supply, product, order } = await createShortage(member);
  await member.api.post(`/supplies/${supply.id}/purchases`, { qty: '5', price: '100' });
  await member.api.patch(`/orders/${order.id}`, { status: 'in_production' });

  await openApp(page, member, `/supplies/stock/${supply.id}`);
  await expect(getText(page, 'Order #0001')).toBeVisible();
  await capture(page, 'stock/supply');
  await getButton(page, 'Count').click();
  await capture(page, 'stock/count');
  await page.goto(`/products/stock/${product.id}`);
  await expect(getText(page, /^Count your finished pieces/)).toBeVisible();
  await capture(page, 'stock/product-uncounted');
});

test('nothing to buy', async ({ page }) => {
  await openApp(page, await createMember(), '/supplies/to-buy');
  await expect(getText(page, 'Nothing to buy')).toBeVisible();
  await capture(page, 'stock/to-buy-empty');
});

test('stock sheets and questions', async ({ page }) => {
  const member = await createMember();
  const { supply, product, order } = await createShortage(member);
  await member.api.post(`/supplies/${supply.id}/purchases`, { qty: '5', price: '100' });
  await member.api.post(`/products/${product.id}/stock-counts`, { qty: '3' });
  await member.api.patch(`/orders/${order.id}`, { status: 'in_production' });

  await openApp(page, member, `/products/stock/${product.id}`);
  await expect(getText(page, 'Order #0001')).toBeVisible();
  await capture(page, 'stock/product');
  await getButton(page, 'Made a batch').click();
  await capture(page, 'stock/batch');
  for (const [name, label] of [
    ['reserve', 'Warn below'],
    ['undo', 'Undo'],
  ]) {
    await page.goto(`/supplies/stock/${supply.id}`);
    await getButton(page, label).click();
    await capture(page, `stock/${name}`);
  }
  await page.goto(`/orders/${order.id}`);
  await chooseMenuAction(page, 'Cancel order');
  await expect(getText(page, 'Cancel this order?')).toBeVisible();
  await getModalButton(page, 'Cancel order').click();
  await expect(getButton(page, 'Put them back')).toBeVisible();
  await capture(page, 'stock/return');
});

test('To buy while it loads and after a failure', async ({ page }) => {
  await stallRequests(page, '/shopping-list');
  await openApp(page, await createMember(), '/supplies/to-buy');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'stock/to-buy-loading');
  await failRequests(page, '/shopping-list');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'stock/to-buy-error');
});
