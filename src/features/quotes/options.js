import { calculateTotals } from '../../lib/totals';

/** The total of `quote` once it is accepted with the optional items of `selectedIds`. */
export function calculateSelectionTotal(quote, selectedIds, currency) {
  const lines = quote.items.filter((line) => !line.isOptional || selectedIds.includes(line.id));
  return calculateTotals(lines, quote, currency).total;
}
