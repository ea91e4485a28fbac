// The totals of a quote or order. Amounts are decimal strings, and the server passes the same cases.
import { Fraction } from 'fraction.js';

import { roundDecimal } from './money';

export function calculateLineAmount({ qty, unitPrice }, currency) {
  return currency.round(new Fraction(qty).mul(unitPrice));
}

/** Each line is rounded before the sum, so that the printed lines add up. */
export function calculateSubtotal(lines, currency) {
  return currency.round(
    lines.reduce((sum, line) => sum.add(calculateLineAmount(line, currency)), new Fraction(0)),
  );
}

export function calculatePercentage(amount, percentage, currency) {
  return currency.round(new Fraction(amount).mul(percentage).div(100));
}

/** Exact in every currency, so the result has two decimals as the API's amounts do. */
export function subtractAmounts(minuend, subtrahend) {
  return roundDecimal(new Fraction(minuend).sub(subtrahend), 2);
}
