const { getButton, getField, getText, pickFile } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const {
  buildLine,
  createDraft,
  createSentQuote,
  getModalButton,
  listRecords,
} = require('../support/sales');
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

test('the details that are asked before the first quote are saved', async ({ page }) => {
  await openApp(page, member, `/quotes/${(await createDraft(member)).id}`);
  await getButton(page, 'Mark sent').click();
  await getField(page, 'Contact').fill('marina@atelie.example');

  await getButton(page, 'Continue').click();

  await getText(page, 'Send it to Beatriz Lima').waitFor();
  expect((await member.api.get('/me/atelier')).contact).toBe('marina@atelie.example');
});

test('Quotes opens on a tab that has quotes', async ({ page }) => {
  await createSentQuote(member);

  await openApp(page, member, '/quotes');

  await expect(getButton(page, /Beatriz Lima/)).toBeVisible();
});

test('"Work out a price" returns with the new product as a line', async ({ page }) => {
  await openApp(page, member, '/quotes/new');
  await getButton(page, /^Add an item/).click();
  await getButton(page, /^Work out a price/).click();
  await getField(page, 'Name').fill('Christening gown');

  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Christening gown/)).toBeVisible();
  await expect(getButton(page, 'Save draft')).toBeVisible();
});

test('a reference photo is saved with the draft', async ({ page }) => {
  const { id } = await createDraft(member);
  await openApp(page, member, `/quotes/${id}`);
  await getButton(page, '+ Private note · Photos').click();
  await getButton(page, 'Add a photo').click();
  await pickFile(page, getButton(page, 'Choose from library'), 'dev/demo/images/bridal-dress.png');
  await getButton(page, 'Remove photo 1').waitFor();

  await getButton(page, 'Save draft').click();

  await getText(page, 'Draft saved').waitFor();
  expect((await member.api.get(`/quotes/${id}`)).photos).toHaveLength(1);
});
