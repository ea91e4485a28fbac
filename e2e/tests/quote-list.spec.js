const { getButton, getText, openTab } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const {
  buildLine,
  chooseMenuAction,
  createDraft,
  createSentQuote,
  getModalButton,
} = require('../support/sales');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

test('a deleted draft is removed from the list', async ({ page }) => {
  await createDraft(member);
  await openApp(page, member, '/quotes');
  await getButton(page, /Beatriz Lima/).click();

  await chooseMenuAction(page, 'Delete draft');
  await getModalButton(page, 'Delete').click();

  await expect(getText(page, 'No drafts yet')).toBeVisible();
});

test('a search covers every tab and is kept', async ({ page }) => {
  await createDraft(member);
  await createSentQuote(member, { clientName: 'Estúdio Sol', items: [buildLine('20')] });
  await openApp(page, member, '/quotes');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('estudio');

  await openTab(page, 'Orders');
  await openTab(page, 'Quotes');

  await expect(page.getByRole('searchbox')).toHaveValue('estudio');
  await expect(getButton(page, /#000/)).toHaveText([/Estúdio Sol/]);
});

test('another tab starts at its first row', async ({ page }) => {
  for (let index = 1; index <= 20; index += 1) {
    await createSentQuote(member, { clientName: `Client ${index}` });
    await createDraft(member);
  }
  await openApp(page, member, '/quotes');
  await getButton(page, /#0040/).hover();
  await page.mouse.wheel(0, 2000);
  await expect(getButton(page, /#0002/)).toBeInViewport();

  await openTab(page, 'Sent');

  await expect(getText(page, 'Client 1')).toBeInViewport();
});

test('Quotes opens on a tab that has quotes', async ({ page }) => {
  await createSentQuote(member);

  await openApp(page, member, '/quotes');

  await expect(getButton(page, /Beatriz Lima/)).toBeVisible();
});
