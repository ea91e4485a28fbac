import { useTranslation } from 'react-i18next';

import { formatQuantity } from '../../../lib/units';
import { Text } from '../../../ui/content/Text';

/** Nothing for an uncounted item. Stock below zero is flagged. */
export function OnHandText({ onHand, unit }) {
  const { t } = useTranslation('supplies');
  if (!onHand) return null;
  const isNegative = Number(onHand) < 0;
  return (
    <Text variant="caption" className={isNegative ? 'font-semibold text-danger' : undefined}>
      {t('stock.quantity', { quantity: formatQuantity(onHand, unit) })}
    </Text>
  );
}
