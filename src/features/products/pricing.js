// The pricing formula, in exact arithmetic. The files in `cases/` test it and the server's.
import { Fraction } from 'fraction.js';

import { roundDecimal } from '../../lib/money';
import { calculateUnitCost, convertQuantity } from '../../lib/units';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

function convertToRatio(percentage) {
  return new Fraction(percentage).div(100);
}

function sumLines(lines, getValue) {
  return lines.reduce((sum, line) => sum.add(getValue(line)), new Fraction(0));
}

/** The `material`, `labour` or `minutes` that a component's line adds. */
function getComponentPart({ product, qty, unit }, part) {
  return convertQuantity(qty, unit, product.batchUnit).mul(product[part]);
}

/** @param {Schemas['ProductLineResponse'] | Schemas['ComponentResponse']} line */
export function calculateLineCost(line) {
  if (line.supply) return calculateUnitCost(line.supply, line.unit).mul(line.qty);
  return getComponentPart(line, 'material').add(getComponentPart(line, 'labour'));
}

/**
 * What one batch unit takes, exactly. Waste applies to a component's material, not to its labour.
 * @param {Schemas['ProductResponse']} product Only its inputs are read.
 * @returns {{material: Fraction, labour: Fraction, minutes: Fraction}}
 */
export function calculateDirectCost(product) {
  const { supplies, components = [], labourMinutes, batchSize = 1, wastePct = 0 } = product;
  const sumComponents = (part) => sumLines(components, (line) => getComponentPart(line, part));
  const material = sumLines(supplies, calculateLineCost).add(sumComponents('material'));
  const labour = new Fraction(labourMinutes, 60).mul(product.hourlyRate);
  const size = new Fraction(String(batchSize));
  return {
    material: material.mul(convertToRatio(wastePct).add(1)).div(size),
    labour: labour.add(sumComponents('labour')).div(size),
    minutes: sumComponents('minutes').add(labourMinutes).div(size),
  };
}

/**
 * The figures for one batch unit, each rounded separately.
 * @returns {Schemas['PricingResponse'] & {sellingPrice: string, fee: string}}
 */
export function calculatePricing(product, currency) {
  const { feePct = 0, customPrice = null } = product;
  const { material, labour } = calculateDirectCost(product);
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

/** The figures of a whole batch that is not sold, and the exact cost of one batch unit. */
export function calculateBatchCost(product, currency) {
  const { material, labour } = calculateDirectCost(product);
  const unitCost = material.add(labour);
  const roundBatch = (amount) => currency.round(amount.mul(product.batchSize));
  return {
    material: roundBatch(material),
    labour: roundBatch(labour),
    total: roundBatch(unitCost),
    unitCost,
  };
}

/** @returns {'belowCost' | 'belowMargin' | 'healthy'} How the price that the member charges fares. */
export function getPriceStatus({ customPrice, pricing }) {
  if (customPrice === null) return 'healthy';
  if (Number(pricing.profit) < 0 && Number(customPrice) < Number(pricing.price)) return 'belowCost';
  return Number(customPrice) < Number(pricing.price) ? 'belowMargin' : 'healthy';
}

/** Whether the product, or one of its components, takes time that no rate pays for. */
export function hasUnpaidTime({ labourMinutes, hourlyRate, components }) {
  const isUnpaid = ({ product }) => product.minutes !== '0' && product.labour === '0';
  return (labourMinutes > 0 && Number(hourlyRate) === 0) || components.some(isUnpaid);
}

/** The earnings at the selling price. A ratio whose divisor is zero is null. */
export function calculateEarnings(product, pricing, currency) {
  const profit = new Fraction(pricing.profit);
  const { labour, minutes } = calculateDirectCost(product);
  const hasPrice = Number(pricing.sellingPrice) > 0;
  return {
    shortfall: currency.round(new Fraction(pricing.price).sub(pricing.sellingPrice)),
    profitSharePct: hasPrice ? roundDecimal(profit.div(pricing.sellingPrice).mul(100), 0) : null,
    hourlyEarnings: minutes.gt(0) ? currency.round(profit.add(labour).mul(60).div(minutes)) : null,
  };
}

/** Round up to a half below 10, to a whole number below 100, and then to 5, 50, 500 and so on. */
export function roundUpPrice(price, currency) {
  const digitCount = price.split('.')[0].length;
  const smallestStep = digitCount === 1 && currency.decimalPlaces > 0 ? '0.5' : 1;
  const step = digitCount < 3 ? smallestStep : 5 * 10 ** (digitCount - 3);
  return currency.round(new Fraction(price).div(step).ceil().mul(step));
}

/** The defaults that pay for a usual month. `monthlyPay` and `monthlyHours` are above zero. */
export function calculateRates(month, currency) {
  const pay = new Fraction(month.monthlyPay);
  const directCosts = pay.add(month.monthlySupplySpending ?? 0);
  const overheadPct = new Fraction(month.monthlyBills ?? 0).div(directCosts).mul(100);
  return {
    hourlyRate: currency.round(pay.div(month.monthlyHours)),
    overheadPct: roundDecimal(overheadPct.gt(100) ? 100 : overheadPct, 2),
  };
}
