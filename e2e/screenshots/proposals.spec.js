const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { buildLine, createDraft, createSentQuote, listRecords } = require('../support/sales');
const { capture, expect, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

test('a proposal’s page and PDF', async ({ page }) => {
  const marina = await startSession('marina');
  const [{ id }] = await listRecords(marina, '/quotes?q=beatriz');
  await page.goto((await marina.api.get(`/quotes/${id}`)).clientUrl);
  await page.getByRole('checkbox', { name: /veil/ }).check();
  await expect(getButton(page, 'Accept quote')).toBeEnabled();
  await capture(page, 'proposals/page');
  await getText(page, 'Reference photos').evaluate((heading) =>
    heading.scrollIntoView({ block: 'center' }),
  );
  await capture(page, 'proposals/page-end');

  await page.setExtraHTTPHeaders({ Authorization: `Bearer ${marina.token}` });
  await page.goto(`${API_URL}/quotes/${id}/document`);
  await page.pdf({ path: 'screenshots/proposal.pdf', format: 'A4' });
});

test('tax, and sending a first quote', async ({ page }) => {
  const member = await createMember();
  const { id } = await createDraft(member, { clientContact: '+1 202 555 0142', shipping: '20' });
  await openApp(page, member, `/quotes/${id}`);
  await getButton(page, '+ Tax · Wholesale').click();
  await getButton(page, /^Tax/).click();
  await getField(page, 'Tax rate').fill('8.875');
  await getField(page, 'Name of the tax').fill('Sales tax');
  await capture(page, 'proposals/tax');
  await getButton(page, 'Done').click();
  await getText(page, 'Total').scrollIntoViewIfNeeded();
  await capture(page, 'proposals/price');
  await getButton(page, 'Mark sent').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await capture(page, 'proposals/details');
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Send it to Beatriz Lima')).toBeVisible();
  await capture(page, 'proposals/send');
});

test('a proposal in Portuguese, with included tax', async ({ page }) => {
  const member = await createMember({ locale: 'pt-BR' });
  await member.api.patch('/me', { language: 'pt-BR', currency: 'BRL' });
  const { clientUrl } = await createSentQuote(member, {
    items: [
      buildLine('8400', { description: 'Vestido evasê', details: 'Crepe de seda e tule.' }),
      buildLine('90', { description: 'Tiara de daminha', qty: '2', isOptional: true }),
    ],
    discountPct: '5',
    taxPct: '5',
    taxLabel: 'ISS',
    isTaxIncluded: true,
  });
  await page.goto(clientUrl);
  await capture(page, 'proposals/page-portuguese');
});
