const { getButton, getField, getText } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createProduct, createSupply, getPriceCardText } = require('../support/pricing');
const { holdRequests } = require('../support/requests');
const {
  addFreeTextLine,
  buildLine,
  createDraft,
  createOrder,
  listRecords,
} = require('../support/sales');
const { expect, test } = require('../support/test');

const CONFLICT_TITLE = 'Also changed somewhere else';

let member;
test.beforeEach(async () => {
  member = await createMember();
});

async function saveThroughConflict(page, label) {
  await getButton(page, label).click();
  await expect(getText(page, CONFLICT_TITLE)).toBeVisible();
  await expect(getButton(page, label)).toHaveAttribute('aria-busy', 'false');
  await getButton(page, label).click();
  await expect(getText(page, CONFLICT_TITLE)).toBeHidden();
}

test('a supply keeps the edits of two devices', async ({ page }) => {
  const linen = await createSupply(member);
  await openApp(page, member, `/supplies/${linen.id}`);
  await getField(page, 'Price paid').fill('36');
  await member.api.patch(`/supplies/${linen.id}`, { name: 'Irish linen' });

  await saveThroughConflict(page, 'Save supply');

  expect(await listRecords(member, '/supplies')).toMatchObject([
    { name: 'Irish linen', purchasePrice: '36.00' },
  ]);
});

test('a recipe keeps the edits of two devices', async ({ page }) => {
  const [linen, tape] = [await createSupply(member), await createSupply(member, { name: 'Tape' })];
  const path = `/products/${(await createProduct(member, linen)).id}`;
  await openApp(page, member, path);
  await getField(page, 'Quantity of Linen').fill('2');
  const supplies = [tape, linen].map(({ id }) => ({ supplyId: id, qty: '1.5' }));
  await member.api.patch(path, { supplies });

  await saveThroughConflict(page, 'Save');

  expect((await member.api.get(path)).supplies).toMatchObject([
    { supplyId: tape.id, qty: '1.5' },
    { supplyId: linen.id, qty: '2' },
  ]);
});

test('an order keeps the lines and notes of two devices', async ({ page }) => {
  const order = await createOrder(member);
  await openApp(page, member, `/orders/edit/${order.id}`);
  await addFreeTextLine(page, 'Sleeves', '45');
  const items = [...order.items, buildLine('20', { description: 'Comb' })];
  await member.api.patch(`/orders/${order.id}`, { items, notes: 'Ivory' });

  await saveThroughConflict(page, 'Save order');

  expect(await member.api.get(`/orders/${order.id}`)).toMatchObject({
    total: '265.00',
    notes: 'Ivory',
  });
});

test('a draft that changed on another device is shown before it is sent', async ({ page }) => {
  const quote = await createDraft(member);
  await openApp(page, member, `/quotes/${quote.id}`);
  await getButton(page, 'Mark sent').waitFor();
  await member.api.patch(`/quotes/${quote.id}`, { discount: '50' });

  await getButton(page, 'Mark sent').click();

  await expect(getText(page, '$300.00')).toBeVisible();
  expect(await listRecords(member, '/quotes')).toMatchObject([{ status: 'draft' }]);
});

test('saving an unedited product that was deleted elsewhere reports the deletion', async ({
  page,
}) => {
  const path = `/products/${(await createProduct(member, await createSupply(member))).id}`;
  await openApp(page, member, path);
  await getButton(page, 'Save').waitFor();
  await member.api.delete(path);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('It may have been deleted');
});

test('a new supply cost arrives while a quantity is being typed', async ({ page }) => {
  const linen = await createSupply(member);
  await createProduct(member, linen);
  await openApp(page, member, '/pricing');
  await getButton(page, /^Linen apron/).click();
  await getButton(page, 'Save').click();
  await getText(page, 'Product saved').waitFor();
  await member.api.patch(`/supplies/${linen.id}`, { purchasePrice: '60' });
  const releaseRequests = await holdRequests(page, /\/products\/[\da-f-]{36}$/);
  await page.clock.setFixedTime(Date.now() + 60_000);
  await getButton(page, /^Linen apron/).click();
  await getField(page, 'Quantity of Linen').fill('1');

  releaseRequests();

  await expect(getPriceCardText(page, '$82.50')).toBeVisible();
  await expect(getField(page, 'Quantity of Linen')).toBeFocused();
});

test('Charge keeps an own price that another device changed', async ({ page }) => {
  const { id } = await createProduct(member, await createSupply(member), { customPrice: '50' });
  await openApp(page, member, '/products/below-margin');
  await getButton(page, /^Charge/).waitFor();
  await member.api.patch(`/products/${id}`, { customPrice: '500' });

  await getButton(page, /^Charge/).click();

  await expect(getText(page, /changed somewhere else/)).toBeVisible();
  expect((await member.api.get(`/products/${id}`)).customPrice).toBe('500.00');
});

test('an order’s note keeps what another device added', async ({ page }) => {
  const order = await createOrder(member, { notes: 'Ivory.' });
  await openApp(page, member, `/orders/${order.id}`);
  await getButton(page, /^Notes/).click();
  await getField(page, 'Notes').fill('Ivory. No comb.');
  await member.api.patch(`/orders/${order.id}`, { notes: 'Ivory. Three metres.' });

  await saveThroughConflict(page, 'Save');

  expect((await member.api.get(`/orders/${order.id}`)).notes).toBe(
    'Ivory. Three metres.\nNo comb.',
  );
});

test('a set of measurements keeps the values of two devices', async ({ page }) => {
  const path = `/clients/${(await createOrder(member)).clientId}`;
  const setPath = `${path}/measurement-sets/${crypto.randomUUID()}`;
  const [waist, hip] = [
    { label: 'Waist', value: '70' },
    { label: 'Hip', value: '98' },
  ];
  await member.api.put(setPath, { unit: 'cm', measurements: [waist] });
  await openApp(page, member, path);
  await getButton(page, /^Waist/).click();
  await getField(page, 'Waist').fill('68');
  await member.api.put(setPath, { unit: 'cm', measurements: [waist, hip] });

  await saveThroughConflict(page, 'Save');

  const [set] = (await member.api.get(path)).measurementSets;
  expect(set.measurements).toMatchObject([{ ...waist, value: '68' }, hip]);
});
