import { formatDecimalInput, parseDecimalInput } from '../../lib/numberInput';
import { buildSaleBody, buildSaleValues, DISCOUNT_FIELDS } from '../sales/saleForm';
import { createQuote, fetchQuote, updateQuote } from './api';

function buildQuoteValues(quote) {
  return {
    ...buildSaleValues(quote),
    depositPct: formatDecimalInput(quote.depositPct),
    deliveryDate: quote.deliveryDate ?? '',
    validUntil: quote.validUntil,
  };
}

function buildQuoteBody(values) {
  return {
    ...buildSaleBody(values),
    depositPct: parseDecimalInput(values.depositPct).value ?? null,
    deliveryDate: values.deliveryDate || null,
    validUntil: values.validUntil,
  };
}

/** @type {import('../../ui/forms/useEditor').Resource} */
export const QUOTE_RESOURCE = {
  buildValues: buildQuoteValues,
  buildBody: buildQuoteBody,
  fieldGroups: [DISCOUNT_FIELDS],
  create: createQuote,
  update: updateQuote,
  fetch: fetchQuote,
};

/** @returns {string | undefined} The name of an empty field that a sent quote needs. */
export function findMissingContent(values) {
  return ['clientName', 'items'].find((name) => values[name].length === 0);
}

/** @returns {string | undefined} The name of a date field that is before `today`. */
export function findPastDate(values, today) {
  return ['validUntil', 'deliveryDate'].find((name) => values[name] && values[name] < today);
}
