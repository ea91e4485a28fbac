function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` has every word of `query`, ignoring case, accents and order, as the server does. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
