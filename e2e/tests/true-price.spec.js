const { getButton, getField, getText, openTab, pickFile } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const {
  buildCsvFile,
  createProduct,
  createSupply,
  fillMonth,
  getPriceCardText,
  openImportPreview,
} = require('../support/pricing');
const { loseNextResponse } = require('../support/requests');
const { createDraft, getModalButton } = require('../support/sales');
const { expect, test } = require('../support/test');

const MONTH = ['3,000', '140', '600', '1000'];

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function addLine(page, { list, name, qty, unit, unitName }) {
  await getButton(page, `+ Add ${list}`).click();
  await getModalButton(page, new RegExp(`^${name}`)).click();
  await expect(getField(page, `Quantity of ${name}`)).toBeFocused();
  if (unitName) {
    await getButton(page, `Options for ${name}`).click();
    await getButton(page, `Measure in ${unitName}`).click();
    await expect(getText(page, unit)).toBeVisible();
  }
  await getField(page, `Quantity of ${name}`).fill(qty);
}

async function chooseCurrency(page, code) {
  await getButton(page, /^Currency,/).click();
  await page.getByRole('searchbox').fill(code);
  await getButton(page, new RegExp(`^${code}`)).click();
}

test('journey: her hour, a messy sheet, and a product with a component', async ({ page }) => {
  await openApp(page, member);

  await test.step('work out her hour', async () => {
    await getButton(page, /Put a price on your hour/).click();
    await fillMonth(page, MONTH);
    await expect(getText(page, '$21.43')).toBeVisible();
    await expect(getText(page, '15%')).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Put a price on your hour Done/)).toBeVisible();
  });

  await test.step('import the sheet', async () => {
    const file = buildCsvFile(
      'My candle supplies,,,,',
      ',,,,',
      'Item,Qty,UOM,Price,Total',
      'Soy wax,10,lbs,$2.80,$28.00',
      'Jars,12,pcs,$1.45,$17.40',
    );
    await openTab(page, 'Pricing');
    await openTab(page, 'Supplies');
    await getButton(page, 'Import from a spreadsheet').click();
    await pickFile(page, getButton(page, 'Choose a file'), file);
    await openImportPreview(page);
    await getButton(page, 'Import').click();
    await expect(getButton(page, /^Soy wax/)).toContainText('10 lb for $28.00');
  });

  await test.step('price the blend', async () => {
    await openTab(page, 'Products');
    await getButton(page, 'Add product').click();
    await getField(page, 'Name').fill('Wax blend');
    await addLine(page, {
      list: 'supply',
      name: 'Soy wax',
      qty: '2',
      unit: 'kg',
      unitName: 'kilograms',
    });
    await getField(page, 'Minutes').fill('40');
    await getButton(page, /^Batch, waste and fees/).click();
    await page.getByRole('radio', { name: 'oz', exact: true }).click();
    await getField(page, 'A batch makes').fill('70.5');
    await getButton(page, 'Done').click();
    await expect(getPriceCardText(page, '$26.63')).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Wax blend/)).toContainText('$26.63');
  });

  await getButton(page, 'Add product').click();
  await getField(page, 'Name').fill('Candle');
  await addLine(page, { list: 'supply', name: 'Jars', qty: '1' });
  await addLine(page, {
    list: 'component',
    name: 'Wax blend',
    qty: '200',
    unit: 'g',
    unitName: 'grams',
  });
  await expect(getPriceCardText(page, '$7.10')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Candle/)).toContainText('Costs $4.73$7.10');
});

test('unpaid time leads to her hour, whose rate returns to the product', async ({ page }) => {
  const apron = await createProduct(member, await createSupply(member), { hourlyRate: '0' });
  await openApp(page, member, `/products/${apron.id}`);

  await getButton(page, /^You aren’t paying yourself/).click();
  await fillMonth(page, MONTH);
  await getButton(page, 'Save').last().click();

  await expect(getField(page, 'Hourly rate')).toHaveValue('21.43');
});

test('her hour is previewed and then applied to her products', async ({ page }) => {
  await createProduct(member, await createSupply(member));
  await openApp(page, member, '/products/hourly-rate');
  await fillMonth(page, MONTH);

  await page.getByRole('switch', { name: 'Use for my product' }).click();
  await expect(getText(page, '$75.78')).toBeVisible();
  await getButton(page, 'Save').dblclick();
  await openTab(page, 'Pricing');

  await expect(getButton(page, /^Linen apron/)).toContainText('$75.78');
});

test('a copy in another size has scaled quantities', async ({ page }) => {
  const apron = await createProduct(member, await createSupply(member));
  await openApp(page, member, `/products/${apron.id}`);

  await getButton(page, 'More').click();
  await getButton(page, 'Duplicate in another size').click();
  await getButton(page, '150%').click();
  await getButton(page, 'Make the copy').click();

  await expect(getField(page, 'Quantity of Linen')).toHaveValue('2.25');
});

test('a conversion whose response was lost is not repeated', async ({ page }) => {
  const linen = await createSupply(member);
  await openApp(page, member, '/settings/region');
  await chooseCurrency(page, 'JPY');
  await page.getByRole('radio', { name: /^Convert them/ }).click();
  await getField(page, '1 USD is worth').fill('150');
  await loseNextResponse(page, '**/me/currency');

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getText(page, /^Your currency was already changed/)).toBeVisible();
  expect((await member.api.get(`/supplies/${linen.id}`)).purchasePrice).toBe('4500.00');
});

test('a product needs a typed price in a draft of another currency', async ({ page }) => {
  const draft = await createDraft(member);
  const profile = await member.api.patch('/me', { currency: 'EUR' });
  const apron = await createProduct(member, await createSupply(member));

  await openApp(page, { ...member, profile }, `/quotes/${draft.id}?productId=${apron.id}`);

  await expect(getText(page, 'This quote is in USD')).toBeVisible();
  await expect(getField(page, 'Unit price')).toHaveValue('');
});
