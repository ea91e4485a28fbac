import { formatDecimalInput, parseDecimalInput } from '../../lib/numberInput';
import { isLineIncluded } from '../../lib/totals';
import { buildSaleBody, buildSaleValues, SALE_FIELD_GROUPS } from '../sales/saleForm';
import { createQuote, fetchQuote, updateQuote } from './api';

function buildQuoteValues(quote) {
  return {
    ...buildSaleValues(quote),
    photos: quote.photos ?? [],
    depositPct: formatDecimalInput(quote.depositPct),
    deliveryDate: quote.deliveryDate ?? '',
    validUntil: quote.validUntil,
  };
}

function buildQuoteBody(values) {
  return {
    ...buildSaleBody(values),
    photoIds: values.photos.map((photo) => photo.id),
    depositPct: parseDecimalInput(values.depositPct).value ?? null,
    deliveryDate: values.deliveryDate || null,
    validUntil: values.validUntil,
  };
}

/** @type {import('../../ui/forms/useEditor').Resource} */
export const QUOTE_RESOURCE = {
  buildValues: buildQuoteValues,
  buildBody: buildQuoteBody,
  fieldGroups: SALE_FIELD_GROUPS,
  create: createQuote,
  update: updateQuote,
  fetch: fetchQuote,
};

/** @returns {string | undefined} The name of an empty field that a sent quote needs. */
export function findMissingContent(values) {
  if (!values.clientName) return 'clientName';
  return values.items.some(isLineIncluded) ? undefined : 'items';
}

/** @returns {string | undefined} The name of a date field that is before `today`. */
export function findPastDate(values, today) {
  return ['validUntil', 'deliveryDate'].find((name) => values[name] && values[name] < today);
}
