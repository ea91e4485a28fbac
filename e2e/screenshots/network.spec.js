const { getButton, getField, getText, openTab } = require('../support/actions');
const { followLink, saveForm, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { captureBothSizes } = require('../support/pageScreenshots');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');
const { getChart, publishShowcase, sendQuoteRequest } = require('../support/showcase');

const LONG_NAME = 'Maria Aparecida de Albuquerque Vasconcelos e Bittencourt, Noivas e Enxovais';
const LONG_PRODUCT_NAME =
  'Hand-embroidered cathedral veil in silk tulle with a Chantilly lace border, 4 m';

test('network reports', async ({ page, context }) => {
  await openApp(page, await startSession('marina'), '/network');
  await expect(getChart(page, 'Views')).toBeVisible();
  await capture(page, 'network/30-days');
  for (const dayCount of [7, 90]) {
    await openTab(page, `${dayCount} days`);
    await expect(getChart(page, 'Views')).toHaveAccessibleName(new RegExp(`last ${dayCount} days`));
    if (dayCount === 90) await getChart(page, 'Views').click();
    await capture(page, `network/${dayCount}-days`);
  }
  await openTab(page, '7 days');
  await expect(getChart(page, 'Views')).toHaveAccessibleName(/last 7 days/);
  await getText(page, /^Compared with/).scrollIntoViewIfNeeded();
  await getChart(page, 'Contact clicks').getByTestId('metric-chart').click();
  await capture(page, 'network/charts');
  await context.setOffline(true);
  await capture(page, 'network/offline');
  await context.setOffline(false);

  await getButton(page, /new quote request/).click();
  await expect(getText(page, 'Teresa Lima')).toBeVisible();
  await capture(page, 'network/requests');
  await getButton(page, /Marta Nunes/).click();
  await expect(getButton(page, 'Create draft quote')).toBeVisible();
  await capture(page, 'network/request');
  await getButton(page, 'Delete request').click();
  await capture(page, 'network/request-delete');

  await stallRequests(page, '/showcase');
  await page.goto('/network');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'network/loading');
  await failRequests(page, '/showcase');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'network/error');
});

test('network of a new member without Pricing or Quotes', async ({ page, playwright }) => {
  const member = await createMember({ displayName: LONG_NAME, modules: ['network'] });
  await openApp(page, member, '/network');
  await expect(getChart(page, 'Views')).toBeVisible();
  await capture(page, 'network/unpublished');
  await getButton(page, /Quote requests/).click();
  await expect(getText(page, 'No requests yet')).toBeVisible();
  await capture(page, 'network/requests-empty');

  await page.goto('/web?path=/showcase/edit');
  const editor = page.frameLocator('iframe');
  await getButton(editor, 'Publish').click();
  await expect(editor.getByRole('alert')).toBeVisible();
  await capture(page, 'network/editor-refused');

  await page.goto(await publishShowcase(playwright, member, { name: LONG_NAME }));
  await capture(page, 'showcase/no-products');
  await followLink(page, 'Request a quote');
  await sendQuoteRequest(page, { name: LONG_NAME });
  await capture(page, 'showcase/request-sent');
  await openApp(page, member, '/network/requests');
  await getButton(page, /A veil for June/).click();
  await expect(getButton(page, 'Create draft quote')).toBeVisible();
  await capture(page, 'network/request-locked');
});

test('showcase pages', async ({ page }) => {
  const marina = await startSession('marina');
  await page.goto((await marina.api.post('/auth/web-session', {})).url);
  await page.goto(`${API_URL}/showcase/edit`);
  await capture(page, 'showcase/editor');
  await page.getByText('Visitors never see').scrollIntoViewIfNeeded();
  await capture(page, 'showcase/editor-products');
  await followLink(page, 'Preview the saved page');
  await capture(page, 'showcase/preview');

  const { url } = await marina.api.get('/showcase');
  await page.goto(url);
  await captureBothSizes(page, 'showcase/page');
  await followLink(page, 'Cathedral veil');
  await followLink(page, 'Ask about this');
  await getField(page, 'What would you like made?').fill('In ivory, 3 m long.');
  await getField(page, 'Your name').fill('Beatriz Alves');
  await capture(page, 'showcase/request');
  await getField(page, 'Email or phone').fill('beatriz');
  await getButton(page, 'Send request').click();
  await expect(getText(page, /Enter an email address/)).toBeVisible();
  await capture(page, 'showcase/request-refused');
  await followLink(page, 'Back to the showcase');
  await getButton(page, 'Discard').click();
  await followLink(page, 'More ways to get in touch');
  await captureBothSizes(page, 'showcase/contact');
  await page.goto(`${API_URL}/s/unknown`);
  await capture(page, 'showcase/not-found');
});

test('a showcase with a long product name and the highest price', async ({
  context,
  page,
  playwright,
}) => {
  const member = await createMember();
  const { id } = await member.api.post('/products', {
    name: LONG_PRODUCT_NAME,
    labourMinutes: 0,
    hourlyRate: '0',
    overheadPct: '0',
    marginPct: '0',
    customPrice: '9999999.99',
    supplies: [],
  });
  const fields = { headline: 'Made to last!', product_ids: id, priced_product_ids: id };
  await page.goto(await publishShowcase(playwright, member, fields));
  await capture(page, 'showcase/long-product');

  await page.goto((await member.api.post('/auth/web-session', { path: '/showcase/edit' })).url);
  await context.setOffline(true);
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByText('Visitors never see').scrollIntoViewIfNeeded();
  await capture(page, 'showcase/editor-offline');
});

test('showcases in the back office', async ({ page }) => {
  await signInToBackOffice(page);
  await followLink(page, 'Showcases');
  await captureBothSizes(page, 'back-office/showcases');
  await followLink(page, 'Marina Costa');
  await captureBothSizes(page, 'back-office/showcases-edit');
  await page.goto(`${API_URL}/admin/showcases/settings`);
  await captureBothSizes(page, 'back-office/showcases-settings');
});

test('a showcase that an administrator unpublished', async ({ page, playwright }) => {
  const member = await createMember({ displayName: 'Rosa Matos' });
  await publishShowcase(playwright, member);
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/showcases/${member.id}`);
  await page.getByLabel(/^Unpublish/).check();
  await saveForm(page);

  await openApp(page, member, '/network');

  await expect(getText(page, 'Your showcase was unpublished')).toBeVisible();
  await capture(page, 'network/blocked');
});
