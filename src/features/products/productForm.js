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
import { convertQuantityInput, formatQuantityInput, listUnits, PIECE } from '../../lib/units';
import { getMemberCurrency } from '../../session/store';

export const MAX_NAME_LENGTH = 80;
export const MAX_PHOTO_COUNT = 6;
export const MAX_LINE_COUNTS = { supplies: 200, components: 50 };
export const DEFAULT_NAMES = ['hourlyRate', 'overheadPct', 'marginPct', 'feePct'];

const MAX_BATCH_SIZE = 1_000_000;
const MIN_QUANTITY = '0.0001';
// Shorter times are shown in minutes alone.
const MIN_MINUTES_FOR_HOURS = 120;

// Each may be left empty, which means its `fallback`.
const SETTINGS = {
  hours: { limits: { decimalPlaces: 2, max: 10_000 }, fallback: '0' },
  minutes: { limits: { decimalPlaces: 0, max: 100_000 }, fallback: '0' },
  hourlyRate: { isMoney: true, fallback: '0' },
  overheadPct: { limits: PERCENTAGE_LIMITS, fallback: '0' },
  marginPct: { limits: { ...PERCENTAGE_LIMITS, max: 500 }, fallback: '0' },
  batchSize: { limits: { decimalPlaces: 0, min: 1, max: MAX_BATCH_SIZE }, fallback: '1' },
  wastePct: { limits: PERCENTAGE_LIMITS, fallback: '0' },
  feePct: { limits: { ...PERCENTAGE_LIMITS, max: 50 }, fallback: '0' },
  customPrice: { isMoney: true, fallback: null },
  wholesalePrice: { isMoney: true, fallback: null },
};

function getLimits(name, { batchUnit }) {
  if (name === 'batchSize' && batchUnit !== PIECE) {
    return { ...QUANTITY_LIMITS, max: MAX_BATCH_SIZE, isOptional: true };
  }
  const { isMoney, limits } = SETTINGS[name];
  return { ...(isMoney ? getMemberCurrency().limits : limits), isOptional: true };
}

function mapNames(names, getValue) {
  return Object.fromEntries(names.map((name) => [name, getValue(name)]));
}

export const PRODUCT_RULES = {
  name: createTextRules({ maxLength: MAX_NAME_LENGTH }),
  description: createTextRules({ maxLength: 1000, isOptional: true }),
  qty: createDecimalRules(QUANTITY_LIMITS),
  ...mapNames(Object.keys(SETTINGS), (name) => ({
    validate: (text, values) => findDecimalError(text, getLimits(name, values)) ?? true,
  })),
};

/** The supply or the component product of a line. */
export function getLineItem(line) {
  return line.supply ?? line.product;
}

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
export function buildProductValues(source) {
  const { labourMinutes = 0, supplies = [], components = [] } = source;
  const hours = labourMinutes < MIN_MINUTES_FOR_HOURS ? 0 : Math.floor(labourMinutes / 60);
  const settings = { ...source, hours, minutes: labourMinutes - hours * 60 };
  return {
    name: source.name ?? '',
    description: source.description ?? '',
    photos: source.photos ?? [],
    supplies: supplies.map(({ supply, qty, unit }) => ({
      supply,
      unit,
      qty: formatDecimalInput(qty),
    })),
    components: components.map(({ product, qty, unit }) => ({
      product,
      unit,
      qty: formatDecimalInput(qty),
    })),
    batchUnit: source.batchUnit ?? PIECE,
    ...buildSettingValues(settings, Object.keys(SETTINGS)),
  };
}

/** @returns {string | null | undefined} `fallback` for an empty `text`, undefined for a bad one. */
function parseNumber(text, limits, fallback) {
  if (findDecimalError(text, limits)) return undefined;
  return parseNumberInput(text, limits).value ?? fallback;
}

export function parseSettings(values, names) {
  return mapNames(names, (name) =>
    parseNumber(values[name], getLimits(name, values), SETTINGS[name].fallback),
  );
}

/** An empty or zero quantity parses as 0, so that the price stays visible during typing. */
export function parseLineQuantity(text) {
  return parseNumber(text, { ...QUANTITY_LIMITS, isPositive: false, isOptional: true }, '0');
}

/** @returns {Fraction | null} The minutes of the two time fields, before they are rounded. */
export function parseExactMinutes(values) {
  const { hours, minutes } = parseSettings(values, ['hours', 'minutes']);
  return hours && minutes ? new Fraction(hours).mul(60).add(minutes) : null;
}

/** @returns {object | null} The input of `calculatePricing`, or null while a number is invalid. */
export function parseProductValues(values) {
  const { hours, minutes, ...settings } = parseSettings(values, Object.keys(SETTINGS));
  const parseLine = (line) => ({ ...line, qty: parseLineQuantity(line.qty) });
  const supplies = values.supplies.map(parseLine);
  const components = values.components.map(parseLine);
  const quantities = [...supplies, ...components].map(({ qty }) => qty);
  if ([hours, minutes, ...Object.values(settings), ...quantities].includes(undefined)) return null;
  const labourMinutes = parseExactMinutes(values).round().valueOf();
  return { ...settings, supplies, components, labourMinutes, batchUnit: values.batchUnit };
}

/** @returns {import('../../api/schema').components['schemas']['ProductUpdate']} */
export function buildProductBody(values) {
  const parsed = parseProductValues(values);
  return {
    ...parsed,
    name: values.name,
    description: values.description,
    photoIds: values.photos.map((photo) => photo.id),
    batchSize: Number(parsed.batchSize),
    supplies: parsed.supplies.map(({ supply, qty, unit }) => ({ supplyId: supply.id, qty, unit })),
    components: parsed.components.map(({ product, qty, unit }) => ({
      productId: product.id,
      qty,
      unit,
    })),
  };
}

/** The line in each other unit of its dimension in which the form takes its quantity. */
export function listUnitChoices(line) {
  const { value } = parseDecimalInput(line.qty);
  return listUnits(line.unit)
    .filter((unit) => unit !== line.unit)
    .map((unit) => ({
      ...line,
      unit,
      qty: Number(value) > 0 ? convertQuantityInput(value, line.unit, unit) : line.qty,
    }))
    .filter(({ qty }) => qty !== null);
}

/** The valid `values` for another size, whose own prices are still to be set. */
export function scaleProductValues(values, percentage) {
  function scaleQuantity(text, unit) {
    const original = new Fraction(parseDecimalInput(text).value ?? 1);
    const quantity = original.mul(percentage).div(100);
    // Whole pieces stay whole: a smaller candle still takes one jar.
    if (unit === PIECE && original.divisible(1)) return String(Math.max(quantity.round(), 1));
    return formatQuantityInput(quantity.lt(MIN_QUANTITY) ? MIN_QUANTITY : quantity);
  }
  const scaleLine = (line) => ({ ...line, qty: scaleQuantity(line.qty, line.unit) });
  return {
    ...values,
    supplies: values.supplies.map(scaleLine),
    components: values.components.map(scaleLine),
    batchSize: values.batchUnit === PIECE ? values.batchSize : scaleQuantity(values.batchSize),
    customPrice: '',
    wholesalePrice: '',
  };
}
