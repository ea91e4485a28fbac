// The four answers about her usual month, from which her rate and overhead follow.
import { findDecimalError, parseNumberInput } from '../../lib/formRules';
import { formatDecimalInput, formatMoneyInput } from '../../lib/numberInput';

const HOURS_LIMITS = { decimalPlaces: 2, min: 1, max: 31 * 24 };

/** The limits of each field, in the order of the questions. */
export function getMonthLimits({ limits }) {
  return {
    monthlyPay: { ...limits, isPositive: true },
    monthlyHours: HOURS_LIMITS,
    monthlyBills: { ...limits, isOptional: true },
    monthlySupplySpending: { ...limits, isOptional: true },
  };
}

export function buildMonthValues(defaults) {
  return {
    monthlyPay: formatMoneyInput(defaults.monthlyPay),
    monthlyHours: formatDecimalInput(defaults.monthlyHours),
    monthlyBills: formatMoneyInput(defaults.monthlyBills),
    monthlySupplySpending: formatMoneyInput(defaults.monthlySupplySpending),
  };
}

/** @returns {object | null} The input of `calculateRates`, or null while an answer is invalid. */
export function parseMonth(values, currency) {
  const fields = Object.entries(getMonthLimits(currency));
  if (fields.some(([name, limits]) => findDecimalError(values[name], limits))) return null;
  return Object.fromEntries(
    fields.map(([name, limits]) => [name, parseNumberInput(values[name], limits).value ?? null]),
  );
}
