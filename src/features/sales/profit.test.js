import { calculateTotals, isLineIncluded } from '../../lib/totals';
import { USD } from '../../testing/currencies';
import { calculateProfit } from './profit';

const APRONS = { qty: '2', unitPrice: '75.00', unitCost: '50.00', feePct: '0' };
const FREE_TEXT = { qty: '1', unitPrice: '50.00', unitCost: null, feePct: null };
const APRONS_WITH_FEE = { ...APRONS, feePct: '10' };

test.each([
  ['the price less the cost', [APRONS], {}, '50.00'],
  ['less the selling fee', [APRONS_WITH_FEE], {}, '35.00'],
  ['without a fee in wholesale', [APRONS_WITH_FEE], { isWholesale: true }, '50.00'],
  ['without free-text lines', [APRONS, FREE_TEXT], {}, '50.00'],
  ['less their share of the discount', [APRONS, FREE_TEXT], { discount: '20' }, '35.00'],
  ['without shipping and added tax', [APRONS], { shipping: '9', taxPct: '25' }, '50.00'],
  ['less an included tax', [APRONS], { taxPct: '25', isTaxIncluded: true }, '20.00'],
  ['without an option not chosen', [APRONS, { ...APRONS, isOptional: true }], {}, '50.00'],
  ['negative below cost', [APRONS], { discount: '60' }, '-10.00'],
  ['the whole cost when free', [{ ...APRONS, unitPrice: '0' }], {}, '-100.00'],
  ['absent without a product line', [FREE_TEXT], {}, null],
])('the profit is %s', (name, items, terms, expectedProfit) => {
  const totals = calculateTotals(items.filter(isLineIncluded), terms, USD);

  expect(calculateProfit({ items, ...terms, ...totals }, USD)).toBe(expectedProfit);
});
