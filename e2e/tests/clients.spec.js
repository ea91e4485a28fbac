const { getButton, getField, getText, openTab } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { loseNextResponse } = require('../support/requests');
const {
  chooseMenuAction,
  createDraft,
  createOrder,
  getModalButton,
  listRecords,
} = require('../support/sales');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function enterMeasurement(page, clientId) {
  await openApp(page, member, `/clients/${clientId}`);
  await getButton(page, /^Take measurements/).click();
  await getField(page, 'Name of measurement 1').fill('Waist');
  await getField(page, 'Waist').fill('28.5');
}

test('journey: a new client, then a quote that starts from her', async ({ page }) => {
  await openApp(page, member, '/orders');
  await openTab(page, 'Clients');
  await getButton(page, 'New client').first().click();
  await getField(page, 'Name').fill('Helena Prado');
  await getButton(page, 'Save').dblclick();

  await getButton(page, 'New quote').click();
  await getButton(page, 'Save draft').click();
  await getText(page, 'Draft saved').waitFor();
  await getButton(page, 'Back').last().click();

  await expect(getButton(page, /Quote #0001/)).toBeVisible();
  expect(await listRecords(member, '/clients')).toHaveLength(1);
});

test('measurements that are retried after a lost response are stored once', async ({ page }) => {
  const { clientId } = await createOrder(member);
  await enterMeasurement(page, clientId);
  await loseNextResponse(page, `${API_URL}/clients/*/measurement-sets/*`, 'PUT');
  await getModalButton(page, 'Save').click();
  await page.getByRole('alert').first().waitFor();

  await getModalButton(page, 'Save').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await member.api.get(`/clients/${clientId}`)).measurementSets).toHaveLength(1);
});

test('a merge brings the other record’s history', async ({ page }) => {
  const { clientId } = await createOrder(member, { clientName: 'Beatriz' });
  await createDraft(member, { clientName: 'Bia' });
  await openApp(page, member, `/clients/${clientId}`);

  await chooseMenuAction(page, /^Merge a duplicate/);
  await getButton(page, /^Bia/).click();
  await getModalButton(page, 'Merge').click();

  await expect(getButton(page, /Quote #0001/)).toBeVisible();
});

test('a deleted client leaves the list', async ({ page }) => {
  await createOrder(member);
  await openApp(page, member, '/quotes');
  await getButton(page, 'Clients').click();
  await getButton(page, /^Helena/).click();

  await chooseMenuAction(page, 'Delete client');
  await getModalButton(page, 'Delete').click();

  await expect(getText(page, 'No clients yet')).toBeVisible();
});
