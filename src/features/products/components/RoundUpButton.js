import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMoneyInput } from '../../../lib/numberInput';
import { useCurrency } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { hasUnpaidTime, roundUpPrice } from '../pricing';
import { calculateLivePricing } from '../useLivePricing';

const RoundUpOffer = memo(function RoundUpOffer({ values, onApply }) {
  const { t } = useTranslation('products');
  const currency = useCurrency();
  const { product, pricing } = calculateLivePricing(values) ?? {};
  if (!pricing || hasUnpaidTime(product)) return null;
  if (Number(product.customPrice) >= Number(pricing.price)) return null;
  const price = roundUpPrice(pricing.price, currency);
  if (price === pricing.price) return null;
  return (
    <Button
      title={t('extras.roundUp', { price: currency.format(price) })}
      variant="surface"
      className="min-h-11"
      onPress={() => onApply(formatMoneyInput(price))}
    />
  );
});

/** Offers the suggested price, rounded up, as her own. Deferred, so the price card renders first. */
export function RoundUpButton({ control, onApply }) {
  return <RoundUpOffer values={useDeferredValue(useWatch({ control }))} onApply={onApply} />;
}
