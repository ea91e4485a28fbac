const { getButton, getSystemCalls, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { chooseMenuAction, createSentQuote, getDate, listRecords } = require('../support/sales');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function acceptOpenQuote(page) {
  await getButton(page, 'Accept').click();
  await getButton(page, 'Create order').click();
}

test('acceptance check 6: accepting a sent quote creates one order', async ({ page }) => {
  const quote = await createSentQuote(member);
  await openApp(page, member, `/quotes/${quote.id}`);

  await acceptOpenQuote(page);

  await expect(page.getByRole('img', { name: 'Received, step 1 of 4' })).toBeVisible();
  expect(await listRecords(member, '/orders')).toMatchObject([
    { status: 'received', total: '350.00' },
  ]);
});

test('revising opens a new draft', async ({ page }) => {
  const quote = await createSentQuote(member);
  await openApp(page, member, `/quotes/${quote.id}`);

  await chooseMenuAction(page, /^Revise/);
  await getButton(page, 'Start a revision').click();

  await expect(getText(page, 'Quote #0002')).toBeVisible();
});

test('extending moves the validity date', async ({ page }) => {
  const quote = await createSentQuote(member, { validUntil: getDate(1) });
  await openApp(page, member, `/quotes/${quote.id}`);

  await getButton(page, 'Extend').click();
  await getButton(page, '+30 days').click();
  await getButton(page, 'Extend quote').click();

  await expect(getText(page, 'Expires tomorrow')).toBeHidden();
  expect(await listRecords(member, '/quotes')).toMatchObject([{ validUntil: getDate(31) }]);
});

test('the client link is passed to the share sheet', async ({ page }) => {
  const quote = await createSentQuote(member);
  await openApp(page, member, `/quotes/${quote.id}`);

  await getButton(page, 'Client link').click();
  await getButton(page, /^Share the link/).click();

  await expect
    .poll(() => getSystemCalls(page))
    .toEqual([{ name: 'shareText', argument: expect.stringContaining(quote.clientUrl) }]);
});

test('accepting without Orders in the plan opens the upgrade notice', async ({ page }) => {
  const quotesMember = await createMember({ modules: ['quotes'] });
  const quote = await createSentQuote(quotesMember);
  await openApp(page, quotesMember, `/quotes/${quote.id}`);

  await acceptOpenQuote(page);

  await expect(getButton(page, 'Upgrade plan')).toBeVisible();
  await expect(getText(page, 'Marked accepted')).toBeVisible();
});

test('a revised quote names its replacement', async ({ page }) => {
  const quote = await createSentQuote(member);
  await member.api.post(`/quotes/${quote.id}/revise`);

  await openApp(page, member, `/quotes/${quote.id}`);

  await expect(getText(page, 'Replaced by #0002')).toBeVisible();
});
