const { getText } = require('./actions');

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

function getPriceCardText(page, text) {
  return getText(page.getByRole('region', { name: 'Price' }), text);
}

function buildCsvFile(...lines) {
  return { name: 'supplies.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

module.exports = { buildCsvFile, createProduct, createSupply, getPriceCardText };
