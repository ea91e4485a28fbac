const { getButton, getField, getText, openTab, submitSignIn } = require('../support/actions');
const { readStoredCache, restartOffline, waitUntilStored } = require('../support/cache');
const { chatFixtures, getMessage, postMessages } = require('../support/chat');
const { openApp, updateMember } = require('../support/members');
const { createProduct, createSupply } = require('../support/pricing');
const { failRequests, holdRequests, stallRequests } = require('../support/requests');
const { createOrder } = require('../support/sales');
const { expect, test: baseTest } = require('../support/test');

const test = baseTest.extend(chatFixtures);

async function storeOrderInCache(page, member) {
  await createOrder(member, { clientName: 'Helena Prado' });
  await openApp(page, member, '/orders');
  await waitUntilStored(page, 'Helena Prado');
}

/** Read a message, and close the app. */
async function storeMessageInCache(page, { ana, bia, room }) {
  const [message] = await postMessages(bia, room, 'My supplier is Rua Nova');
  await openApp(page, ana, room.path);
  await expect(getMessage(page, 'Rua Nova')).toBeVisible();
  await waitUntilStored(page, `["timelines","${room.id}"]`);
  await page.goto('/metadata.json');
  return message;
}

test('prices, orders and clients can be read after an offline restart', async ({ page, ana }) => {
  await createProduct(ana, await createSupply(ana));
  await storeOrderInCache(page, ana);
  await openTab(page, 'Clients');
  await expect(getText(page, 'Owes')).toBeVisible();
  await openTab(page, 'Pricing');
  await waitUntilStored(page, 'Linen apron');

  await restartOffline(page, '/pricing');

  await expect(getText(page, 'Connect to the internet to continue')).toBeVisible();
  await expect(getText(page, '$70.13')).toBeVisible();
  await openTab(page, 'Orders');
  await expect(getButton(page, /Helena Prado.*Cathedral veil/)).toBeVisible();
  await expect(getButton(page, 'New order')).toBeDisabled();
  await openTab(page, 'Clients');
  await expect(getButton(page, /Helena Prado.*Owes/)).toBeVisible();
});

test('a chat can be read after an offline restart', async ({ page, ana, bia, room }) => {
  await storeMessageInCache(page, { ana, bia, room });

  await restartOffline(page, room.path);

  await expect(getMessage(page, 'Rua Nova')).toBeVisible();
});

test('stored content is refreshed after a restart', async ({ page, ana }) => {
  await storeOrderInCache(page, ana);
  await createOrder(ana, { clientName: 'Beatriz Lima' });

  await page.reload();

  await expect(getText(page, 'Beatriz Lima')).toBeVisible();
});

test('the next member sees nothing of an expired session', async ({ page, ana, bia }) => {
  await storeOrderInCache(page, ana);
  await ana.api.post('/auth/logout');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readStoredCache(page)).toBe('');
  await stallRequests(page, '/orders');

  await submitSignIn(page, bia);
  await waitUntilStored(page, '["home"]');

  expect(await readStoredCache(page)).not.toContain('Helena Prado');
});

test('a module lost while the app was closed is erased at the next start', async ({
  page,
  ana,
}) => {
  await storeOrderInCache(page, ana);
  await page.goto('/metadata.json');
  await updateMember(ana, { modules: ['pricing'] });

  await page.goto('/');

  await expect.poll(() => readStoredCache(page)).not.toContain('Helena Prado');
});

test('a message removed while the app was closed is erased at the first sync', async ({
  page,
  ana,
  bia,
  room,
}) => {
  const message = await storeMessageInCache(page, { ana, bia, room });
  await bia.api.delete(`/messages/${message.id}`);

  await page.goto('/');

  await expect.poll(() => readStoredCache(page)).not.toContain('Rua Nova');
});

test('a channel deleted while the app was closed is erased at the first sync', async ({
  page,
  ana,
  bia,
  room,
}) => {
  await storeMessageInCache(page, { ana, bia, room });
  await bia.api.delete(`/dev/channels/${room.id}`);

  await page.goto('/');

  await expect.poll(() => readStoredCache(page)).not.toContain(room.id);
});

test('an editor keeps a change made elsewhere while the app was closed', async ({ page, ana }) => {
  const supply = await createSupply(ana);
  await openApp(page, ana, `/supplies/${supply.id}`);
  await waitUntilStored(page, 'Linen');
  await ana.api.patch(`/supplies/${supply.id}`, { purchasePrice: '44.00' });
  await failRequests(page, `/supplies/${supply.id}`);
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await getField(page, 'Name').fill('Irish linen');

  await getButton(page, /^Save/).click();

  await expect(getField(page, 'Price paid')).toHaveValue('44');
  await expect(getField(page, 'Name')).toHaveValue('Irish linen');
});

test('the app starts with a half-written cache', async ({ page, ana }) => {
  await storeOrderInCache(page, ana);
  await page.goto('/metadata.json');
  const text = (await readStoredCache(page)).slice(0, -20);
  await page.evaluate((value) => localStorage.setItem('cache.queryCache', value), text);

  await page.goto('/orders');

  await expect(getText(page, 'Helena Prado')).toBeVisible();
});

test('a purchase does not start from a stored price', async ({ page, ana }) => {
  const { id } = await createSupply(ana);
  await openApp(page, ana, `/supplies/stock/${id}`);
  await waitUntilStored(page, `["supplies","detail","${id}"]`);
  await ana.api.patch(`/supplies/${id}`, { purchasePrice: '36' });
  const releaseRequests = await holdRequests(page, `**/supplies/${id}`);
  await page.reload();
  await getButton(page, 'Bought more').click();

  releaseRequests();

  await expect(getField(page, 'Total paid')).toHaveValue('36');
});
