const { createHmac } = require('node:crypto');

const { getButton, getText } = require('../support/actions');
const { followLink, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { publishEvent, readLatestMail, runJob, uploadMembers } = require('../support/memberships');
const { captureBothSizes } = require('../support/pageScreenshots');
const { buildCsvFile } = require('../support/pricing');
const { capture, expect, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

test('member list and import', async ({ page }) => {
  const member = await createMember({ displayName: 'Joana Neves' });
  await member.api.patch('/me', { email: 'joana@example.com' });
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/members?status=ending_soon`);
  await page.getByLabel('Select Beatriz Lemos').check();
  await page.getByLabel('Select Carolina Duarte').check();
  await captureBothSizes(page, 'memberships/selection');
  await page.locator('[formaction$=extend]').click();
  await captureBothSizes(page, 'memberships/extend');

  await uploadMembers(
    page,
    buildCsvFile(
      'Name,Email,City,Plan,Paid until',
      'Rita Moura,rita@example.com,Porto,Studio,03/04/2040',
      'Elisa Monteiro,elisa.monteiro@atelie.example,Recife,Master,',
      'Joana Neves,joana@example.com,Lisboa,,',
      'Lia Campos,lia@example.com,Braga,Gold,',
    ),
  );
  await captureBothSizes(page, 'memberships/import-columns', { fullPage: true });
  await page.locator('#date-order').selectOption('day_first');
  await getButton(page, /^Preview/).click();
  await captureBothSizes(page, 'memberships/import-preview', { fullPage: true });
  // The page then stays still, instead of reloading.
  await page.route('**/back-office.js', (route) =>
    route.fulfill({ contentType: 'text/javascript' }),
  );
  await getButton(page, 'Import').click();
  await captureBothSizes(page, 'memberships/import-progress');
  await runJob('apply_queued_imports');
  await page.reload();
  await captureBothSizes(page, 'memberships/import-finished');
});

test('news in the back office', async ({ page }) => {
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/news`);
  await captureBothSizes(page, 'news/office-list');
  await followLink(page, 'Live: pricing for fairs');
  await captureBothSizes(page, 'news/office-edit', { fullPage: true });
  await followLink(page, 'Going');
  await captureBothSizes(page, 'news/office-readers');
});

test('news in the app', async ({ page }) => {
  await openApp(page, await startSession('marina'));
  await getButton(page, /Live: pricing/).scrollIntoViewIfNeeded();
  await capture(page, 'news/home');
  await getButton(page, /Live: pricing/).click();
  await page.getByRole('checkbox', { name: 'I’ll go' }).click();
  await expect(page.getByRole('checkbox', { name: 'Going' })).toBeChecked();
  await capture(page, 'news/event');
  await getButton(page, /fine finishes/).click();
  await capture(page, 'news/post');
  await getButton(page, 'All news').click();
  await capture(page, 'news/list');
});

test('no news, and a cancelled event', async ({ browser, page }) => {
  const member = await createMember({ modules: ['network'] });
  await openApp(page, member, '/news');
  await expect(getText(page, 'No news yet')).toBeVisible();
  await capture(page, 'news/empty');

  const office = await browser.newPage();
  await signInToBackOffice(office);
  await publishEvent(office, { title: 'Open studio', planName: member.plan.name });
  await followLink(office, 'Open studio');
  await followLink(office, 'Cancel the event');
  await getButton(office, 'Cancel the event').click();
  await office.waitForURL(/notice=saved/);
  await page.reload();
  await getButton(page, /Open studio/).click();
  await expect(getText(page, 'This event is cancelled.')).toBeVisible();
  await capture(page, 'news/cancelled');
});

test('the membership pages in Portuguese', async ({ page }) => {
  const administrator = await createMember({ role: 'admin' });
  await administrator.api.patch('/me', { language: 'pt-BR' });
  await signInToBackOffice(page, { username: administrator.username });
  for (const [name, path] of [
    ['overview', ''],
    ['deactivate', '/members/actions/deactivate?all=true'],
    ['news', '/news'],
    ['new-post', '/news/new'],
    ['import', '/members/import'],
  ]) {
    await page.goto(`${API_URL}/admin${path}`);
    await captureBothSizes(page, `memberships/portuguese-${name}`);
  }

  const file = buildCsvFile('Nome;E-mail;Vencimento', 'Lia Campos;lia@example.com;2040-03-31');
  await page.getByLabel('Planilha').setInputFiles(file);
  await getButton(page, 'Continuar').click();
  await page.getByRole('heading', { name: 'Confira as colunas' }).waitFor();
  await captureBothSizes(page, 'memberships/portuguese-columns');
  await getButton(page, /^Ver prévia/).click();
  await captureBothSizes(page, 'memberships/portuguese-preview');
});

for (const language of ['en', 'pt-BR']) {
  test(`the pages that a mail leads to, in ${language}`, async ({ deployment, page }) => {
    const email = `${language}@pages.example`;
    const member = await createMember({ email });
    await member.api.patch('/me', { language });
    const signature = createHmac('sha256', deployment.SECRET_KEY)
      .update(`unsubscribe:${member.id}`)
      .digest('hex');
    await page.goto(`${API_URL}/unsubscribe/${member.id}/${signature.slice(0, 32)}`);
    await captureBothSizes(page, `memberships/unsubscribe-${language}`);
    await page.getByRole('button').click();
    await captureBothSizes(page, `memberships/unsubscribed-${language}`);

    await page.goto(`${API_URL}/forgot-password`);
    await page.getByRole('textbox').fill(member.username);
    await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
    await runJob('apply_queued_imports');
    await page.goto(readLatestMail(deployment, email).match(/http\S+set-password\S+/)[0]);
    for (const name of ['password', 'confirmation']) await page.fill(`#${name}`, member.password);
    await page.getByRole('button').click();
    await captureBothSizes(page, `memberships/password-set-${language}`);
  });
}
