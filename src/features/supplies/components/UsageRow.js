import { useTranslation } from 'react-i18next';

import { formatQuantity, PIECE } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';
import { useIsNarrowWindow } from '../../../ui/theme';

function SuggestedPrice({ product: { price, newPrice, previousPrice, customPrice } }) {
  const { t } = useTranslation('supplies');
  const { format } = useCurrency();
  const isPreviewed = Boolean(newPrice) && newPrice !== price;
  const [oldPrice, shownPrice] = isPreviewed ? [price, newPrice] : [previousPrice, price];
  const isBelowMargin = oldPrice && customPrice && Number(customPrice) < Number(shownPrice);
  return (
    <RowValue
      value={format(shownPrice)}
      caption={oldPrice ? t('cost.was', { cost: format(oldPrice) }) : t('usage.suggested')}
    >
      {isBelowMargin ? (
        <Badge tone="warning" label={t('usage.youCharge', { price: format(customPrice) })} />
      ) : null}
    </RowValue>
  );
}

/** A product that uses a supply, with its suggested price before and after the supply's change. */
export function UsageRow({ product, ...props }) {
  const { t } = useTranslation('supplies');
  const isNarrow = useIsNarrowWindow();
  return (
    <Row
      leading={isNarrow ? null : <Picture url={product.photoUrl} size={40} name={product.name} />}
      title={product.name}
      subtitle={product.qty ? formatQuantity(product.qty, product.unit) : t('usage.inComponent')}
      subtitleLines={2}
      trailing={product.batchUnit === PIECE ? <SuggestedPrice product={product} /> : null}
      {...props}
    />
  );
}
