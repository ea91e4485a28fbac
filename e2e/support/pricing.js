const { getButton, getField, getText } = require('./actions');
const { expect } = require('./test');

/** Linen, 2 m for 30.00, unless `fields` say otherwise. */
function createSupply(member, fields = {}) {
  const linen = { name: 'Linen', unit: 'm', purchaseQty: '2', purchasePrice: '30.00' };
  return member.api.post('/supplies', { ...linen, ...fields });
}

/** An apron of 1.5 of `supply`. With linen it costs 46.75 and sells for 70.13. */
function createProduct(member, supply, fields = {}) {
  return member.api.post('/products', {
    name: 'Linen apron',
    supplies: [{ supplyId: supply.id, qty: '1.5' }],
    labourMinutes: 60,
    hourlyRate: '20.00',
    overheadPct: '10',
    marginPct: '50',
    ...fields,
  });
}

/** A change of a supply's price on the day of its last one is a correction, which shows no rise. */
function backdatePrices(member) {
  return member.api.post(`/dev/members/${member.id}/backdate-prices`);
}

async function fillMonth(page, [pay, hours, bills, supplySpending]) {
  await getField(page, 'I want to earn').fill(pay);
  await getField(page, 'I spend making').fill(hours);
  await getField(page, 'My bills come to').fill(bills);
  await getField(page, 'I buy supplies for').fill(supplySpending);
}

function getPriceCardText(page, text) {
  return getText(page.getByRole('region', { name: 'Price' }), text);
}

function buildCsvFile(...lines) {
  return { name: 'supplies.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

async function openImportPreview(page) {
  const button = getButton(page, /^Preview/);
  await expect(button).toHaveAttribute('aria-busy', 'false');
  await button.click();
}

module.exports = {
  backdatePrices,
  buildCsvFile,
  createProduct,
  createSupply,
  fillMonth,
  getPriceCardText,
  openImportPreview,
};
