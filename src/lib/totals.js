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

/**
 * `lines` holds only those that count. The tax is rounded once, not for each line.
 * A `discount` above the subtotal gives a negative `total`.
 */
export function calculateTotals(lines, terms, currency) {
  const {
    discountPct,
    shipping = '0',
    taxPct = '0',
    isTaxIncluded,
    isShippingTaxed = true,
  } = terms;
  const subtotal = calculateSubtotal(lines, currency);
  const discount = discountPct
    ? calculatePercentage(subtotal, discountPct, currency)
    : currency.round(new Fraction(terms.discount ?? 0));
  const goods = new Fraction(subtotal).sub(discount);
  const divisor = new Fraction(100).add(isTaxIncluded ? taxPct : 0);
  const tax = currency.round(
    goods
      .add(isShippingTaxed ? shipping : 0)
      .mul(taxPct)
      .div(divisor),
  );
  const total = currency.round(goods.add(shipping).add(isTaxIncluded ? 0 : tax));
  return { subtotal, discount, tax, total };
}

/** An optional line counts once it is selected. */
export function isLineIncluded({ isOptional, isSelected }) {
  return !isOptional || Boolean(isSelected);
}
