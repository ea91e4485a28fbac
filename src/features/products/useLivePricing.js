import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { calculatePricing, getPriceStatus } from './pricing';
import { parseProductValues } from './productForm';

function calculateLivePricing(values) {
  const product = parseProductValues(values);
  if (!product) return null;
  const pricing = calculatePricing(product);
  return { product, pricing, status: getPriceStatus({ ...product, pricing }) };
}

/** The form's `{product, pricing, status}` as the member types, or null while a number is invalid. */
export function useLivePricing(control) {
  const values = useWatch({ control });
  return useMemo(() => calculateLivePricing(values), [values]);
}

export function useIsBatch(control) {
  return Number(useWatch({ control, name: 'batchSize' })) > 1;
}
