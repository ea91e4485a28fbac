const { getButton, getField } = require('./actions');
const { uploadFile } = require('./members');

function getDate(daysFromToday) {
  return new Date(Date.now() + daysFromToday * 86_400_000).toISOString().slice(0, 10);
}

function buildLine(unitPrice, fields) {
  return { description: 'Cathedral veil', qty: '1', unitPrice, ...fields };
}

function createDraft(member, fields) {
  const body = { clientName: 'Beatriz Lima', items: [buildLine('350')], ...fields };
  return member.api.post('/quotes', body);
}

async function createSentQuote(member, fields) {
  return member.api.post(`/quotes/${(await createDraft(member, fields)).id}/send`);
}

function createOrder(member, fields) {
  const body = { clientName: 'Helena', items: [buildLine('200')], dueDate: getDate(7), ...fields };
  return member.api.post('/orders', body);
}

async function listRecords(member, path) {
  return (await member.api.get(path)).items;
}

async function enterClient(page, name) {
  await getButton(page, /^Add a client/).click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Done').click();
}

async function addFreeTextLine(page, description, unitPrice) {
  await getButton(page, /^(\+ Add item|Add an item)/).click();
  await getButton(page, /^Write your own/).click();
  await getField(page, 'Description').fill(description);
  await getField(page, 'Unit price').fill(unitPrice);
  await getButton(page, 'Add item').click();
}

/** A button of the open sheet or dialog, where the screen beneath has one of the same name. */
function getModalButton(page, name) {
  return getButton(page.getByRole('dialog').last(), name);
}

async function chooseMenuAction(page, name) {
  await getButton(page, 'More').click();
  await getButton(page, name).click();
}

/** Use the top left corner of `page`, of `size`, as the member's logo. */
async function uploadLogo(page, member, size) {
  const png = await page.screenshot({ clip: { x: 0, y: 0, ...size } });
  const logoId = await uploadFile(member, new File([png], 'logo.png', { type: 'image/png' }));
  await member.api.patch('/me/atelier', { logoId });
}

module.exports = {
  addFreeTextLine,
  buildLine,
  chooseMenuAction,
  createDraft,
  createOrder,
  createSentQuote,
  enterClient,
  getDate,
  getModalButton,
  listRecords,
  uploadLogo,
};
