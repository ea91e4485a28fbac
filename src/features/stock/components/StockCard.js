import { useTranslation } from 'react-i18next';

import { formatQuantity } from '../../../lib/units';
import { Badge } from '../../../ui/content/Badge';
import { AmountCard } from '../../../ui/content/Card';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';

/** What is on hand, against `neededQty` and `minimumQty` where the item has them. */
export function StockCard({ onHand, unit, neededQty = 0, minimumQty = 0, trailing }) {
  const { t } = useTranslation('stock');
  const isCounted = onHand !== null;
  const targetQty = Number(neededQty) + Number(minimumQty);
  const caption = [
    Number(neededQty) > 0 && t('needed', { quantity: formatQuantity(neededQty, unit) }),
    Number(minimumQty) > 0 && t('reserve', { quantity: formatQuantity(minimumQty, unit) }),
  ].filter(Boolean);

  return (
    <AmountCard
      overline={t('supplies:stock.onHand')}
      amount={isCounted ? formatQuantity(onHand, unit) : '—'}
      badge={Number(onHand) < 0 ? <Badge tone="danger" label={t('belowZero')} /> : null}
      trailing={trailing}
    >
      {isCounted && targetQty > 0 ? (
        <ProgressBar isInverse value={onHand / targetQty} label={t('coverage')} className="my-1" />
      ) : null}
      {caption.length > 0 ? (
        <Text variant="small" className="text-on-inverse-secondary">
          {caption.join(' ')}
        </Text>
      ) : null}
    </AmountCard>
  );
}
