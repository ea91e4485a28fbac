const { getButton, getField, getSystemCalls, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { chooseMenuAction, getModalButton } = require('../support/sales');
const { createShortage } = require('../support/stock');
const { expect, test } = require('../support/test');

test('journey: a shortage, its purchase, the month’s figure, and Undo', async ({ page }) => {
  const member = await createMember();
  const { supply } = await createShortage(member);
  await openApp(page, member, '/pricing');

  await getButton(page, '1 supply to buy, about $200.00').click();
  await getButton(page, 'Share the list').click();
  await expect
    .poll(() => getSystemCalls(page))
    .toContainEqual({ name: 'shareText', argument: 'To buy\nSilk tulle: 2 × 5 yd' });
  await page.getByRole('checkbox', { name: /^Silk tulle/ }).click();
  await getButton(page, 'Record 1 purchase').click();
  await getField(page, 'Total paid').fill('210');
  await getModalButton(page, 'Save').dblclick();
  await expect(getText(page, 'Nothing to buy')).toBeVisible();

  await page.goto('/orders?tab=money');
  await expect(getText(page, '−$210.00').first()).toBeVisible();

  await page.goto(`/supplies/${supply.id}`);
  await getButton(page, /^Stock and purchases/).click();
  await expect(getText(page, '14.5 yd')).toBeVisible();
  await getButton(page, 'Undo').click();
  await getModalButton(page, 'Undo purchase').click();
  await expect(getText(page, '4.5 yd')).toBeVisible();
});

test('cancelling a started order offers to return its stock', async ({ page }) => {
  const member = await createMember();
  const { supply, order } = await createShortage(member);
  await member.api.patch(`/orders/${order.id}`, { status: 'in_production' });
  await openApp(page, member, `/orders/${order.id}`);

  await chooseMenuAction(page, 'Cancel order');
  await expect(getText(page, 'Cancel this order?')).toBeVisible();
  await getModalButton(page, 'Cancel order').click();
  await getButton(page, 'Put them back').click();

  await expect
    .poll(() => member.api.get(`/supplies/${supply.id}`))
    .toMatchObject({ onHand: '4.5' });
});

test('a counted product takes a batch', async ({ page }) => {
  const member = await createMember();
  const { supply, product } = await createShortage(member);
  await openApp(page, member, `/products/${product.id}`);

  await chooseMenuAction(page, 'Stock');
  await getButton(page, 'Count').click();
  await getField(page, 'How much you have now').fill('0');
  await getModalButton(page, 'Save').click();
  await getButton(page, 'Made a batch').click();
  await getField(page, 'How much you made').fill('2');
  await getModalButton(page, 'Save').click();

  await expect(getText(page, '2 units')).toBeVisible();
  expect(await member.api.get(`/supplies/${supply.id}`)).toMatchObject({ onHand: '1.5' });
});
