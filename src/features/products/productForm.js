import { Fraction } from 'fraction.js';

import {
  createDecimalRules,
  createTextRules,
  findDecimalError,
  parseNumberInput,
  PERCENTAGE_LIMITS,
  QUANTITY_LIMITS,
} from '../../lib/formRules';
import { formatDecimalInput, formatMoneyInput, parseDecimalInput } from '../../lib/numberInput';
import { convertQuantity, OTHER_LENGTH_UNITS } from '../../lib/units';
import { getMemberCurrency } from '../../session/store';

export const MAX_NAME_LENGTH = 80;
export const MAX_SUPPLY_COUNT = 200;
export const DEFAULT_NAMES = ['hourlyRate', 'overheadPct', 'marginPct', 'feePct'];

// Shorter times are shown in minutes alone.
const MIN_MINUTES_FOR_HOURS = 120;

// Each may be left empty, which means its `fallback`.
const SETTINGS = {
  hours: { limits: { decimalPlaces: 2, max: 10_000 }, fallback: '0' },
  minutes: { limits: { decimalPlaces: 0, max: 100_000 }, fallback: '0' },
  hourlyRate: { isMoney: true, fallback: '0' },
  overheadPct: { limits: PERCENTAGE_LIMITS, fallback: '0' },
  marginPct: { limits: { ...PERCENTAGE_LIMITS, max: 500 }, fallback: '0' },
  batchSize: { limits: { decimalPlaces: 0, min: 1, max: 1_000_000 }, fallback: '1' },
  wastePct: { limits: PERCENTAGE_LIMITS, fallback: '0' },
  feePct: { limits: { ...PERCENTAGE_LIMITS, max: 50 }, fallback: '0' },
  customPrice: { isMoney: true, fallback: null },
};

function getLimits({ isMoney, limits }) {
  return { ...(isMoney ? getMemberCurrency().limits : limits), isOptional: true };
}

function mapNames(names, getValue) {
  return Object.fromEntries(names.map((name) => [name, getValue(name)]));
}

export const PRODUCT_RULES = {
  name: createTextRules({ maxLength: MAX_NAME_LENGTH }),
  qty: createDecimalRules(QUANTITY_LIMITS),
  ...mapNames(Object.keys(SETTINGS), (name) => ({
    validate: (text) => findDecimalError(text, getLimits(SETTINGS[name])) ?? true,
  })),
};

/** The form's strings for `names`. A value equal to its fallback shows as the placeholder. */
export function buildSettingValues(source, names) {
  return mapNames(names, (name) => {
    const { fallback, isMoney } = SETTINGS[name];
    const isFallback = fallback !== null && Number(source[name]) === Number(fallback);
    const formatInput = isMoney ? formatMoneyInput : formatDecimalInput;
    return isFallback ? '' : formatInput(source[name]);
  });
}

/** @param {object} source A stored product, or the pricing defaults for a new one. */
export function buildProductValues({ labourMinutes = 0, supplies = [], ...source }) {
  const hours = labourMinutes < MIN_MINUTES_FOR_HOURS ? 0 : Math.floor(labourMinutes / 60);
  const settings = { ...source, hours, minutes: labourMinutes - hours * 60 };
  return {
    name: source.name ?? '',
    photo: source.photoId ? { id: source.photoId, url: source.photoUrl } : null,
    supplies: supplies.map(({ supply, qty, unit }) => ({
      supply,
      unit,
      qty: formatDecimalInput(qty),
    })),
    ...buildSettingValues(settings, Object.keys(SETTINGS)),
  };
}

/** @returns {string | null | undefined} `fallback` for an empty `text`, undefined for a bad one. */
function parseNumber(text, setting) {
  const limits = getLimits(setting);
  if (findDecimalError(text, limits)) return undefined;
  return parseNumberInput(text, limits).value ?? setting.fallback;
}

export function parseSettings(values, names) {
  return mapNames(names, (name) => parseNumber(values[name], SETTINGS[name]));
}

/** An empty or zero quantity parses as 0, so that the price stays visible during typing. */
export function parseLineQuantity(text) {
  return parseNumber(text, { limits: { ...QUANTITY_LIMITS, isPositive: false }, fallback: '0' });
}

/** @returns {object | null} The input of `calculatePricing`, or null while a number is invalid. */
export function parseProductValues(values) {
  const { hours, minutes, ...settings } = parseSettings(values, Object.keys(SETTINGS));
  const supplies = values.supplies.map((line) => ({ ...line, qty: parseLineQuantity(line.qty) }));
  const numbers = [hours, minutes, ...Object.values(settings), ...supplies.map(({ qty }) => qty)];
  if (numbers.includes(undefined)) return null;
  const labourMinutes = new Fraction(hours).mul(60).add(minutes).round().valueOf();
  return { ...settings, supplies, labourMinutes, batchSize: Number(settings.batchSize) };
}

/** @returns {import('../../api/schema').components['schemas']['ProductUpdate']} */
export function buildProductBody(values) {
  const product = parseProductValues(values);
  return {
    ...product,
    name: values.name,
    photoId: values.photo?.id ?? null,
    supplies: product.supplies.map(({ supply, qty, unit }) => ({ supplyId: supply.id, qty, unit })),
  };
}

/** Convert the line's `qty` from m to cm, or from cm to m. */
export function switchLineUnit({ supply, qty, unit }) {
  const otherUnit = OTHER_LENGTH_UNITS[unit];
  const { value } = parseDecimalInput(qty);
  const otherQty = value ? formatDecimalInput(convertQuantity(value, unit, otherUnit)) : qty;
  return { supply, unit: otherUnit, qty: otherQty };
}
