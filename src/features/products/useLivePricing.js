import { useWatch } from 'react-hook-form';

import { PIECE } from '../../lib/units';
import { getMemberCurrency } from '../../session/store';
import { calculatePricing, getPriceStatus } from './pricing';
import { parseProductValues } from './productForm';

/** The `{product, pricing, status}` of the form's `values`, or null while a number is invalid. */
export function calculateLivePricing(values) {
  const product = parseProductValues(values);
  if (!product) return null;
  const pricing = calculatePricing(product, getMemberCurrency());
  return { product, pricing, status: getPriceStatus({ ...product, pricing }) };
}

export function useLivePricing(control) {
  return calculateLivePricing(useWatch({ control }));
}

/** False for a product that is measured in another unit than pieces, and is only a component. */
export function useIsSellable(control) {
  return useWatch({ control, name: 'batchUnit' }) === PIECE;
}

export function useIsBatch(control) {
  const isSellable = useIsSellable(control);
  return Number(useWatch({ control, name: 'batchSize' })) > 1 || !isSellable;
}
