const { getButton } = require('../support/actions');
const { createMember } = require('../support/members');
const { buildLine, createSentQuote, getModalButton, listRecords } = require('../support/sales');
const { expect, test } = require('../support/test');

const PROPOSAL = {
  items: [buildLine('1840', { description: 'Gown' }), buildLine('350', { isOptional: true })],
  shipping: '20',
  taxPct: '5',
};

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function openClientPage(page) {
  await page.goto((await createSentQuote(member, PROPOSAL)).clientUrl);
  return page.getByRole('checkbox', { name: /Cathedral veil/ });
}

test('the client confirms the total of the options that she ticked', async ({ page }) => {
  await (await openClientPage(page)).check();
  await getButton(page, 'Accept quote').click();
  await expect(page.getByRole('dialog')).toContainText('$2,320.50');

  await Promise.all([page.waitForEvent('load'), getModalButton(page, 'Yes, accept').click()]);

  expect(await listRecords(member, '/orders')).toMatchObject([{ total: '2320.50' }]);
});

test('a tick whose total cannot be loaded is undone', async ({ page, context }) => {
  const option = await openClientPage(page);
  await context.setOffline(true);

  await option.click();

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(option).not.toBeChecked();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the total follows the options on request', async ({ page }) => {
    await (await openClientPage(page)).check();

    await getButton(page, 'Update the total').click();

    await expect(page.locator('.quote-total')).toContainText('$2,320.50');
  });
});
