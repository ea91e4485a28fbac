const { getButton, getField, getText, openTab, pickDate, pickFile } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const { addFreeTextLine, createDraft, enterClient, listRecords } = require('../support/sales');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function createApron() {
  return createProduct(member, await createSupply(member));
}

test('acceptance check 5: a discount above the subtotal is rejected', async ({ page }) => {
  await openApp(page, member, '/quotes/new');
  await addFreeTextLine(page, 'Alteration', '100');
  await getField(page, 'Discount').fill('120');

  await getButton(page, 'Save draft').click();

  await expect(page.getByRole('alert')).toContainText('more than the subtotal of $100.00');
  await expect(getField(page, 'Discount')).toHaveValue('120');
  expect(await listRecords(member, '/quotes')).toEqual([]);
});

test('acceptance check 10: offline, Quotes shows the banner and Save is disabled', async ({
  page,
  context,
}) => {
  await createDraft(member);
  await openApp(page, member, '/quotes');
  await getButton(page, /Beatriz Lima/).click();
  await expect(getButton(page, 'Save draft')).toBeEnabled();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await context.setOffline(true);

  await openTab(page, 'Quotes');

  await expect(getText(page, 'Connect to the internet to continue').last()).toBeVisible();
  await expect(getButton(page, 'New quote')).toBeDisabled();
  await getButton(page, /Beatriz Lima/).click();
  await expect(getButton(page, 'Save draft')).toBeDisabled();
});

test('a percentage discount follows an item that is added after saving', async ({ page }) => {
  const quote = await createDraft(member);
  await openApp(page, member, `/quotes/${quote.id}`);
  await page.getByRole('tab', { name: '%' }).click();
  await getField(page, 'Discount').fill('12,5');
  await getButton(page, 'Save draft').click();
  await getText(page, 'Draft saved').waitFor();
  await page.reload();

  await addFreeTextLine(page, 'Comb', '50');

  await expect(getText(page, /^.\$50\.00$/)).toBeVisible();
});

test('the editor warns of a loss on product lines', async ({ page }) => {
  const product = await createApron();
  await openApp(page, member, `/quotes/new?productId=${product.id}`);
  await expect(getText(page, 'Your profit: $23.38')).toBeVisible();

  await getField(page, 'Discount').fill('30');

  await expect(getText(page, 'You would lose $6.62')).toBeVisible();
});

test('a product is added to an existing draft once', async ({ page }) => {
  const [product] = await Promise.all([createApron(), createDraft(member)]);
  await openApp(page, member, `/quotes/add-product?productId=${product.id}`);

  await getButton(page, /Beatriz Lima/).click();
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Draft saved')).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Linen apron/)).toHaveCount(1);
  expect(await listRecords(member, '/quotes')).toMatchObject([{ total: '420.13' }]);
});

test('an earlier client is suggested with the contact', async ({ page }) => {
  await createDraft(member, { clientContact: 'bia@mail.example' });
  await openApp(page, member, '/quotes/new');
  await getButton(page, /^Add a client/).click();

  await getField(page, 'Name').fill('bea');
  await getButton(page, /^Beatriz Lima/).click();

  await expect(getField(page, 'Phone or email')).toHaveValue('bia@mail.example');
});

test('a save that is retried after lost responses creates one quote', async ({ page }) => {
  await openApp(page, member, '/quotes/new');
  await enterClient(page, 'Joana');
  await page.route(`${API_URL}/quotes`, (route) => route.fetch().then(() => route.abort()));
  for (const discount of ['0', '']) {
    await getField(page, 'Discount').fill(discount);
    await Promise.all([page.waitForEvent('requestfailed'), getButton(page, 'Save draft').click()]);
    await expect(page.getByRole('alert')).toContainText('couldn’t reach');
  }
  await page.unrouteAll();
  await addFreeTextLine(page, 'Hem', '15');

  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'Quote #0001')).toBeVisible();
  expect(await listRecords(member, '/quotes')).toMatchObject([{ total: '15.00' }]);
});

test('sending without a client shows an error until a client is added', async ({ page }) => {
  await openApp(page, member, '/quotes/new');
  await addFreeTextLine(page, 'Hem', '15');
  await getButton(page, 'Mark sent').click();
  await expect(page.getByRole('alert')).toContainText('client’s name');

  await enterClient(page, 'Joana');
  await expect(page.getByRole('alert')).toBeHidden();
  await getButton(page, 'Mark sent').click();
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Send it to Joana')).toBeVisible();
});

test('leaving a draft with a changed line asks for confirmation', async ({ page }) => {
  await createDraft(member);
  await openApp(page, member, '/quotes');
  await getButton(page, /Beatriz Lima/).click();
  await getButton(page, /^Cathedral veil/).click();
  await getButton(page, 'Remove item').click();

  await getButton(page, 'Back').click();

  await expect(getText(page, 'Discard your changes?')).toBeVisible();
});

for (const timezoneId of ['America/Sao_Paulo', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the validity date is unchanged by saving and reopening', async ({ page }) => {
      const { id } = await createDraft(member);
      await openApp(page, member, `/quotes/${id}`);
      await getButton(page, /^Valid until/).click();
      await pickDate(page, '2099-03-10');

      for (const discount of ['1', '2', '3']) {
        await getField(page, 'Discount').fill(discount);
        await getButton(page, 'Save draft').click();
        await expect(getText(page, 'Draft saved')).toBeVisible();
        await page.reload();
      }

      await expect(getButton(page, 'Valid until, Mar 10 2099')).toBeVisible();
      expect((await member.api.get(`/quotes/${id}`)).validUntil).toBe('2099-03-10');
    });
  });
}

test('the atelier’s defaults fill a new quote', async ({ page }) => {
  await openApp(page, member, '/settings/atelier');
  await getField(page, 'Notes').fill('Hand wash only.');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Details saved')).toBeVisible();

  await page.goto('/quotes/new');

  await expect(getText(page, 'Hand wash only.')).toBeVisible();
});

test('the details that are asked before the first quote are saved', async ({ page }) => {
  await openApp(page, member, `/quotes/${(await createDraft(member)).id}`);
  await getButton(page, 'Mark sent').click();
  await getField(page, 'Contact').fill('marina@atelie.example');

  await getButton(page, 'Continue').click();

  await getText(page, 'Send it to Beatriz Lima').waitFor();
  expect((await member.api.get('/me/atelier')).contact).toBe('marina@atelie.example');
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
