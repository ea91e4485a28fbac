const { getButton, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { captureBothSizes } = require('../support/pageScreenshots');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');

const CATALOG_PATH = '/community?tab=catalog';

test('long title', async ({ page, context }) => {
  const title = 'Hand-embroidered cathedral veil with Alençon lace edging, blusher and pearl comb';
  await page.route(/\/catalog(\?|\/[\da-f-]{36}$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('Two-tier veil', title);
    await route.fulfill({ response, body });
  });
  await openApp(page, await createMember(), CATALOG_PATH);
  await expect(getButton(page, /^Hand-embroidered/)).toBeVisible();
  await capture(page, 'catalog/grid-long-title');
  await getButton(page, /^Hand-embroidered/).click();
  await capture(page, 'catalog/item-long-title');
  await context.setOffline(true);
  await capture(page, 'catalog/item-offline');
});

test('catalog states', async ({ page }) => {
  await openApp(page, await createMember(), CATALOG_PATH);
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(getText(page, 'No favourites yet')).toBeVisible();
  await capture(page, 'catalog/empty');

  await page.getByRole('tab', { name: 'All' }).click();
  await getButton(page, /^Two-tier veil/).click();
  await expect(page.getByRole('tab', { name: 'Image 2 of 3' })).toBeVisible();
  await capture(page, 'catalog/item');
  await page.getByRole('tab', { name: 'Image 2 of 3' }).click();
  await getButton(page, /^Veil sewing guide/).scrollIntoViewIfNeeded();
  await capture(page, 'catalog/item-downloads');
  await getButton(page, 'Add to favourites').click();
  await getButton(page, 'Enlarge the image').click();
  await capture(page, 'catalog/zoom');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await page.getByRole('searchbox').fill('bride');
  await expect(getButton(page, /^Washed linens/)).toBeHidden();
  await capture(page, 'catalog/search');
  await page.getByRole('searchbox').fill('velvet');
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await capture(page, 'catalog/no-results');

  await page.goto('/catalog/00000000-0000-4000-8000-000000000000');
  await expect(getText(page, 'This is no longer here')).toBeVisible();
  await capture(page, 'catalog/deleted');

  await stallRequests(page, '/catalog');
  await page.goto(CATALOG_PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'catalog/loading');

  await failRequests(page, '/catalog');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'catalog/error');
});

test('no results in a filter', async ({ page }) => {
  await openApp(page, await createMember(), CATALOG_PATH);
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await page.getByRole('searchbox').fill('teapot');
  await expect(getText(page, /in Favourites/)).toBeVisible();
  await capture(page, 'catalog/no-results-in-filter');
});

for (const language of ['en', 'pt-BR']) {
  test(`an item’s files in the back office, in ${language}`, async ({ page }) => {
    const administrator = await createMember({ role: 'admin' });
    await administrator.api.patch('/me', { language });
    const [{ id }] = (await administrator.api.get('/catalog?q=two-tier')).items;
    const path = `/admin/catalog/${id}`;
    await page.goto((await administrator.api.post('/auth/web-session', { path })).url);
    await page.locator('[name=removed_ids]').last().check();
    await captureBothSizes(page, `catalog/item-form-${language}`, { fullPage: true });
  });
}
