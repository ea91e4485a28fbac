import { useWatch } from 'react-hook-form';

import { calculatePricing, getPriceStatus } from './pricing';
import { parseProductValues } from './productForm';

/** The form's `{product, pricing, status}` as the member types, or null while a number is invalid. */
export function useLivePricing(control) {
  const product = parseProductValues(useWatch({ control }));
  if (!product) return null;
  const pricing = calculatePricing(product);
  return { product, pricing, status: getPriceStatus({ ...product, pricing }) };
}

export function useIsBatch(control) {
  return Number(useWatch({ control, name: 'batchSize' })) > 1;
}
