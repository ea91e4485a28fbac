import { Fraction } from 'fraction.js';

import { DEVICE_LOCALE } from './region';

const MAX_AMOUNT = 99_999_999.99;

const formatters = new Map();
const currencies = new Map();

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

/** Format an already rounded decimal string. `maxDecimals` is higher for unit costs. */
export function formatMoney(amount, { code, decimalPlaces }, maxDecimals = decimalPlaces) {
  const options = { minimumFractionDigits: decimalPlaces, maximumFractionDigits: maxDecimals };
  return getFormatter({ style: 'currency', currency: code, ...options })
    .format(Number(amount))
    .replace('-', '−');
}

/** Format a quantity, count or percentage with grouping and up to 4 decimals. */
export function formatNumber(value) {
  return getFormatter({ maximumFractionDigits: 4 }).format(Number(value));
}

function buildCurrency(code, decimalPlaces) {
  return {
    code,
    decimalPlaces,
    symbol: formatMoney('0', { code, decimalPlaces: 0 }).replace(/[\d\s]/g, ''),
    /** The limits of a field for an amount, as `createDecimalRules` takes them. */
    limits: { decimalPlaces, max: MAX_AMOUNT, isMoney: true },
    format: (amount, maxDecimals) => formatMoney(amount, { code, decimalPlaces }, maxDecimals),
    round: (amount) => roundDecimal(amount, decimalPlaces),
  };
}

/**
 * The currency of a member, quote or order. The decimals are the API's, since Intl's can differ.
 * A member stored by version 1.1.0 has no `currencyDecimals`.
 */
export function getCurrency({ currency: code, currencyDecimals = 2 }) {
  const key = `${code} ${currencyDecimals}`;
  if (!currencies.has(key)) currencies.set(key, buildCurrency(code, currencyDecimals));
  return currencies.get(key);
}
