import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';

export function EarningsRow({ product, currency }) {
  const { t } = useTranslation('money');
  const details = [
    t('products.sold', { quantity: formatNumber(product.soldQty) }),
    product.hourlyProfit && t('products.hourly', { amount: currency.format(product.hourlyProfit) }),
  ];
  return (
    <Row
      leading={<Picture url={product.photoUrl} name={product.name} size={44} />}
      title={product.name}
      subtitle={details.filter(Boolean).join(' · ')}
      subtitleLines={2}
      trailing={<RowValue value={currency.format(product.profit)} caption={t('products.profit')} />}
    />
  );
}
