const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp, startSession } = require('../support/members');
const { chooseMenuAction, createDraft, createOrder, buildLine } = require('../support/sales');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');

test('the demo’s clients', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/orders?tab=clients');
  await expect(getText(page, 'Estúdio Sol')).toBeVisible();
  await capture(page, 'clients/list');
  await page.getByRole('searchbox').fill('helena');
  await expect(getText(page, 'Estúdio Sol')).toBeHidden();
  await getButton(page, /^Helena Prado/).click();
  await expect(getButton(page, 'WhatsApp')).toBeVisible();
  await capture(page, 'clients/client');
  await getButton(page, '+ New').click();
  await getField(page, 'Waist').fill('69');
  await capture(page, 'clients/measurements');

  await page.reload();
  await chooseMenuAction(page, /^Merge a duplicate/);
  await expect(getText(page, 'Estúdio Sol')).toBeVisible();
  await capture(page, 'clients/merge');
  await page.keyboard.press('Escape');
  await getButton(page, 'Edit client').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await capture(page, 'clients/editor');
});

test('empty states and long names', async ({ page }) => {
  const member = await createMember();
  await openApp(page, member, '/clients');
  await expect(getText(page, 'No clients yet')).toBeVisible();
  await capture(page, 'clients/list-empty');
  const { id } = await member.api.post('/clients', { clientName: 'Joana' });
  await page.goto(`/clients/${id}`);
  await expect(getText(page, 'No quotes or orders yet.')).toBeVisible();
  await capture(page, 'clients/client-empty');

  const fields = {
    clientName: 'Associação Cultural e Recreativa das Bordadeiras de São Miguel do Alto Minho Sul',
    clientContact: 'secretaria.das.bordadeiras@associacao-cultural.example',
    items: [buildLine('9999999.99', { description: 'Hand-embroidered silk banner '.repeat(5) })],
  };
  const { clientId } = await createOrder(member, fields);
  await createDraft(member, { ...fields, clientId });
  await page.goto(`/clients/${clientId}`);
  await expect(getButton(page, /Quote #0001/)).toBeVisible();
  await capture(page, 'clients/client-long');
});

test('the clients while they load, after a failure and offline', async ({ context, page }) => {
  await openApp(page, await startSession('marina'), '/clients');
  await expect(getText(page, 'Estúdio Sol')).toBeVisible();
  await context.setOffline(true);
  await capture(page, 'clients/list-offline');
  await context.setOffline(false);
  await stallRequests(page, '/clients');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'clients/list-loading');
  await failRequests(page, '/clients');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'clients/list-error');
});
