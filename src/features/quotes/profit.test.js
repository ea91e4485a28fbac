import { USD } from '../../testing/currencies';
import { calculateProfit } from './profit';

const APRONS = { qty: '2', unitPrice: '75.00', unitCost: '50.00', feePct: '0' };
const FREE_TEXT = { qty: '1', unitPrice: '50.00', unitCost: null, feePct: null };

test.each([
  ['the price less the cost', [APRONS], '150.00', '150.00', '50.00'],
  ['less the selling fee', [{ ...APRONS, feePct: '10' }], '150.00', '150.00', '35.00'],
  ['without free-text lines', [APRONS, FREE_TEXT], '200.00', '200.00', '50.00'],
  ['less their share of the discount', [APRONS, FREE_TEXT], '200.00', '180.00', '35.00'],
  ['negative below cost', [APRONS], '150.00', '90.00', '-10.00'],
  ['the whole cost when free', [{ ...APRONS, unitPrice: '0' }], '0.00', '0.00', '-100.00'],
  ['absent without a product line', [FREE_TEXT], '50.00', '50.00', null],
])('the profit is %s', (name, items, subtotal, total, expectedProfit) => {
  expect(calculateProfit({ items, subtotal, total }, USD)).toBe(expectedProfit);
});
