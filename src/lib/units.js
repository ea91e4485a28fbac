import { Fraction } from 'fraction.js';

import { i18n } from '../i18n/i18n';
import { formatNumber, roundDecimal } from './money';

/** In display order. The server saves kg as g and l as ml. */
export const PURCHASE_UNITS = ['m', 'cm', 'kg', 'g', 'l', 'ml', 'unit'];
export const STORED_UNITS = { kg: 'g', l: 'ml' };
export const OTHER_LENGTH_UNITS = { m: 'cm', cm: 'm' };

const BASE_UNIT_COUNTS = { m: 100, cm: 1, kg: 1000, g: 1, l: 1000, ml: 1, unit: 1 };

/** @returns {Fraction} `quantity` in `targetUnit`, which has the dimension of `sourceUnit`. */
export function convertQuantity(quantity, sourceUnit, targetUnit) {
  return new Fraction(quantity).mul(BASE_UNIT_COUNTS[sourceUnit], BASE_UNIT_COUNTS[targetUnit]);
}

/**
 * @param {import('../api/schema').components['schemas']['PriceHistoryEntry']} purchase
 * @returns {Fraction} The exact cost of one `unit`, by default the purchase's own.
 */
export function calculateUnitCost(purchase, unit = purchase.unit) {
  const quantity = convertQuantity(purchase.purchaseQty, purchase.unit, unit);
  return new Fraction(purchase.purchasePrice).div(quantity);
}

/** The decimals of `currency`, or as many as three significant digits need. */
export function formatUnitCost(unitCost, currency) {
  let { decimalPlaces } = currency;
  while (unitCost.gt(0) && unitCost.mul(10 ** decimalPlaces).lt(100)) decimalPlaces += 1;
  return currency.format(roundDecimal(unitCost, decimalPlaces), decimalPlaces);
}

export function formatUnit(unit, quantity = 1) {
  return i18n.t(`supplies:units.${unit}`, { count: Number(quantity) });
}

export function formatQuantity(quantity, unit) {
  return `${formatNumber(quantity)} ${formatUnit(unit, quantity)}`;
}
