// The pricing formula, in exact arithmetic. `cases/pricing.json` tests it and the server's.
import { Fraction } from 'fraction.js';

import { roundDecimal, roundToCents } from '../../lib/money';
import { calculateUnitCost } from '../../lib/units';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

function convertToRatio(percentage) {
  return new Fraction(percentage).div(100);
}

/** @param {Schemas['ProductLineResponse']} line */
export function calculateLineCost({ supply, qty, unit }) {
  return calculateUnitCost(supply, unit).mul(qty);
}

/**
 * The figures for one piece, each rounded separately.
 * @param {Schemas['ProductResponse']} product Only its inputs are read.
 * @returns {Schemas['PricingResponse'] & {sellingPrice: string, fee: string}}
 */
export function calculatePricing(product) {
  const { batchSize = 1, wastePct = 0, feePct = 0, customPrice = null } = product;
  const suppliesCost = product.supplies.reduce(
    (sum, line) => sum.add(calculateLineCost(line)),
    new Fraction(0),
  );
  const material = suppliesCost.mul(convertToRatio(wastePct).add(1)).div(batchSize);
  const labour = new Fraction(product.labourMinutes, 60).mul(product.hourlyRate).div(batchSize);
  const overhead = material.add(labour).mul(convertToRatio(product.overheadPct));
  const cost = material.add(labour).add(overhead);
  const netRatio = new Fraction(1).sub(convertToRatio(feePct));
  const price = roundToCents(cost.mul(convertToRatio(product.marginPct).add(1)).div(netRatio));
  const sellingPrice = new Fraction(customPrice ?? price);
  const netPrice = new Fraction(roundToCents(sellingPrice.mul(netRatio)));
  return {
    material: roundToCents(material),
    labour: roundToCents(labour),
    overhead: roundToCents(overhead),
    cost: roundToCents(cost),
    price,
    sellingPrice: roundToCents(sellingPrice),
    fee: roundToCents(sellingPrice.sub(netPrice)),
    profit: roundToCents(netPrice.sub(roundToCents(cost))),
  };
}

/** @returns {'belowCost' | 'belowMargin' | 'healthy'} How the price that the member charges fares. */
export function getPriceStatus({ customPrice, pricing }) {
  if (customPrice === null) return 'healthy';
  if (Number(pricing.profit) < 0 && Number(customPrice) < Number(pricing.price)) return 'belowCost';
  return Number(customPrice) < Number(pricing.price) ? 'belowMargin' : 'healthy';
}

/** The earnings at the selling price. A ratio whose divisor is zero is null. */
export function calculateEarnings({ labourMinutes, hourlyRate, batchSize = 1 }, pricing) {
  const profit = new Fraction(pricing.profit);
  const hoursPerPiece = new Fraction(labourMinutes, 60).div(batchSize);
  const hasPrice = Number(pricing.sellingPrice) > 0;
  return {
    shortfall: roundToCents(new Fraction(pricing.price).sub(pricing.sellingPrice)),
    profitSharePct: hasPrice ? roundDecimal(profit.div(pricing.sellingPrice).mul(100), 0) : null,
    hourlyEarnings:
      labourMinutes > 0 ? roundToCents(profit.div(hoursPerPiece).add(hourlyRate)) : null,
  };
}

export function calculateHourlyRate(monthlyIncome, monthlyHours) {
  return roundToCents(new Fraction(monthlyIncome).div(monthlyHours));
}
