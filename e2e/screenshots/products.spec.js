const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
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
  await getField(page, 'Income you want each month').fill('2800');
  await getField(page, 'Hours of making each month').fill('112');
  await capture(page, 'products/rate-calculator');
});
