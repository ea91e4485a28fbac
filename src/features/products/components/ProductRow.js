import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/Badge';
import { Picture } from '../../../ui/Picture';
import { Row, RowValue } from '../../../ui/Row';
import { getPriceStatus } from '../pricing';

export const STATUS_TONES = { healthy: 'success', belowMargin: 'warning', belowCost: 'danger' };

function ProductPrice({ product }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const { price, profit } = product.pricing;
  const status = getPriceStatus(product);
  const value = format(product.customPrice ?? price);
  if (status === 'healthy')
    return <RowValue value={value} caption={t('list.profit', { amount: format(profit) })} />;
  return (
    <RowValue value={value}>
      <Badge tone={STATUS_TONES[status]} label={t(`badge.${status}`, { price: format(price) })} />
    </RowValue>
  );
}

export function ProductRow({ product, ...props }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  return (
    <Row
      leading={<Picture url={product.photoUrl} size={54} icon={Scissors} />}
      title={product.name}
      subtitle={t('list.costs', { amount: format(product.pricing.cost) })}
      trailing={<ProductPrice product={product} />}
      className="py-[11px]"
      {...props}
    />
  );
}
