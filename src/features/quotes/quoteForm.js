import { formatDecimalInput, parseDecimalInput } from '../../lib/numberInput';
import { buildSaleBody, buildSaleValues } from '../sales/saleForm';

export function buildQuoteValues(quote) {
  return {
    ...buildSaleValues(quote),
    depositPct: formatDecimalInput(quote.depositPct),
    deliveryDate: quote.deliveryDate ?? '',
    validUntil: quote.validUntil,
  };
}

export function buildQuoteBody(values) {
  return {
    ...buildSaleBody(values),
    depositPct: parseDecimalInput(values.depositPct).value ?? null,
    deliveryDate: values.deliveryDate || null,
    validUntil: values.validUntil,
  };
}
