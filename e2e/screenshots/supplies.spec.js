const { getButton, getField, getText, pickFile } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { buildCsvFile, backdatePrices, createProduct, createSupply } = require('../support/pricing');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');

const LIST_PATH = '/pricing?tab=supplies';

test('supply list and form', async ({ page }) => {
  await openApp(page, await startSession('marina'), LIST_PATH);
  await expect(getText(page, 'Brass rivets')).toBeVisible();
  await capture(page, 'supplies/list');

  await getButton(page, 'More').click();
  await capture(page, 'supplies/menu');
  await getButton(page, 'Name').click();

  await getButton(page, /^Linen/).click();
  await expect(getButton(page, /^Market tote/)).toBeVisible();
  await capture(page, 'supplies/form');

  await getButton(page, 'Delete supply').click();
  await expect(getText(page, 'Linen is in use')).toBeVisible();
  await capture(page, 'supplies/in-use');
  await getButton(page, 'Got it').click();

  await getButton(page, /^Category/).click();
  await capture(page, 'supplies/category');
  await getButton(page, 'Fabric').click();

  await getField(page, 'Price paid').fill('36.00');
  await expect(getText(page, 'Was $75.60')).toBeVisible();
  await getText(page, '2 m for $24.00').scrollIntoViewIfNeeded();
  await capture(page, 'supplies/price-preview');
});

test('supply list states', async ({ page, context }) => {
  const member = await createMember();
  await stallRequests(page, '/supplies');
  await openApp(page, member, LIST_PATH);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture(page, 'supplies/loading');

  await failRequests(page, '/supplies');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'supplies/error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'No supplies yet')).toBeVisible();
  await capture(page, 'supplies/empty');

  await page.getByRole('searchbox').fill('velvet');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await capture(page, 'supplies/no-results');

  await getButton(page, 'Add supply').click();
  await getField(page, 'Quantity bought').fill('1,500');
  await getButton(page, 'Save supply').click();
  await capture(page, 'supplies/refused');

  await context.setOffline(true);
  await capture(page, 'supplies/offline');
});

test('long names and amounts', async ({ page }) => {
  const member = await createMember();
  const name = 'Hand-embroidered silk organza with freshwater pearls and antique Chantilly edges';
  const supply = await createSupply(member, { name, category: name, purchaseQty: '1' });
  await createProduct(member, supply, { name });
  await backdatePrices(member);
  await member.api.patch(`/supplies/${supply.id}`, { purchasePrice: '9999999.99' });
  await openApp(page, member, LIST_PATH);
  await expect(getButton(page, /^Hand-embroidered/)).toBeVisible();
  await capture(page, 'supplies/long-list');

  await getButton(page, /^Hand-embroidered/).click();
  await expect(getText(page, 'Was $107.25')).toBeVisible();
  await capture(page, 'supplies/long-form');
  await getText(page, '1 m for $30.00').scrollIntoViewIfNeeded();
  await capture(page, 'supplies/long-form-end');
});

test('import', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/supplies/import');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await capture(page, 'supplies/import');

  await pickFile(page, getButton(page, 'Choose a file'), buildCsvFile(''));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'supplies/import-refused');

  await pickFile(
    page,
    getButton(page, 'Choose a file'),
    'cases/import-layouts/sheet-per-category.xlsx',
  );
  await expect(getText(page, 'First row')).toBeVisible();
  await capture(page, 'supplies/import-sheets');
  await getButton(page, /Price paid$/).click();
  await capture(page, 'supplies/import-meaning');
  await getButton(page.getByRole('dialog'), /^Price paid/).click();
  await getButton(page, /^Name .+ Name$/).click();
  await getButton(page.getByRole('dialog'), 'Leave out').click();
  await expect(getText(page, 'Choose the column with the names.')).toBeVisible();
  await capture(page, 'supplies/import-no-name');
  await getButton(page, 'Back').click();

  const file = buildCsvFile(
    'Material,Unit,Qty,Price paid,Category,Shop',
    'Linen,m,2,$34.00,Fabric,Market',
    'Velvet ribbon,metres,10,$14.50,Trims,Market',
    'Beeswax,kg,1,$18.00,,Online',
    'Cotton tape,m,25,$20.00,Trims,Mill',
    'Seed beads,bag,3,$22.00,Trims,Online',
  );
  await pickFile(page, getButton(page, 'Choose a file'), file);
  await expect(getText(page, 'First row')).toBeVisible();
  await capture(page, 'supplies/import-columns');

  await getButton(page, /^Preview/).click();
  await expect(getText(page, /\d to save/)).toBeVisible();
  await capture(page, 'supplies/import-preview');

  await stallRequests(page, '/supplies/import');
  await getButton(page, 'Import').click();
  await capture(page, 'supplies/import-progress');
});
