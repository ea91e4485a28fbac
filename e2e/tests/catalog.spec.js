const { getButton, getText, openTab } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { expect, test } = require('../support/test');

test.beforeEach(async ({ page }) => {
  await openApp(page, await createMember(), '/community?tab=catalog');
});

test('acceptance check 11: the Catalog search is kept after opening Orders', async ({ page }) => {
  await page.getByRole('searchbox').fill('bride');

  await openTab(page, 'Orders');
  await expect(page.getByRole('heading', { name: 'Orders', exact: true })).toBeVisible();
  await openTab(page, 'Community');

  await expect(page.getByRole('searchbox', { name: 'Search the catalog' })).toHaveValue('bride');
  await expect(getButton(page, /^Two-tier veil/)).toBeVisible();
});

test('the category is kept after opening Orders', async ({ page }) => {
  await openTab(page, 'Patterns');

  await openTab(page, 'Orders');
  await openTab(page, 'Community');

  await expect(page.getByRole('tab', { name: 'Patterns', selected: true })).toBeVisible();
});

test('a search shows its number of results', async ({ page }) => {
  await page.getByRole('searchbox').fill('veil two-tier');

  await expect(getText(page, '1 result')).toBeVisible();
});

test('a favourite appears under Favourites', async ({ page }) => {
  await getButton(page, /^A-line gown/).click();

  await getButton(page, 'Add to favourites').click();
  await expect(getButton(page, 'Remove from favourites')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Favourites');

  await expect(getButton(page, /^Two-tier veil/)).toBeHidden();
  await expect(getButton(page, /^A-line gown.*A favourite$/)).toBeVisible();
});
