const { getButton, getField, getSystemCalls, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { publishShowcase } = require('../support/showcase');
const { expect, test } = require('../support/test');

test('another member finds her by what she wrote in her profile', async ({ page }) => {
  await openApp(page, await createMember({ displayName: 'Olga Prado' }), '/settings/profile');
  await getField(page, 'Your craft').fill('Bobbin lace');
  await getField(page, 'City').fill('Florianópolis');
  await getField(page, 'About you').fill('I learned from my grandmother.');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Profile saved')).toBeVisible();

  await openApp(page, await createMember(), '/chat/new');
  await page.getByRole('searchbox').fill('bobbin florianopolis');

  await expect(getButton(page, /^Olga Prado .* Bobbin lace · Florianópolis/)).toBeVisible();
  await getButton(page, 'About Olga Prado').click();
  await expect(getText(page, 'I learned from my grandmother.')).toBeVisible();
});

test('a card opens her published showcase', async ({ page, playwright }) => {
  const owner = await createMember({ displayName: 'Vera Nobre' });
  const url = await publishShowcase(playwright, owner, { headline: 'Macramé' });
  await openApp(page, await createMember(), '/chat/new');
  await page.getByRole('searchbox').fill('macrame');
  await getButton(page, 'About Vera Nobre').click();

  await page.getByRole('link', { name: /Ateliê Rosa/ }).click();

  await expect.poll(() => getSystemCalls(page)).toEqual([{ name: 'openUrl', argument: url }]);
});

test('a profile has no card without Community', async ({ page }) => {
  await openApp(page, await createMember({ modules: ['pricing'] }), '/settings/profile');

  await expect(getField(page, 'Name')).toBeVisible();
  await expect(getField(page, 'Your craft')).toBeHidden();
});
