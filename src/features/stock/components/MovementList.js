import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { formatQuantity } from '../../../lib/units';
import { Row, RowIcon, RowValue } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { PagedList } from '../../../ui/layout/PagedList';
import { formatSaleNumber } from '../../sales/labels';

const ICONS = {
  count: Ruler,
  purchase: ShoppingBag,
  batch: Layers,
  order: Scissors,
  reversal: Undo2,
};

function MovementRow({ movement: { kind, qty, orderNumber, clientName, createdAt }, unit }) {
  const { t } = useTranslation('stock');
  const isIncrease = Number(qty) > 0;
  const sign = Number(qty) < 0 ? '−' : '+';
  return (
    <Row
      leading={<RowIcon icon={ICONS[kind]} tone={isIncrease ? 'success' : 'neutral'} />}
      title={
        orderNumber
          ? t(`orderMovements.${kind}`, { number: formatSaleNumber(orderNumber) })
          : t(`movements.${kind}`)
      }
      subtitle={[clientName, formatDate(createdAt)].filter(Boolean).join(' · ')}
      trailing={<RowValue value={sign + formatQuantity(Math.abs(qty), unit)} />}
    />
  );
}

/** An item's history, below `header`. */
export function MovementList({ query, unit, header, emptyMessage }) {
  const { t } = useTranslation('stock');
  return (
    <PagedList
      query={query}
      header={header}
      getSection={() => ({ title: t('history') })}
      renderItem={(movement) => <MovementRow movement={movement} unit={unit} />}
      empty={<Text className="px-1 text-secondary">{emptyMessage}</Text>}
    />
  );
}
