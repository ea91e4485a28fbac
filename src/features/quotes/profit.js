import { Fraction } from 'fraction.js';

import { calculateLineAmount } from '../../lib/totals';

export function isProductLine(line) {
  return typeof line.unitCost === 'string';
}

/**
 * What the product lines earn after their share of the discount, the selling fee and their cost.
 * @returns {string | null} Null when no line comes from a product.
 */
export function calculateProfit({ items, subtotal, total }, currency) {
  const productLines = items.filter(isProductLine);
  if (productLines.length === 0) return null;
  const chargedShare = Number(total) > 0 ? new Fraction(total).div(subtotal) : new Fraction(0);
  const profits = productLines.map((line) =>
    chargedShare
      .mul(calculateLineAmount(line, currency))
      .mul(new Fraction(100).sub(line.feePct).div(100))
      .sub(new Fraction(line.unitCost).mul(line.qty)),
  );
  return currency.round(profits.reduce((sum, profit) => sum.add(profit)));
}
