const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { createScheduledOrder } = require('../support/orders');
const { captureBothSizes } = require('../support/pageScreenshots');
const { buildLine, chooseMenuAction, createOrder, getDate } = require('../support/sales');
const { capture, expect, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

const ATELIER = {
  name: 'Ateliê Marina Costa',
  contact: 'WhatsApp +55 11 90000-0456',
  paymentInstructions: 'Banco Aurora, 0001, 12345-6',
  paymentUrl: 'pay.example/marina',
  pixKey: 'marina@atelie.example',
};

function createGown(member) {
  const product = { name: 'A-line gown', labourMinutes: 2400, hourlyRate: '25', supplies: [] };
  return member.api.post('/products', product);
}

async function captureSheet(page, name) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, `orders/${name}`);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('instalments, dates and sharing', async ({ page }) => {
  test.slow();
  const member = await createMember();
  const order = await createScheduledOrder(member, { productId: (await createGown(member)).id });
  await openApp(page, member, `/orders/${order.id}`);
  await expect(getText(page, 'Remind')).toBeVisible();
  await capture(page, 'orders/schedule');
  for (const [name, button] of Object.entries({
    share: 'Share with the client',
    'instalment-plan': 'Change',
    reminder: /Remind/,
    instalment: /2 of 3/,
    'date-new': 'Add a date',
    date: /First fitting/,
    payment: 'Record payment',
    'payment-actions': /^Payment/,
  })) {
    await getButton(page, button).click();
    await captureSheet(page, name);
  }
  await chooseMenuAction(page, 'Record a refund');
  await getField(page, 'Amount').fill('700');
  await getButton(page, 'Record refund').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'orders/refund-refused');
  await getField(page, 'Amount').fill('50');
  await getButton(page, 'Record refund').click();
  await getButton(page, /^Refund/).scrollIntoViewIfNeeded();
  await capture(page, 'orders/refunded');
});

test('workload and Up next', async ({ page }) => {
  const member = await createMember();
  const productId = (await createGown(member)).id;
  await member.api.patch('/me/pricing-defaults', { monthlyHours: '140' });
  await createScheduledOrder(member, { productId });
  for (const [clientName, days, qty] of [
    ['Helena Prado', 0, '1'],
    ['Mercado do Bairro', 35, '1'],
    ['Camila Rocha', 69, '3'],
  ]) {
    const items = [buildLine('1840', { description: 'A-line gown', productId, qty })];
    await createOrder(member, { clientName, dueDate: getDate(days), items });
  }
  await openApp(page, member, '/orders');
  await expect(getText(page, '160 of 140 h')).toBeVisible();
  await capture(page, 'orders/workload');
  await openApp(page, member);
  await getButton(page, /First fitting/).scrollIntoViewIfNeeded();
  await capture(page, 'orders/up-next');
});

test('the payment link and Pix key', async ({ page }) => {
  const member = await createMember();
  await member.api.patch('/me', { currency: 'BRL' });
  await openApp(page, await startSession(member.username), '/settings/atelier');
  await getField(page, 'Payment link').fill('pay.example/marina');
  await getField(page, 'Pix key').fill('11987654374');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'orders/pix-key-refused');
});

for (const [language, profile] of Object.entries({
  en: {},
  'pt-BR': { language: 'pt-BR', currency: 'BRL' },
})) {
  test(`the client’s page and the documents, in ${language}`, async ({ page }) => {
    test.slow();
    const member = await createMember({ locale: language === 'en' ? 'en-US' : language });
    await member.api.patch('/me', profile);
    await member.api.patch('/me/atelier', ATELIER);
    const order = await createScheduledOrder(member);
    const path = `/orders/${order.id}`;
    await page.goto(order.clientUrl);
    await captureBothSizes(page, `orders/page-${language}`, { fullPage: true });

    await page.setExtraHTTPHeaders({ Authorization: `Bearer ${member.token}` });
    for (const [name, subpath] of Object.entries({
      summary: '',
      receipt: `/payments/${order.payments[0].id}`,
    })) {
      await page.goto(`${API_URL}${path}${subpath}/document`);
      await page.pdf({ path: `screenshots/documents/${name}-${language}.pdf`, format: 'A4' });
    }

    for (const status of ['ready', 'cancelled']) {
      await member.api.patch(path, { status });
      await page.goto(order.clientUrl);
      await capture(page, `orders/page-${language}-${status}`);
    }
  });
}
