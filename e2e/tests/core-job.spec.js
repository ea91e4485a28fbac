const { readFile } = require('node:fs/promises');

const { getButton, getField, getText, openTab, submitSignIn } = require('../support/actions');
const { createMember } = require('../support/members');
const { enterClient } = require('../support/sales');
const { expect, test } = require('../support/test');

test('journey: supply, product, quote, PDF, sent, accepted', async ({ page }) => {
  await page.goto('/');
  await submitSignIn(page, await createMember());

  await test.step('add the supply', async () => {
    await openTab(page, 'Pricing');
    await openTab(page, 'Supplies');
    await getButton(page, 'Add a supply').click();
    await getField(page, 'Name').fill('Linen');
    await getField(page, 'Quantity bought').fill('2');
    await getField(page, 'Price paid').fill('30.00');
    await getButton(page, 'Save supply').click();
  });

  await test.step('price the product', async () => {
    await openTab(page, 'Products');
    await getButton(page, 'Add product').click();
    await getField(page, 'Name').fill('Linen apron');
    await getButton(page, '+ Add supply').click();
    await getButton(page.getByRole('dialog'), /^Linen/).click();
    await expect(getField(page, 'Quantity of Linen')).toBeFocused();
    await getField(page, 'Quantity of Linen').fill('1.5');
    await getField(page, 'Minutes').fill('60');
    await getField(page, 'Hourly rate').fill('20');
    await getButton(page, 'Save').click();
  });

  await test.step('write the quote', async () => {
    await openTab(page, 'Quotes');
    await getButton(page, 'New quote').first().click();
    await enterClient(page, 'Estúdio Sol');
    await getButton(page, /^Add an item/).click();
    await getButton(page.getByRole('dialog'), /^Linen apron/).click();
    await getField(page, 'Quantity').fill('2');
    await getButton(page, 'Add item').click();
    await expect(getText(page, 'Your profit: $46.76')).toBeVisible();
  });

  await test.step('share the PDF and mark the quote sent', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      getButton(page, 'Share PDF').click(),
    ]);
    expect(download.suggestedFilename()).toMatch(/^Quote-0001\.pdf/);
    expect(await readFile(await download.path(), 'utf8')).toContain('$140.26');
    await getButton(page, 'Yes, mark it sent').click();
  });

  await getButton(page, 'Accept').click();
  await getButton(page, 'Create order').click();

  await expect(getText(page, '$0.00 of $140.26 paid')).toBeVisible();
});
