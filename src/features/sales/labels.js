export function formatQuoteNumber(number, prefix = '#') {
  return prefix + String(number).padStart(4, '0');
}

/** A list row's name for the lines, such as "Linen apron +1". */
export function summarizeLines({ firstItemDescription, itemCount }) {
  return itemCount > 1 ? `${firstItemDescription} +${itemCount - 1}` : firstItemDescription;
}
