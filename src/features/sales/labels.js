import { formatNumber } from '../../lib/money';

export function formatQuoteNumber(number, prefix = '#') {
  return prefix + String(number).padStart(4, '0');
}

/** A list row's name for the lines: "Linen apron +1", or "6 × Linen apron" for an order. */
export function summarizeLines({ firstItemDescription, firstItemQty = '1', itemCount }) {
  if (itemCount > 1) return `${firstItemDescription} +${itemCount - 1}`;
  if (firstItemQty === '1') return firstItemDescription;
  return `${formatNumber(firstItemQty)} × ${firstItemDescription}`;
}
