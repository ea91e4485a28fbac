import {
  createDecimalRules,
  createTextRules,
  findDecimalError,
  QUANTITY_LIMITS,
} from '../../lib/formRules';
import {
  formatDecimalInput,
  formatMoneyInput,
  parseDecimalInput,
  parseMoneyInput,
} from '../../lib/numberInput';
import { COMMON_UNITS, convertQuantityInput } from '../../lib/units';
import { getMemberCurrency } from '../../session/store';

export const MAX_NAME_LENGTH = 80;

export const SUPPLY_RULES = {
  name: createTextRules({ maxLength: MAX_NAME_LENGTH }),
  purchaseQty: createDecimalRules(QUANTITY_LIMITS),
};

/** The form's strings for a stored supply, or for the given start of a new one. */
export function buildSupplyValues({
  name = '',
  unit = COMMON_UNITS[0],
  category,
  purchaseQty,
  purchasePrice,
}) {
  return {
    name,
    unit,
    category: category ?? '',
    purchaseQty: formatDecimalInput(purchaseQty),
    purchasePrice: formatMoneyInput(purchasePrice),
  };
}

/** @returns {{unit: string, purchaseQty: string, purchasePrice: string} | null} Null until valid. */
export function parsePurchase({ unit, purchaseQty, purchasePrice }) {
  if (findDecimalError(purchaseQty, QUANTITY_LIMITS)) return null;
  if (findDecimalError(purchasePrice, getMemberCurrency().limits)) return null;
  return {
    unit,
    purchaseQty: parseDecimalInput(purchaseQty).value,
    purchasePrice: parseMoneyInput(purchasePrice).value,
  };
}

/** @returns {import('../../api/schema').components['schemas']['SupplyUpdate']} */
export function buildSupplyBody(values) {
  return { name: values.name, category: values.category || null, ...parsePurchase(values) };
}

export function isSamePurchase(first, second) {
  return (
    first.unit === second.unit &&
    Number(first.purchaseQty) === Number(second.purchaseQty) &&
    Number(first.purchasePrice) === Number(second.purchasePrice)
  );
}

/**
 * The quantity field's text in `newUnit`. The quantity of the stored `supply` is converted, and
 * one that the member typed stays, since she may be choosing its unit.
 */
export function switchPurchaseUnit({ unit, purchaseQty }, newUnit, supply) {
  if (!supply) return purchaseQty;
  const convertStored = (target) => convertQuantityInput(supply.purchaseQty, supply.unit, target);
  return (purchaseQty === convertStored(unit) && convertStored(newUnit)) || purchaseQty;
}
