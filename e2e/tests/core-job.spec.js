const { readFile } = require('node:fs/promises');

const { getButton, getField, getText } = require('../support/actions');
const { createTranslator } = require('../support/languages');
const { createMember, openApp } = require('../support/members');
const { getModalButton, listRecords } = require('../support/sales');
const { expect, test } = require('../support/test');

// Two aprons of 1.5 of a supply that is bought by 2, and of one hour each.
const REGIONS = [
  {
    language: 'en',
    locale: 'en-US',
    currency: 'USD',
    price: '30.00',
    qty: '1.5',
    rate: '20',
    profit: 'Your profit: $46.76',
    total: '$140.26',
    accept: 'Accept',
  },
  {
    language: 'pt-BR',
    locale: 'pt-BR',
    currency: 'BRL',
    price: '300,00',
    qty: '1,5',
    rate: '200',
    profit: 'Seu lucro: R$\u00a0467,50',
    total: 'R$\u00a01.402,50',
    accept: 'Aceitar',
  },
  {
    language: 'en',
    locale: 'en-US',
    currency: 'JPY',
    price: '2,970',
    qty: '1.5',
    rate: '1,500',
    profit: 'Your profit: ¥4,100',
    total: '¥12,300',
    accept: 'Accept',
  },
];

for (const region of REGIONS) {
  const { language, locale, currency } = region;
  const translate = createTranslator(language);

  test.describe(`in ${language} with ${currency}`, () => {
    test.use({ locale });

    test('journey: supply, product, quote, PDF, client page, order', async ({ page, context }) => {
      const member = await createMember();
      const profile = await member.api.patch('/me', { language, currency });
      await member.api.post('/auth/login', {
        username: member.username,
        password: member.password,
        locale,
      });
      await openApp(page, { ...member, profile });
      const openTab = (name) =>
        page
          .getByRole('tab', { name: translate(name, { isPrefix: true }) })
          .last()
          .click();
      const pressButton = (name, options) =>
        getButton(page, translate(name, options)).last().click();
      const fillField = (label, text, values) =>
        getField(page, translate(label, values)).fill(text);

      await test.step('add the supply', async () => {
        await openTab('Pricing');
        await openTab('Supplies');
        await pressButton('Add a supply');
        await fillField('Name', 'Linen');
        await fillField('Quantity bought', '2');
        await fillField('Price paid', region.price);
        await pressButton('Save supply');
      });

      await test.step('price the product', async () => {
        await openTab('Products');
        await pressButton('Add product');
        await fillField('Name', 'Linen apron');
        await pressButton('+ Add supply');
        await getModalButton(page, /^Linen/).click();
        const quantityField = getField(page, translate('Quantity of {{name}}', { name: 'Linen' }));
        await expect(quantityField).toBeFocused();
        await quantityField.fill(region.qty);
        await fillField('Minutes', '60');
        await fillField('Hourly rate', region.rate);
        await pressButton('Save');
      });

      await test.step('write the quote', async () => {
        await openTab('Quotes');
        await pressButton('New quote');
        await pressButton('Add a client', { isPrefix: true });
        await fillField('Name', 'Estúdio Sol');
        await pressButton('Done');
        await pressButton('Add an item', { isPrefix: true });
        await getModalButton(page, /^Linen apron/).click();
        await fillField('Quantity', '2');
        await pressButton('Add item');
        await expect(getText(page, region.profit)).toBeVisible();
      });

      await test.step('share the PDF and mark the quote sent', async () => {
        await pressButton('Share PDF');
        const [download] = await Promise.all([
          page.waitForEvent('download'),
          pressButton('Continue'),
        ]);
        expect(download.suggestedFilename()).toMatch(/-0001\.pdf/);
        expect(await readFile(await download.path(), 'utf8')).toContain(`${region.total}<`);
        await pressButton('Yes, mark it sent');
        await expect(getButton(page, translate('Accept'))).toBeVisible();
      });

      await test.step('open the client’s page', async () => {
        const [{ id }] = await listRecords(member, '/quotes');
        const clientPage = await context.newPage();
        await clientPage.goto((await member.api.post(`/quotes/${id}/link`)).clientUrl);
        await expect(getText(clientPage, region.total).first()).toBeVisible();
        await expect(getButton(clientPage, new RegExp(`^${region.accept}`))).toBeVisible();
        await clientPage.close();
      });

      await pressButton('Accept');
      await pressButton('Create order');

      await expect(page).toHaveURL(/\/orders\//);
      await expect(getText(page, region.total).first()).toBeVisible();
    });
  });
}
