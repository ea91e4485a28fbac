import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { formatQuantity, PIECE } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';
import { useIsNarrowWindow } from '../../../ui/theme';
import { OnHandText } from '../../supplies/components/OnHandText';
import { getPriceStatus } from '../pricing';

export const STATUS_TONES = { healthy: 'success', belowMargin: 'warning', belowCost: 'danger' };

function StatusBadge({ product, className }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const status = getPriceStatus(product);
  if (status === 'healthy') return null;
  const label = t(`badge.${status}`, { price: format(product.pricing.price) });
  return <Badge tone={STATUS_TONES[status]} label={label} className={className} />;
}

function SellingPrice({ product, children }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const { price, profit } = product.pricing;
  const isHealthy = getPriceStatus(product) === 'healthy';
  return (
    <RowValue
      value={format(product.customPrice ?? price)}
      caption={isHealthy && t('list.profit', { amount: format(profit) })}
    >
      {children}
    </RowValue>
  );
}

/** Marks a product that a supply has repriced. Under an own price, only its cost has changed. */
function PriceChangeBadge({ product: { previousPrice, customPrice, pricing } }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const isRise = Number(pricing.price) > Number(previousPrice);
  return (
    <Badge
      icon={isRise ? TrendingUp : TrendingDown}
      label={
        customPrice
          ? t(isRise ? 'list.costRose' : 'list.costFell')
          : t('supplies:cost.was', { cost: format(previousPrice) })
      }
      className="mt-0.5 self-start"
    />
  );
}

export function ProductRow({ product, ...props }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const isSellable = product.batchUnit === PIECE;
  // On a narrow phone the status goes under the name, where it leaves the price in its column.
  const isNarrow = useIsNarrowWindow();
  return (
    <Row
      leading={<Picture url={product.photoUrl} size={isNarrow ? 44 : 54} name={product.name} />}
      title={product.name}
      subtitle={
        isSellable ? t('list.costs', { amount: format(product.pricing.cost) }) : t('list.component')
      }
      subtitleLines={2}
      trailing={
        isSellable ? (
          <SellingPrice product={product}>
            {isNarrow ? null : <StatusBadge product={product} />}
          </SellingPrice>
        ) : (
          <RowValue
            value={format(product.batchCost)}
            caption={t('list.forBatch', {
              quantity: formatQuantity(product.batchSize, product.batchUnit),
            })}
          />
        )
      }
      className="py-[11px]"
      {...props}
    >
      <OnHandText onHand={product.onHand} unit={product.batchUnit} />
      {isSellable && product.previousPrice ? <PriceChangeBadge product={product} /> : null}
      {isSellable && isNarrow ? (
        <StatusBadge product={product} className="mt-0.5 self-start" />
      ) : null}
    </Row>
  );
}
