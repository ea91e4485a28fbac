import { useTranslation } from 'react-i18next';

import { calculateUnitCost, formatQuantity, formatUnit, formatUnitCost } from '../../lib/units';
import { useCurrency } from '../../session/store';

/** @returns {(purchase: object) => {summary: string, unitCost: string, perUnit: string}} */
export function usePurchaseText() {
  const { t } = useTranslation('supplies');
  const currency = useCurrency();
  return (purchase) => ({
    summary: t('purchase', {
      quantity: formatQuantity(purchase.purchaseQty, purchase.unit),
      price: currency.format(purchase.purchasePrice),
    }),
    unitCost: formatUnitCost(calculateUnitCost(purchase), currency),
    perUnit: t('perUnit', { unit: formatUnit(purchase.unit) }),
  });
}
