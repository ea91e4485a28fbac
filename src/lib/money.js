import { Fraction } from 'fraction.js';

import { DEVICE_LOCALE } from './region';

const formatters = new Map();
const currencySymbols = new Map();

/** Constructing an Intl.NumberFormat is slow on Hermes, so each is kept. */
function getFormatter(options) {
  const key = JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Intl.NumberFormat(DEVICE_LOCALE, options));
  return formatters.get(key);
}

/**
 * Round half away from zero.
 * @param {Fraction | string} amount
 * @returns {string} A decimal string with `decimalPlaces` decimals.
 */
export function roundDecimal(amount, decimalPlaces) {
  const exact = new Fraction(amount);
  const units = exact
    .abs()
    .mul(10 ** decimalPlaces)
    .add(1, 2)
    .floor();
  const digits = units.toFraction().padStart(decimalPlaces + 1, '0');
  const sign = exact.lt(0) && units.gt(0) ? '-' : '';
  if (decimalPlaces === 0) return sign + digits;
  return `${sign}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

export function roundToCents(amount) {
  return roundDecimal(amount, 2);
}

/** Format an already rounded decimal string. `maxDecimals` above 2 is for unit costs. */
export function formatMoney(amount, currency, maxDecimals = 2) {
  const options = { minimumFractionDigits: 2, maximumFractionDigits: maxDecimals };
  return getFormatter({ style: 'currency', currency, ...options })
    .format(Number(amount))
    .replace('-', '−');
}

/** Format a quantity, count or percentage with grouping and up to 4 decimals. */
export function formatNumber(value) {
  return getFormatter({ maximumFractionDigits: 4 }).format(Number(value));
}

export function getCurrencySymbol(currency) {
  if (!currencySymbols.has(currency)) {
    currencySymbols.set(currency, formatMoney('0', currency).replace(/0[.,]00|\s/g, ''));
  }
  return currencySymbols.get(currency);
}
