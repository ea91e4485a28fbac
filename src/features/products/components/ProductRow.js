import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/Badge';
import { Picture } from '../../../ui/Picture';
import { Row, RowValue } from '../../../ui/Row';
import { getPriceStatus } from '../pricing';

export const STATUS_TONES = { healthy: 'success', belowMargin: 'warning', belowCost: 'danger' };

// Past these, a badge under the price would leave no room for the name.
const MIN_WIDTH_FOR_SIDE_BADGE = 360;
const MAX_PRICE_FOR_SIDE_BADGE = 10_000;

export function ProductRow({ product, ...props }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const { width, fontScale } = useWindowDimensions();
  const { cost, price, profit } = product.pricing;
  const status = getPriceStatus(product);
  const isWide = width / fontScale >= MIN_WIDTH_FOR_SIDE_BADGE;
  const hasRoom = isWide && Number(price) < MAX_PRICE_FOR_SIDE_BADGE;
  const badge = status !== 'healthy' && (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`badge.${status}`, { price: format(price), context: hasRoom ? undefined : 'short' })}
      className={hasRoom ? undefined : 'mt-1 max-w-full self-start'}
    />
  );
  return (
    <Row
      leading={<Picture url={product.photoUrl} size={isWide ? 54 : 40} icon={Scissors} />}
      title={product.name}
      subtitle={t('list.costs', { amount: format(cost) })}
      subtitleLines={2}
      trailing={
        <RowValue
          value={format(product.customPrice ?? price)}
          caption={!badge && t('list.profit', { amount: format(profit) })}
        >
          {hasRoom && badge}
        </RowValue>
      }
      className="py-[11px]"
      {...props}
    >
      {!hasRoom && badge}
    </Row>
  );
}
