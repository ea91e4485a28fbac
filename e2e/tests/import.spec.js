const path = require('node:path');

const { downloadFile, getButton, getText, pickFile } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { buildCsvFile, createSupply, openImportPreview } = require('../support/pricing');
const { getModalButton } = require('../support/sales');
const { expect, test } = require('../support/test');

const LAYOUTS_DIRECTORY = path.join(__dirname, '../../cases/import-layouts');

let member;

test.beforeEach(async () => {
  member = await createMember();
});

async function chooseFile(page, file) {
  await openApp(page, member, '/pricing?tab=supplies');
  await getButton(page, 'Import from a spreadsheet').click();
  await pickFile(page, getButton(page, 'Choose a file'), file);
}

async function chooseOption(page, rowName, optionName) {
  await getButton(page, rowName).click();
  await Promise.all([
    page.waitForResponse(
      (response) => response.url().includes('/layout') && response.request().method() === 'POST',
    ),
    getModalButton(page, optionName).click(),
  ]);
}

test('an import explains a refused row and saves the others', async ({ page }) => {
  await chooseFile(
    page,
    buildCsvFile('Name;Unit;Qty;Price', 'Silk;metres;2;12,50', 'Wool;bag;1;3'),
  );

  await openImportPreview(page);
  await expect(getText(page, /Row 3, Unit: “bag” isn’t a unit/)).toBeVisible();
  await getButton(page, 'Import').click();

  await expect(getButton(page, /^(Silk|Wool)/)).toHaveText([/^Silk.*\$6\.25/]);
});

test('an exported file imports with nothing to change', async ({ page }) => {
  await createSupply(member);
  await openApp(page, member, '/pricing?tab=supplies');

  await getButton(page, 'More').click();
  const download = await downloadFile(page, getButton(page, 'Export supplies'));
  await page.goto('/supplies/import');
  await pickFile(page, getButton(page, 'Choose a file'), await download.path());
  await openImportPreview(page);

  await expect(page.getByRole('tab', { name: /^Unchanged/ })).toContainText('1');
});

test('a changed meaning changes the first row’s cost', async ({ page }) => {
  await chooseFile(page, buildCsvFile('Name,Unit,Qty,Price', 'Linen,m,3,12'));
  await expect(getText(page, '$4.00')).toBeVisible();

  await chooseOption(page, /^Price 12/, /^Price for one/);

  await expect(getText(page, '3 m for $36.00')).toBeVisible();
});

test('an uncertain guess is confirmed by opening the preview', async ({ page }) => {
  await chooseFile(page, buildCsvFile('Stuff,Unit,Qty,Price', 'Linen,m,3,12.50'));
  await expect(getText(page, /We weren’t sure/)).toBeVisible();

  await openImportPreview(page);

  await expect(getText(page, '1 to save')).toBeVisible();
});

test('one unit applies to the rows that have none', async ({ page }) => {
  await chooseFile(page, buildCsvFile('Name,Qty,Price', 'Wax,2,18'));

  await chooseOption(page, /^One unit for all/, 'kg');

  await expect(getText(page, '2 kg for $18.00')).toBeVisible();
});

test('a sheet that is switched off is named in the preview', async ({ page }) => {
  await chooseFile(page, path.join(LAYOUTS_DIRECTORY, 'sheet-per-category.xlsx'));

  await page.getByRole('checkbox', { name: /^Fabric/ }).click();
  await openImportPreview(page);

  await expect(getText(page, /Sheets we didn’t read: Fabric/)).toBeVisible();
});

test('Back from the preview keeps the chosen meanings', async ({ page }) => {
  await chooseFile(page, buildCsvFile('Name,Unit,Qty,Price', 'Linen,m,3,12'));
  await chooseOption(page, /^Price 12/, /^Price for one/);
  await openImportPreview(page);

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Price 12 Price for one/)).toBeVisible();
});

test('a slow import can be cancelled', async ({ page }) => {
  await chooseFile(page, buildCsvFile('Name,Unit,Qty,Price', 'Linen,m,3,12'));
  await openImportPreview(page);
  await page.route(/dryRun=false/, () => {});

  await getButton(page, 'Import').click();
  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Import')).toBeEnabled();
});

test('a supply that another device added after the preview is saved once', async ({ page }) => {
  await chooseFile(page, buildCsvFile('Name,Unit,Qty,Price', 'Linen,m,3,12'));
  await openImportPreview(page);
  await expect(getText(page, '1 to save')).toBeVisible();
  await createSupply(member, { name: 'Linen' });

  await getButton(page, 'Import').dblclick();

  await expect(getButton(page, /^Linen/)).toHaveCount(1);
});
