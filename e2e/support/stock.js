const { createProduct, createSupply } = require('./pricing');
const { buildLine, createOrder } = require('./sales');

/** 4.5 yd of tulle on hand, 2 in reserve, and a Received order that needs 12. */
async function createShortage(member) {
  const supply = await createSupply(member, {
    name: 'Silk tulle',
    unit: 'yd',
    purchaseQty: '5',
    purchasePrice: '100',
    minimumQty: '2',
  });
  await member.api.post(`/supplies/${supply.id}/stock-counts`, { qty: '4.5' });
  const product = await createProduct(member, supply, { name: 'Cathedral veil' });
  const items = [buildLine('350', { productId: product.id, qty: '8' })];
  return { supply, product, order: await createOrder(member, { items }) };
}

module.exports = { createShortage };
