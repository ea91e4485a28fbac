// The totals of a quote or order. Amounts are decimal strings, and the server passes the same cases.
import { Fraction } from 'fraction.js';

import { roundToCents } from './money';

export function calculateLineAmount({ qty, unitPrice }) {
  return roundToCents(new Fraction(qty).mul(unitPrice));
}

/** Each line is rounded before the sum, so that the printed lines add up. */
export function calculateSubtotal(lines) {
  return roundToCents(
    lines.reduce((sum, line) => sum.add(calculateLineAmount(line)), new Fraction(0)),
  );
}

export function calculatePercentage(amount, percentage) {
  return roundToCents(new Fraction(amount).mul(percentage).div(100));
}

export function subtractAmounts(minuend, subtrahend) {
  return roundToCents(new Fraction(minuend).sub(subtrahend));
}
