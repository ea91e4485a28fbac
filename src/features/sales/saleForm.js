// What the forms of quotes and orders have in common: a client, lines, a price and notes.
import { randomUUID } from 'expo-crypto';

import { addCalendarDays } from '../../lib/dates';
import {
  formatDecimalInput,
  formatMoneyInput,
  parseDecimalInput,
  parseMoneyInput,
} from '../../lib/numberInput';
import { calculateTotals, isLineIncluded } from '../../lib/totals';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const DEFAULT_LEAD_DAYS = 14;

/** The fields, of the form and of the request, that are sent and merged together. */
export const SALE_FIELD_GROUPS = [
  ['discount', 'discountUnit', 'discountPct'],
  ['clientId', 'clientName'],
];

export function getDefaultDueDate(today) {
  return addCalendarDays(today, DEFAULT_LEAD_DAYS);
}

/** @param {Partial<Schemas['QuoteResponse'] | Schemas['OrderResponse']>} sale */
export function buildSaleValues(sale) {
  const discount = sale.discountPct ?? sale.discount;
  return {
    clientId: sale.clientId ?? null,
    clientName: sale.clientName ?? '',
    clientContact: sale.clientContact ?? '',
    items: sale.items ?? [],
    discount: Number(discount) ? formatMoneyInput(discount) : '',
    discountUnit: sale.discountPct ? 'percent' : 'amount',
    shipping: Number(sale.shipping) ? formatMoneyInput(sale.shipping) : '',
    taxPct: Number(sale.taxPct) ? formatDecimalInput(sale.taxPct) : '',
    taxLabel: sale.taxLabel ?? '',
    isTaxIncluded: sale.isTaxIncluded ?? false,
    isShippingTaxed: sale.isShippingTaxed ?? true,
    isWholesale: sale.isWholesale ?? false,
    notes: sale.notes ?? '',
    privateNote: sale.privateNote ?? '',
  };
}

/** A number that is empty or not yet valid counts as zero. */
function parseTerms(values) {
  const isPercent = values.discountUnit === 'percent';
  const discount = (isPercent ? parseDecimalInput : parseMoneyInput)(values.discount).value ?? '0';
  return {
    discount: isPercent ? '0' : discount,
    discountPct: isPercent ? discount : null,
    shipping: parseMoneyInput(values.shipping).value ?? '0',
    taxPct: parseDecimalInput(values.taxPct).value ?? '0',
    taxLabel: values.taxLabel,
    isTaxIncluded: values.isTaxIncluded,
    isShippingTaxed: values.isShippingTaxed,
    isWholesale: values.isWholesale,
  };
}

/** The items, terms and totals of the form's `values`, named as in a stored sale. */
export function calculateSaleTotals(values, currency) {
  const terms = parseTerms(values);
  const totals = calculateTotals(values.items.filter(isLineIncluded), terms, currency);
  // While a discount above the subtotal is typed, the total shows as zero.
  const total = Number(totals.total) < 0 ? '0' : totals.total;
  return { items: values.items, ...terms, ...totals, total };
}

function buildLineBody({ id, productId, description, details, qty, unitPrice, isOptional }) {
  return { id, productId, description, details, qty, unitPrice, isOptional };
}

export function buildSaleBody(values) {
  return {
    clientId: values.clientId,
    clientName: values.clientName,
    clientContact: values.clientContact,
    items: values.items.map(buildLineBody),
    ...parseTerms(values),
    notes: values.notes,
    privateNote: values.privateNote,
  };
}

/** A line has its id from the start, so that a retried save adds it once. */
export function buildBlankLine() {
  return { id: randomUUID(), description: '', qty: '1', unitPrice: '' };
}

export function getProductPrice(product, isWholesale) {
  const wholesalePrice = isWholesale ? product.wholesalePrice : null;
  return wholesalePrice ?? product.customPrice ?? product.pricing.price;
}

/**
 * In a sale of another currency than the member's, the line has no price or cost.
 * @param {Schemas['ProductListItem']} product
 */
export function buildProductLine(product, { isOwnCurrency, isWholesale }) {
  return {
    ...buildBlankLine(),
    productId: product.id,
    description: product.name,
    details: product.description,
    photoUrl: product.photoUrl,
    ...(isOwnCurrency && {
      unitPrice: getProductPrice(product, isWholesale),
      unitCost: product.pricing.cost,
      feePct: product.feePct,
    }),
  };
}
