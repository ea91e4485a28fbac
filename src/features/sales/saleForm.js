// What the forms of quotes and orders have in common: a client, lines, a discount and notes.
import { addCalendarDays } from '../../lib/dates';
import { formatDecimalInput, parseDecimalInput } from '../../lib/numberInput';
import { calculatePercentage, calculateSubtotal, subtractAmounts } from '../../lib/totals';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const DEFAULT_LEAD_DAYS = 14;

export function getDefaultDueDate(today) {
  return addCalendarDays(today, DEFAULT_LEAD_DAYS);
}

/** @param {Partial<Schemas['QuoteResponse'] | Schemas['OrderResponse']>} sale */
export function buildSaleValues(sale) {
  return {
    clientName: sale.clientName ?? '',
    clientContact: sale.clientContact ?? '',
    items: sale.items ?? [],
    discount: Number(sale.discount) ? formatDecimalInput(sale.discount) : '',
    discountUnit: 'amount',
    notes: sale.notes ?? '',
  };
}

/** A discount that is empty or not yet a number counts as none. `total` may be negative. */
export function calculateSaleTotals({ items, discount: discountText, discountUnit }) {
  const subtotal = calculateSubtotal(items);
  const { value = '0' } = parseDecimalInput(discountText);
  const discount = discountUnit === 'percent' ? calculatePercentage(subtotal, value) : value;
  return { subtotal, discount, total: subtractAmounts(subtotal, discount) };
}

export function buildSaleBody(values) {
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
    discount: calculateSaleTotals(values).discount,
    notes: values.notes,
  };
}

/** @param {Schemas['ProductListItem']} product */
export function buildProductLine(product) {
  return {
    productId: product.id,
    description: product.name,
    qty: '1',
    unitPrice: product.customPrice ?? product.pricing.price,
    photoUrl: product.photoUrl,
    unitCost: product.pricing.cost,
    feePct: product.feePct,
  };
}
