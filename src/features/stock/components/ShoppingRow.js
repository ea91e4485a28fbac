import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { formatNumber } from '../../../lib/money';
import { formatQuantity } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { Row, RowValue } from '../../../ui/content/Row';
import { LinkButton } from '../../../ui/controls/Button';
import { CheckboxRow } from '../../../ui/forms/CheckboxRow';

export function formatPacks({ packCount, purchaseQty, unit }) {
  return `${formatNumber(packCount)} × ${formatQuantity(purchaseQty, unit)}`;
}

function describeShortage({ dueDate, onHand, shortQty, unit }, t) {
  if (dueDate) {
    const date = formatDate(dueDate, 'shortDayMonth');
    return t('toBuy.short', { quantity: formatQuantity(shortQty, unit), date });
  }
  const quantity = formatQuantity(onHand.replace('-', ''), unit);
  return t(Number(onHand) < 0 ? 'toBuy.belowZero' : 'toBuy.left', { quantity });
}

export function ShoppingRow({ item, isSelected, onPress }) {
  const { t } = useTranslation('stock');
  const currency = useCurrency();
  return (
    <CheckboxRow
      isChecked={isSelected}
      title={item.name}
      subtitle={describeShortage(item, t)}
      subtitleLines={2}
      trailing={
        <RowValue value={formatPacks(item)} caption={currency.format(item.estimatedCost)} />
      }
      onPress={onPress}
    />
  );
}

export function UncountedRow({ item, onCount }) {
  const { t } = useTranslation('stock');
  return (
    <Row
      title={item.name}
      subtitle={t('needed', { quantity: formatQuantity(item.neededQty, item.unit) })}
      subtitleLines={2}
      trailing={<LinkButton title={t('count.title')} isWrite onPress={onCount} />}
    />
  );
}
