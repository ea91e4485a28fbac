import { Fraction } from 'fraction.js';

import { calculateLineAmount, isLineIncluded } from '../../lib/totals';

export function isProductLine(line) {
  return typeof line.unitCost === 'string';
}

/** The part of a line's amount that is left after the discount and an included tax. */
function calculateKeptShare({ subtotal, discount, taxPct, isTaxIncluded }) {
  if (Number(discount) >= Number(subtotal)) return new Fraction(0);
  const share = new Fraction(subtotal).sub(discount).div(subtotal);
  return isTaxIncluded ? share.mul(100).div(new Fraction(100).add(taxPct)) : share;
}

/**
 * What the product lines earn after their share of the discount, the selling fee and their cost.
 * Shipping and tax are not earnings, and a wholesale sale pays no fee.
 * @returns {string | null} Null when no line that counts comes from a product.
 */
export function calculateProfit(sale, currency) {
  const productLines = sale.items.filter(isLineIncluded).filter(isProductLine);
  if (productLines.length === 0) return null;
  const keptShare = calculateKeptShare(sale);
  const profits = productLines.map((line) =>
    keptShare
      .mul(calculateLineAmount(line, currency))
      .mul(new Fraction(100).sub(sale.isWholesale ? 0 : line.feePct).div(100))
      .sub(new Fraction(line.unitCost).mul(line.qty)),
  );
  return currency.round(profits.reduce((sum, profit) => sum.add(profit)));
}
