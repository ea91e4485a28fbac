// What the forms of quotes and orders have in common: a client, lines, a discount and notes.
import { randomUUID } from 'expo-crypto';

import { addCalendarDays } from '../../lib/dates';
import { formatMoneyInput, parseDecimalInput, parseMoneyInput } from '../../lib/numberInput';
import { calculatePercentage, calculateSubtotal, subtractAmounts } from '../../lib/totals';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const DEFAULT_LEAD_DAYS = 14;

/** A field group: the form's two fields and the request's two. */
export const DISCOUNT_FIELDS = ['discount', 'discountUnit', 'discountPct'];

export function getDefaultDueDate(today) {
  return addCalendarDays(today, DEFAULT_LEAD_DAYS);
}

/** @param {Partial<Schemas['QuoteResponse'] | Schemas['OrderResponse']>} sale */
export function buildSaleValues(sale) {
  const discount = sale.discountPct ?? sale.discount;
  return {
    clientName: sale.clientName ?? '',
    clientContact: sale.clientContact ?? '',
    items: sale.items ?? [],
    discount: Number(discount) ? formatMoneyInput(discount) : '',
    discountUnit: sale.discountPct ? 'percent' : 'amount',
    notes: sale.notes ?? '',
  };
}

/** A discount that is empty or not yet a number counts as none. */
function parseDiscount({ discount, discountUnit }) {
  const parse = discountUnit === 'percent' ? parseDecimalInput : parseMoneyInput;
  return parse(discount).value ?? '0';
}

/** `total` may be negative. */
export function calculateSaleTotals(values, currency) {
  const subtotal = calculateSubtotal(values.items, currency);
  const value = parseDiscount(values);
  const discount =
    values.discountUnit === 'percent' ? calculatePercentage(subtotal, value, currency) : value;
  return { subtotal, discount, total: subtractAmounts(subtotal, discount) };
}

export function buildSaleBody(values) {
  const discount = parseDiscount(values);
  const isPercent = values.discountUnit === 'percent';
  return {
    clientName: values.clientName,
    clientContact: values.clientContact,
    items: values.items.map(({ id, productId, description, qty, unitPrice }) => ({
      id,
      productId,
      description,
      qty,
      unitPrice,
    })),
    discount: isPercent ? '0' : discount,
    discountPct: isPercent ? discount : null,
    notes: values.notes,
  };
}

/** A line has its id from the start, so that a retried save adds it once. */
export function buildBlankLine() {
  return { id: randomUUID(), description: '', qty: '1', unitPrice: '' };
}

/**
 * In a sale of another currency than the member's, the line has no price or cost.
 * @param {Schemas['ProductListItem']} product
 */
export function buildProductLine(product, isOwnCurrency) {
  return {
    ...buildBlankLine(),
    productId: product.id,
    description: product.name,
    photoUrl: product.photoUrl,
    ...(isOwnCurrency && {
      unitPrice: product.customPrice ?? product.pricing.price,
      unitCost: product.pricing.cost,
      feePct: product.feePct,
    }),
  };
}
