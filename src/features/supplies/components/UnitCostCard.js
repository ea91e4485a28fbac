import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { AmountCard } from '../../../ui/content/Card';
import { Text } from '../../../ui/content/Text';
import { isSamePurchase, parsePurchase } from '../supplyForm';
import { usePurchaseText } from '../usePurchaseText';

/** The cost per unit as the member types. `history` is that of the stored supply, if any. */
export function UnitCostCard({ control, history = [] }) {
  const { t } = useTranslation('supplies');
  const describePurchase = usePurchaseText();
  const values = useWatch({ control });
  const purchase = parsePurchase(values);
  const [stored, previous] = history;

  function describeCost(entry) {
    const { unitCost, perUnit } = describePurchase(entry);
    return entry.unit === values.unit ? unitCost : `${unitCost} ${perUnit}`;
  }

  function getCaption() {
    if (!purchase) return t('cost.incomplete');
    if (stored && !isSamePurchase(stored, purchase))
      return t('cost.was', { cost: describeCost(stored) });
    if (!previous) return describePurchase(purchase).summary;
    return t('cost.wasUntil', {
      cost: describeCost(previous),
      date: formatDate(stored.createdAt, 'dayMonth'),
    });
  }

  return (
    <AmountCard
      overline={t(`cost.per.${values.unit}`)}
      amount={purchase ? describePurchase(purchase).unitCost : '—'}
    >
      <Text variant="small" className="text-on-inverse-secondary">
        {getCaption()}
      </Text>
    </AmountCard>
  );
}
