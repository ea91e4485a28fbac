// Units of measure and exact conversions. `cases/units.json` tests these and the server's.
import { Fraction } from 'fraction.js';

import { i18n } from '../i18n/i18n';
import { findDecimalError, QUANTITY_LIMITS } from './formRules';
import { formatNumber, roundDecimal } from './money';
import { formatDecimalInput } from './numberInput';
import { HAS_US_UNITS } from './region';

export const PIECE = 'unit';

// For each dimension, the size of its metric and its US units in one of them.
const SIZES_BY_DIMENSION = {
  length: [
    { m: '100', cm: '1', mm: '0.1' },
    { yd: '91.44', ft: '30.48', in: '2.54' },
  ],
  weight: [
    { kg: '1000', g: '1' },
    { lb: '453.59237', oz: '28.349523125' },
  ],
  volume: [
    { l: '1000', ml: '1' },
    { gal: '3785.411784', fl_oz: '29.5735295625' },
  ],
  area: [
    { m2: '10000', cm2: '1' },
    { ft2: '929.0304', in2: '6.4516' },
  ],
  count: [{ [PIECE]: '1' }, {}],
};
const SIZES = Object.assign({}, ...Object.values(SIZES_BY_DIMENSION).flat());

/** The units of each dimension, with those of the device's region first. */
export const UNITS_BY_DIMENSION = Object.fromEntries(
  Object.entries(SIZES_BY_DIMENSION).map(([dimension, [metric, us]]) => [
    dimension,
    Object.keys(HAS_US_UNITS ? { ...us, ...metric } : { ...metric, ...us }),
  ]),
);

export const COMMON_UNITS = HAS_US_UNITS
  ? ['yd', 'm', 'lb', 'oz', PIECE]
  : ['m', 'kg', 'g', 'ml', PIECE];

/** The units of the dimension of `unit`, or all units without one. */
export function listUnits(unit) {
  const groups = Object.values(UNITS_BY_DIMENSION);
  return unit ? groups.find((units) => units.includes(unit)) : groups.flat();
}

/** @returns {Fraction} `quantity` in `targetUnit`, which has the dimension of `sourceUnit`. */
export function convertQuantity(quantity, sourceUnit, targetUnit) {
  const exact = new Fraction(quantity);
  return sourceUnit === targetUnit ? exact : exact.mul(SIZES[sourceUnit]).div(SIZES[targetUnit]);
}

/** @returns {string} `quantity` for a quantity field, with the decimals that it takes. */
export function formatQuantityInput(quantity) {
  const rounded = roundDecimal(quantity, QUANTITY_LIMITS.decimalPlaces);
  return formatDecimalInput(rounded.replace(/\.?0+$/, ''));
}

/** @returns {string | null} The field's text in `targetUnit`, or null if the field would refuse it. */
export function convertQuantityInput(quantity, sourceUnit, targetUnit) {
  if (!listUnits(sourceUnit).includes(targetUnit)) return null;
  const text = formatQuantityInput(convertQuantity(quantity, sourceUnit, targetUnit));
  return findDecimalError(text, QUANTITY_LIMITS) ? null : text;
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
