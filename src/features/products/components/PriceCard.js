import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { AmountCard, AmountCardFigure } from '../../../ui/content/Card';
import { useLivePricing } from '../useLivePricing';
import { CostBreakdown } from './CostBreakdown';
import { STATUS_TONES } from './ProductRow';

/** The live price. It stays above the scrolling form. */
export function PriceCard({ control }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const { product, pricing, status } = useLivePricing(control) ?? {};
  const hasOwnPrice = Boolean(product?.customPrice);
  const context = product?.batchSize > 1 ? 'batch' : undefined;

  function renderBadge() {
    if (!pricing) return <Badge tone="danger" label={t('card.invalid')} />;
    if (!hasOwnPrice) return null;
    return (
      <Badge
        tone={STATUS_TONES[status]}
        label={t(`badge.${status}`, { price: format(pricing.price) })}
      />
    );
  }

  return (
    <View role="region" aria-label={t('card.label')} className="px-4 pb-1.5">
      <AmountCard
        overline={t(hasOwnPrice ? 'card.ownPrice' : 'card.suggestedPrice', { context })}
        amount={pricing ? format(pricing.sellingPrice) : '—'}
        badge={renderBadge()}
        trailing={
          <AmountCardFigure
            label={t('card.cost', { context })}
            value={pricing ? format(pricing.cost) : '—'}
          />
        }
      >
        <CostBreakdown pricing={pricing} />
      </AmountCard>
    </View>
  );
}
