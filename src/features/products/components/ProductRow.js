import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';
import { getPriceStatus } from '../pricing';

export const STATUS_TONES = { healthy: 'success', belowMargin: 'warning', belowCost: 'danger' };

export function ProductRow({ product, ...props }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const { cost, price, profit } = product.pricing;
  const status = getPriceStatus(product);
  const isHealthy = status === 'healthy';
  return (
    <Row
      leading={<Picture url={product.photoUrl} size={54} icon={Scissors} />}
      title={product.name}
      subtitle={t('list.costs', { amount: format(cost) })}
      subtitleLines={2}
      trailing={
        <RowValue
          value={format(product.customPrice ?? price)}
          caption={isHealthy && t('list.profit', { amount: format(profit) })}
        >
          {isHealthy ? null : (
            <Badge
              tone={STATUS_TONES[status]}
              label={t(`badge.${status}`, { price: format(price) })}
            />
          )}
        </RowValue>
      }
      className="py-[11px]"
      {...props}
    />
  );
}
