import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatUnitCost, PIECE } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { AmountCard, AmountCardFigure } from '../../../ui/content/Card';
import { calculateBatchCost, hasUnpaidTime } from '../pricing';
import { useLivePricing } from '../useLivePricing';
import { CostBreakdown } from './CostBreakdown';
import { STATUS_TONES } from './ProductRow';

function BatchCostCard({ product }) {
  const { t } = useTranslation('products');
  const currency = useCurrency();
  const { total, unitCost, ...parts } = calculateBatchCost(product, currency);
  return (
    <AmountCard
      overline={t('card.batchCost')}
      amount={currency.format(total)}
      trailing={
        <AmountCardFigure
          label={t(`supplies:cost.per.${product.batchUnit}`)}
          value={formatUnitCost(unitCost, currency)}
        />
      }
    >
      <CostBreakdown pricing={parts} />
    </AmountCard>
  );
}

function SellingPriceCard({ product, pricing, status }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const hasOwnPrice = Boolean(product?.customPrice);
  const context = product?.batchSize > 1 ? 'batch' : undefined;

  function renderBadge() {
    if (!pricing) return <Badge tone="danger" label={t('card.invalid')} />;
    if (hasUnpaidTime(product)) return <Badge tone="warning" label={t('card.unpaid')} />;
    if (!hasOwnPrice) return null;
    return (
      <Badge
        tone={STATUS_TONES[status]}
        label={t(`badge.${status}`, { price: format(pricing.price) })}
      />
    );
  }

  return (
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
  );
}

/** The price of the form's current values. */
export function PriceCard({ control, className }) {
  const { t } = useTranslation('products');
  const live = useLivePricing(control);
  const Card = live && live.product.batchUnit !== PIECE ? BatchCostCard : SellingPriceCard;
  return (
    <View role="region" aria-label={t('card.label')} className={className}>
      <Card {...live} />
    </View>
  );
}
