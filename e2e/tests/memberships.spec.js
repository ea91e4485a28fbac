const { password } = require('../../dev/logins.json');
const { getButton, getText, submitSignIn } = require('../support/actions');
const { followLink, saveForm, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp } = require('../support/members');
const {
  acceptInvitation,
  publishEvent,
  readLatestMail,
  runJob,
  uploadMembers,
} = require('../support/memberships');
const { buildCsvFile } = require('../support/pricing');
const { getDate } = require('../support/sales');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

const EMAIL = 'olga.prado@example.com';
const LOGIN = { username: 'olga.prado', password };

async function importMember(office) {
  const file = buildCsvFile(
    'Nome;E-mail;Plano;Vencimento',
    `Olga Prado;${EMAIL};Starter;${getDate(30)}`,
  );
  await uploadMembers(office, file);
  await getButton(office, 'Preview 1 person').click();
  await getButton(office, 'Import').click();
  await office.getByRole('heading', { name: 'Importing' }).waitFor();
  await runJob('apply_queued_imports');
  await expect(getText(office, 'Invited: 1. Updated: 0.')).toBeVisible();
}

test('journey: an imported member signs in, sees an event, lapses and is renewed', async ({
  browser,
  deployment,
  page,
}) => {
  test.slow();
  const office = await browser.newPage({ viewport: { width: 1100, height: 760 } });
  await signInToBackOffice(office);
  await importMember(office);

  const [link] = readLatestMail(deployment, EMAIL).match(/http\S+set-password\S+/);
  await acceptInvitation(page, link, password);
  await page.goto('/');
  await submitSignIn(page, LOGIN);

  await publishEvent(office, { title: 'Open studio', planName: 'Starter' });
  await getButton(page, /Open studio/).click();
  await page.getByRole('checkbox', { name: 'I’ll go' }).click();
  await expect(getText(page, '1 is going')).toBeVisible();

  await office.goto(`${API_URL}/admin/members?q=${EMAIL}`);
  await followLink(office, 'Olga Prado');
  await office.getByLabel('Paid until').fill(getDate(-5));
  await saveForm(office);
  await runJob('process_paid_until_dates');
  await expect(getText(page, /membership is not active/)).toBeVisible();
  expect(readLatestMail(deployment, EMAIL)).toContain('All your work is kept');

  await office.goto(`${API_URL}/admin/members?q=${EMAIL}`);
  await office.getByLabel('Select Olga Prado').check();
  await getButton(office, 'Extend').click();
  await expect(getText(office, 'Extend 1 member?')).toBeVisible();
  await saveForm(office, 'Confirm');
  await page.reload();
  await submitSignIn(page, LOGIN);
  await expect(getButton(page, /Open studio.*Going/)).toBeVisible();
  await office.close();
});

test('selecting a whole filter counts the members beyond the selection', async ({ page }) => {
  for (const displayName of ['Zuleica One', 'Zuleica Two']) await createMember({ displayName });
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/members?q=zuleica`);

  await page.getByLabel('Select Zuleica One').check();
  await page.getByLabel('Select all 2').check();
  await getButton(page, 'Deactivate').click();

  await expect(getText(page, 'Deactivate 2 members?')).toBeVisible();
});

test('a double tap on Going leaves her going', async ({ page }) => {
  const member = await createMember({ modules: ['network', 'orders'] });
  await signInToBackOffice(page);
  await publishEvent(page, { title: 'Hem clinic', planName: member.plan.name });
  await openApp(page, member, '/news');
  await getButton(page, /Hem clinic/).click();

  await page.getByRole('checkbox', { name: 'I’ll go' }).dblclick();

  await expect(page.getByRole('checkbox', { name: 'Going' })).toBeChecked();
});
