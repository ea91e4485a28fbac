const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { createProduct, createSupply, fillMonth } = require('../support/pricing');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');

test('product list and pricing', async ({ page, context }) => {
  await openApp(page, await startSession('marina'), '/pricing');
  await expect(getText(page, 'Linen went up 20%')).toBeVisible();
  await capture(page, 'products/list');

  await getButton(page, /^Linen went up/).click();
  await expect(getButton(page, 'Charge $48.20')).toBeVisible();
  await capture(page, 'products/below-margin');
  await getButton(page, 'Back').click();

  await getButton(page, /^Linen apron/).click();
  await expect(getField(page, 'Minutes')).toBeVisible();
  await capture(page, 'products/pricing');

  await getButton(page, '+ Add supply').click();
  await expect(getText(page, 'French lace')).toBeVisible();
  await capture(page, 'products/supply-picker');
  await getButton(page, 'New supply').click();
  await capture(page, 'products/new-supply');
  await page.keyboard.press('Escape');
  await expect(getText(page, 'Add a supply')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, /^Batch, waste and fees/).click();
  await getField(page, 'Your own price').fill('69.90');
  await capture(page, 'products/own-price');

  await getField(page, 'Pieces in a batch').fill('2');
  await getField(page, 'Selling fee').fill('12');
  await getField(page, 'Your own price').fill('24');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, 'Name').scrollIntoViewIfNeeded();
  await capture(page, 'products/batch-below-cost');

  await context.setOffline(true);
  await capture(page, 'products/offline');
});

test('product list states and a new product', async ({ page }) => {
  await stallRequests(page, '/products');
  await openApp(page, await createMember(), '/pricing');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture(page, 'products/loading');

  await failRequests(page, '/products');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'products/error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'No products yet')).toBeVisible();
  await capture(page, 'products/empty');

  await getButton(page, 'Add product').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await capture(page, 'products/new');

  await getField(page, 'Margin on cost').fill('900');
  await getButton(page, 'Save').click();
  await capture(page, 'products/refused');
});

test('long names and amounts', async ({ page }) => {
  const member = await createMember();
  const name = 'Hand-embroidered silk organza with freshwater pearls and antique Chantilly edges';
  const supply = await createSupply(member, { name, purchasePrice: '9999999.99' });
  await createProduct(member, supply, { name, customPrice: '9999999.99', feePct: '6.5' });
  await openApp(page, member, '/pricing');
  await expect(getText(page, name)).toBeVisible();
  await capture(page, 'products/long-list');

  await getButton(page, /^Hand-embroidered/).click();
  await expect(getField(page, 'Minutes')).toBeVisible();
  await capture(page, 'products/long-pricing');
});

test('pricing defaults', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/settings/pricing');
  await expect(getField(page, 'Hourly rate')).toBeVisible();
  await capture(page, 'products/defaults');

  await getButton(page, /^Work out your rate/).click();
  await fillMonth(page, ['3000', '140', '600', '1000']);
  await expect(getText(page, /would (go|change)/)).toBeVisible();
  await capture(page, 'products/hour');

  await page.getByRole('switch').click();
  await expect(getText(page, 'Linen apron')).toBeVisible();
  await capture(page, 'products/hour-preview');
});

test('components', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/pricing');
  await getButton(page, /^Workroom candle/).scrollIntoViewIfNeeded();
  await capture(page, 'products/list-components');

  await getButton(page, /^Workroom candle/).click();
  await expect(getField(page, 'Quantity of Wax blend')).toBeVisible();
  await capture(page, 'products/with-component');

  await getButton(page, 'Options for Wax blend').click();
  await capture(page, 'products/line-units');
  await page.keyboard.press('Escape');

  await getButton(page, '+ Add component').click();
  await expect(getButton(page.getByRole('dialog'), /^Cathedral veil/)).toBeVisible();
  await capture(page, 'products/component-picker');
  await page.keyboard.press('Escape');

  await getButton(page, /^Batch, waste and fees/).click();
  await getField(page, 'Wholesale price').scrollIntoViewIfNeeded();
  await capture(page, 'products/wholesale');
  await getButton(page, 'Done').click();

  await getButton(page, 'More').click();
  await getButton(page, 'Duplicate in another size').click();
  await expect(getButton(page, 'Make the copy')).toBeVisible();
  await capture(page, 'products/another-size');
  await page.keyboard.press('Escape');

  await getButton(page, 'Back').click();
  await getButton(page, /^Wax blend/).click();
  await expect(getText(page, 'Cost of the batch')).toBeVisible();
  await capture(page, 'products/measured');
  await getButton(page, /^Batch, waste and fees/).click();
  await capture(page, 'products/measured-batch');
});

test('unpaid time, a changed supply and a changed currency', async ({ page }) => {
  const member = await createMember();
  const linen = await createSupply(member);
  const apron = await createProduct(member, linen, { hourlyRate: '0' });
  await createProduct(member, linen, { name: 'Market tote', hourlyRate: '0', customPrice: '40' });
  await openApp(page, member, `/products/${apron.id}`);
  await getField(page, 'Hours').fill('0.33');
  await getButton(page, /^You aren’t paying/).scrollIntoViewIfNeeded();
  await capture(page, 'products/unpaid');

  await getButton(page, /^You aren’t paying/).click();
  await expect(getField(page, 'I want to earn')).toBeVisible();
  await capture(page, 'products/hour-empty');

  await page.goto(`/supplies/${linen.id}`);
  await getButton(page, 'Other').click();
  await capture(page, 'supplies/units');
  await page.keyboard.press('Escape');
  await getField(page, 'Price paid').fill('36');
  await getButton(page, 'Save supply').click();
  await expect(getText(page, 'These prices changed')).toBeVisible();
  await capture(page, 'supplies/price-changes');

  await page.goto('/products/below-margin');
  await getButton(page, /^Charge/).click();
  await expect(getText(page, 'All prices look good')).toBeVisible();
  await capture(page, 'products/undo');

  await page.goto('/settings/region');
  await getButton(page, /^Currency,/).click();
  await page.getByRole('searchbox').fill('JPY');
  await getButton(page, /^JPY/).click();
  await page.getByRole('radio', { name: /^Convert them/ }).click();
  await getField(page, '1 USD is worth').fill('150');
  await capture(page, 'settings/conversion');
});
