// The pricing formula, in exact arithmetic. `cases/pricing.json` tests it and the server's.
import { Fraction } from 'fraction.js';

import { roundDecimal } from '../../lib/money';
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
export function calculatePricing(product, currency) {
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
  const price = currency.round(cost.mul(convertToRatio(product.marginPct).add(1)).div(netRatio));
  const sellingPrice = new Fraction(customPrice ?? price);
  const netPrice = new Fraction(currency.round(sellingPrice.mul(netRatio)));
  return {
    material: currency.round(material),
    labour: currency.round(labour),
    overhead: currency.round(overhead),
    cost: currency.round(cost),
    price,
    sellingPrice: currency.round(sellingPrice),
    fee: currency.round(sellingPrice.sub(netPrice)),
    profit: currency.round(netPrice.sub(currency.round(cost))),
  };
}

/** @returns {'belowCost' | 'belowMargin' | 'healthy'} How the price that the member charges fares. */
export function getPriceStatus({ customPrice, pricing }) {
  if (customPrice === null) return 'healthy';
  if (Number(pricing.profit) < 0 && Number(customPrice) < Number(pricing.price)) return 'belowCost';
  return Number(customPrice) < Number(pricing.price) ? 'belowMargin' : 'healthy';
}

/** The earnings at the selling price. A ratio whose divisor is zero is null. */
export function calculateEarnings({ labourMinutes, hourlyRate, batchSize = 1 }, pricing, currency) {
  const profit = new Fraction(pricing.profit);
  const hoursPerPiece = new Fraction(labourMinutes, 60).div(batchSize);
  const hasPrice = Number(pricing.sellingPrice) > 0;
  return {
    shortfall: currency.round(new Fraction(pricing.price).sub(pricing.sellingPrice)),
    profitSharePct: hasPrice ? roundDecimal(profit.div(pricing.sellingPrice).mul(100), 0) : null,
    hourlyEarnings:
      labourMinutes > 0 ? currency.round(profit.div(hoursPerPiece).add(hourlyRate)) : null,
  };
}

export function calculateHourlyRate(monthlyIncome, monthlyHours, currency) {
  return currency.round(new Fraction(monthlyIncome).div(monthlyHours));
}
