function isSameItem(first, second) {
  if (first.productId || second.productId) return first.productId === second.productId;
  return first.description === second.description && first.unitPrice === second.unitPrice;
}

export function countItem(lines, item) {
  return Number(lines.find((line) => isSameItem(line, item))?.qty ?? 0);
}

/** Return `lines` with `difference` more of `item`. A line that reaches zero is removed. */
export function changeQuantity(lines, item, difference) {
  const qty = String(countItem(lines, item) + difference);
  const changedLines = countItem(lines, item)
    ? lines.map((line) => (isSameItem(line, item) ? { ...line, qty } : line))
    : [...lines, { ...item, qty }];
  return changedLines.filter((line) => Number(line.qty) > 0);
}
