import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { useCurrency } from '../../../session/store';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { TONES } from '../../../ui/theme';
import { calculateEarnings } from '../pricing';
import { useLivePricing } from '../useLivePricing';
import { STATUS_TONES } from './ProductRow';

const VerdictNotice = memo(function VerdictNotice({ live: { product, pricing, status } }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const { shortfall, profitSharePct, hourlyEarnings } = calculateEarnings(product, pricing);
  const tone = STATUS_TONES[status];
  const amount = format(pricing.profit.replace('-', ''));
  const headline = {
    belowCost: t('verdict.belowCost', { amount }),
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

/** What the member keeps at the selling price. Deferred, so that the price card is drawn first. */
export function PriceVerdict({ control }) {
  const live = useDeferredValue(useLivePricing(control));
  return Number(live?.pricing.price) > 0 ? <VerdictNotice live={live} /> : null;
}
