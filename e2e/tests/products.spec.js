const { getButton, getField, getText, openTab, pickFile } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const {
  backdatePrices,
  createProduct,
  createSupply,
  fillMonth,
  getPriceCardText,
} = require('../support/pricing');
const { expect, test } = require('../support/test');

let member;
let linen;
test.beforeEach(async () => {
  member = await createMember();
  linen = await createSupply(member);
});

async function openApron(page, fields) {
  const apron = await createProduct(member, linen, fields);
  await openApp(page, member, '/pricing');
  await getButton(page, /^Linen apron/).click();
  return apron;
}

for (const [hourlyRate, expectedCost, expectedPrice] of [
  ['20.00', '$46.75', '$70.13'],
  ['30.00', '$57.75', '$86.63'],
]) {
  test(`acceptance check 3: at ${hourlyRate} an hour the price is ${expectedPrice}`, async ({
    page,
  }) => {
    await openApp(page, member, '/pricing');

    await getButton(page, 'Add product').click();
    await getField(page, 'Name').fill('Linen apron');
    await getButton(page, '+ Add supply').click();
    await getButton(page, /^Linen/).click();
    await expect(getField(page, 'Quantity of Linen')).toBeFocused();
    await getField(page, 'Quantity of Linen').fill('1.5');
    await getField(page, 'Minutes').fill('60');
    await getField(page, 'Hourly rate').fill(hourlyRate);
    await getField(page, 'Overhead').fill('10');
    await getField(page, 'Margin on cost').fill('50');

    await expect(getPriceCardText(page, expectedCost)).toBeVisible();
    await expect(getPriceCardText(page, expectedPrice)).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Linen apron/)).toContainText(
      `Costs ${expectedCost}${expectedPrice}`,
    );
  });
}

test('the picker creates a supply without leaving the product', async ({ page }) => {
  await openApron(page);

  await getButton(page, '+ Add supply').click();
  await page.getByRole('searchbox', { name: 'Search supplies' }).fill('Tape');
  await getButton(page, 'New supply “Tape”').click();
  await getField(page, 'Quantity bought').fill('25');
  await getField(page, 'Price paid').fill('20');
  await getButton(page, 'Save and add').click();
  await expect(getField(page, 'Quantity of Tape')).toBeFocused();
  await getField(page, 'Quantity of Tape').fill('5');

  await expect(getPriceCardText(page, '$26.50')).toBeVisible();
});

test('a supply bought in metres is saved in centimetres', async ({ page }) => {
  await openApron(page);

  await getButton(page, 'Options for Linen').click();
  await getButton(page, /^Measure in centimetres/).click();
  await expect(getField(page, 'Quantity of Linen')).toHaveValue('150');
  await getField(page, 'Quantity of Linen').fill('100');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Linen apron/)).toContainText('Costs $38.50');
});

test('removing a line keeps the quantity of the next', async ({ page }) => {
  const silk = await createSupply(member, { name: 'Silk' });
  const supplies = [
    { supplyId: linen.id, qty: '1' },
    { supplyId: silk.id, qty: '2' },
  ];
  await openApron(page, { supplies });

  await getButton(page, 'Options for Linen').click();
  await getButton(page, 'Remove from product').click();
  await expect(getField(page, 'Quantity of Linen')).toBeHidden();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Linen apron/)).toContainText('Costs $55.00');
});

test('an own price below cost is flagged', async ({ page }) => {
  await openApron(page);

  await getButton(page, /^Batch, waste and fees/).click();
  await getField(page, 'Your own price').fill('40');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Below cost: you lose $6.75 on each one. An hour of your work earns $13.25.',
  );
});

test('an invalid fee is reported after its sheet is closed', async ({ page }) => {
  await openApron(page);

  await getButton(page, /^Batch, waste and fees/).click();
  await getField(page, 'Selling fee').fill('100');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Selling fee: Enter 50 or less.')).toBeVisible();
});

