import Clock from 'lucide-react-native/icons/clock';
import { memo, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { PIECE } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { Notice } from '../../../ui/content/Notice';
import { Text } from '../../../ui/content/Text';
import { TONES } from '../../../ui/theme';
import { calculateEarnings, hasUnpaidTime } from '../pricing';
import { calculateLivePricing } from '../useLivePricing';
import { STATUS_TONES } from './ProductRow';

const VerdictNotice = memo(function VerdictNotice({ values, onSetRate }) {
  const { t } = useTranslation('products');
  const currency = useCurrency();
  const { format } = currency;
  const { product, pricing, status } = calculateLivePricing(values) ?? {};
  if (!pricing) return null;
  if (hasUnpaidTime(product)) {
    const context =
      product.labourMinutes > 0 && !Number(product.hourlyRate) ? undefined : 'component';
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t('verdict.unpaid')}
        message={t('verdict.unpaidHint', { context })}
        onPress={onSetRate}
      />
    );
  }
  if (Number(pricing.price) === 0 || product.batchUnit !== PIECE) return null;

  const { shortfall, profitSharePct, hourlyEarnings } = calculateEarnings(
    product,
    pricing,
    currency,
  );
  const tone = STATUS_TONES[status];
  const amount = format(pricing.profit);
  const headline = {
    belowCost: t('verdict.belowCost', { amount: format(pricing.profit.replace('-', '')) }),
    belowMargin: t('verdict.belowMargin', { amount: format(shortfall) }),
    healthy: t('verdict.healthy'),
  }[status];
  const details = [
    status !== 'belowCost' &&
      (profitSharePct === null
        ? t('verdict.profit', { amount })
        : t('verdict.profitShare', { amount, share: formatNumber(profitSharePct) })),
    hourlyEarnings !== null && t('verdict.hourly', { amount: format(hourlyEarnings) }),
  ].filter(Boolean);

  return (
    <Notice
      tone={tone}
      message={
        <>
          <Text variant="small" className={`font-bold ${TONES[tone].text}`}>
            {headline}
          </Text>{' '}
          {details.join(' ')}
        </>
      }
    />
  );
});

/** The profit at the selling price. Deferred, so that the price card renders first. */
export function PriceVerdict({ control, onSetRate }) {
  return <VerdictNotice onSetRate={onSetRate} values={useDeferredValue(useWatch({ control }))} />;
}
