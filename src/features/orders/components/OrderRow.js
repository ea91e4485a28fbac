import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { subtractAmounts } from '../../../lib/totals';
import { useCurrency, useToday } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Row, RowValue } from '../../../ui/content/Row';
import { summarizeLines } from '../../sales/labels';
import { getDueGroup } from '../orderRules';
import { DueDateTile } from './DueDateTile';

const STATUS_TONES = {
  received: 'neutral',
  in_production: 'info',
  ready: 'success',
  delivered: 'neutral',
  cancelled: 'danger',
};

export function OrderRow({ order }) {
  const { t } = useTranslation('orders');
  const currency = useCurrency(order);
  const group = getDueGroup(order, useToday());
  const balance = currency.format(subtractAmounts(order.total, order.paid));
  return (
    <Row
      leading={<DueDateTile date={order.dueDate} group={group} />}
      title={order.clientName}
      subtitle={summarizeLines(order)}
      trailing={
        <RowValue value={currency.format(order.total)}>
          {group === 'unpaid' ? (
            <Badge label={t('list.owes', { balance })} tone="warning" />
          ) : (
            <Badge label={t(`status.${order.status}`)} tone={STATUS_TONES[order.status]} />
          )}
        </RowValue>
      }
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