test('after a supply’s price increases, one tap applies the suggested price', async ({ page }) => {
  await createProduct(member, linen, { customPrice: '70.13' });
  await backdatePrices(member);
  await openApp(page, member, '/pricing?tab=supplies');
  await getButton(page, /^Linen/).click();
  await getField(page, 'Price paid').fill('36');
  await getButton(page, 'Save supply').click();
  await expect(page.getByRole('dialog')).toContainText(/\$77\.55\s*Was \$70\.13/);
  await getButton(page, 'Done').click();

  await openTab(page, 'Products');
  await getButton(page, /^Linen went up 20%/).click();
  await getButton(page, 'Charge $77.55').click();
  await getButton(page, 'Back to products').click();

  await expect(getButton(page, /^Linen apron/)).toContainText('$77.55');
});

test('taking the suggested price can be undone', async ({ page }) => {
  await createProduct(member, linen, { customPrice: '60' });
  await openApp(page, member, '/products/below-margin');
  await getButton(page, 'Charge $70.13').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Linen apron/)).toContainText('$60.00');
});

test('a product that was opened before shows the new price of its supply', async ({ page }) => {
  await openApron(page);
  await getButton(page, 'Back').click();
  await openTab(page, 'Supplies');
  await getButton(page, /^Linen/).click();
  await getField(page, 'Quantity bought').fill('3');
  await getButton(page, 'Save supply').click();
  await getButton(page, 'Done').click();

  await openTab(page, 'Products');
  await getButton(page, /^Linen apron/).click();

  await expect(getPriceCardText(page, '$38.50')).toBeVisible();
});

test('a calculated hourly rate becomes the default of a new product', async ({ page }) => {
  await openApp(page, member, '/settings/pricing');

  await getButton(page, /^Work out your rate/).click();
  await fillMonth(page, ['3000', '120', '', '']);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Your hour is saved')).toBeVisible();
  await page.goto('/products/new');

  await expect(getField(page, 'Hourly rate')).toHaveValue('25');
});

test('a photo is saved with the product', async ({ page }) => {
  const apron = await openApron(page);

  await getButton(page, 'Photos').click();
  await getButton(page, 'Add a photo').click();
  await pickFile(page, getButton(page, 'Choose from library'), 'dev/demo/images/linen-apron.png');
  await expect(getButton(page, 'Photos').locator('img')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Product saved')).toBeVisible();
  expect((await member.api.get(`/products/${apron.id}`)).photoUrl).toMatch(/^\/uploads\//);
});

test('several photos are added at once, up to the limit', async ({ page }) => {
  const apron = await openApron(page);
  const paths = Array(7).fill('dev/demo/images/linen-apron.png');

  await getButton(page, 'Add a photo').click();
  await pickFile(page, getButton(page, 'Choose from library'), paths);
  await expect(getButton(page, 'Photo 6')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Product saved')).toBeVisible();
  expect((await member.api.get(`/products/${apron.id}`)).photos).toHaveLength(6);
});

test('a first product is offered no components', async ({ page }) => {
  await openApp(page, member, '/products/new');

  await expect(getButton(page, '+ Add supply')).toBeVisible();
  await expect(getButton(page, '+ Add component')).toBeHidden();
});

test('duplicating opens the copy', async ({ page }) => {
  await openApron(page);

  await getButton(page, 'More').click();
  await getButton(page, 'Duplicate').click();

  await expect(getField(page, 'Name')).toHaveValue('Linen apron (copy)');
});

test('a deleted product is removed from the list', async ({ page }) => {
  await openApron(page);

  await getButton(page, 'More').click();
  await getButton(page, 'Delete product').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No products yet')).toBeVisible();
});

test('leaving with unsaved changes asks for confirmation', async ({ page }) => {
  await openApron(page);

  await getField(page, 'Minutes').fill('90');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Minutes')).toHaveValue('90');
});

test('Add to quote saves the product and opens a new quote', async ({ page }) => {
  await openApron(page);

  await getField(page, 'Hourly rate').fill('30');
  await getButton(page, 'Add to quote').click();

  await expect(page).toHaveURL(/\/quotes\/new/);
  await expect(getButton(page, /^Linen apron/)).toContainText('$86.63');
});

test('the margin banner stays visible during a search', async ({ page }) => {
  await createProduct(member, linen, { customPrice: '50' });
  await openApp(page, member, '/pricing');

  await page.getByPlaceholder('Search products').fill('veil');

  await getText(page, 'Nothing matches').waitFor();
  await expect(getButton(page, /margin/)).toBeVisible();
});
