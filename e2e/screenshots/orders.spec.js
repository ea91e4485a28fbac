const { getButton, getField, getText, openTab } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { buildLine, chooseMenuAction, createOrder, getModalButton } = require('../support/sales');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');

test('order list', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/orders');
  await expect(getText(page, 'Helena Prado')).toBeVisible();
  await capture(page, 'orders/list');
  await getButton(page, 'Filter by due date').click();
  await capture(page, 'orders/list-due-filter');
  await getButton(page, 'Due this week').click();
  await expect(getText(page, 'Rita Moura')).toBeHidden();
  await capture(page, 'orders/list-filtered');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('velvet');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await capture(page, 'orders/list-no-results');
});

test('order list states and a new order', async ({ page }) => {
  await openApp(page, await createMember(), '/quotes');
  await stallRequests(page, '/orders');
  await openTab(page, 'Orders');
  await capture(page, 'orders/list-loading');

  await failRequests(page, '/orders');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'orders/list-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Nothing on the table')).toBeVisible();
  await capture(page, 'orders/list-empty');
  await getButton(page, 'New order').last().click();
  await getButton(page, 'Create order').click();
  await capture(page, 'orders/new-refused');
});

test('order detail', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/orders');
  await getButton(page, /Helena Prado/).click();
  await expect(getText(page, 'Left to pay')).toBeVisible();
  await capture(page, 'orders/detail');
  await getButton(page, /^Quote #/).scrollIntoViewIfNeeded();
  await capture(page, 'orders/detail-end');
  await chooseMenuAction(page, 'Contact the client');
  await capture(page, 'orders/contact');
  await page.keyboard.press('Escape');
  await chooseMenuAction(page, 'Cancel order');
  await expect(getButton(page, 'Keep order')).toBeVisible();
  await capture(page, 'orders/cancel');
  await getButton(page, 'Keep order').click();
  await getButton(page, 'Edit items').click();
  await capture(page, 'orders/edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('200.00');
  await getModalButton(page, 'Record payment').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'orders/payment-refused');
});

test('order detail states', async ({ page, context }) => {
  const member = await createMember();
  const { id } = await createOrder(member);
  await openApp(page, member, '/orders');
  await stallRequests(page, `/orders/${id}`);
  await getButton(page, /Helena/).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'orders/detail-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(getText(page, 'Left to pay')).toBeVisible();
  await context.setOffline(true);
  await capture(page, 'orders/detail-offline');

  await context.setOffline(false);
  await member.api.delete(`/orders/${id}`);
  await page.reload();
  await expect(getButton(page, 'Go back')).toBeVisible();
  await capture(page, 'orders/detail-deleted');
});

test('final statuses, with long names and amounts', async ({ page }) => {
  const member = await createMember();
  const fields = {
    clientName: 'Cooperativa de Tecelagem Manual e Tinturaria Natural da Serra da Estrela, Lda.',
    items: [buildLine('9999999.99')],
  };
  const delivered = await createOrder(member, { ...fields, isDeliveredAndPaid: true });
  await member.api.post(`/orders/${delivered.id}/payments/${delivered.payments[0].id}/void`);
  const cancelled = await createOrder(member);
  await member.api.patch(`/orders/${cancelled.id}`, { status: 'cancelled' });
  for (const [name, path] of Object.entries({
    'list-unpaid': '/orders',
    delivered: `/orders/${delivered.id}`,
    cancelled: `/orders/${cancelled.id}`,
  })) {
    await openApp(page, member, path);
    await expect(getText(page, 'Cathedral veil')).toBeVisible();
    await capture(page, `orders/${name}`);
  }
});
