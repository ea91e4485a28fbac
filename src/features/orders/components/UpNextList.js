import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { summarizeLines } from '../../sales/labels';
import { getDueGroup } from '../orderRules';
import { DueDateTile } from './DueDateTile';

/** @param {{orders: import('../../../api/schema').components['schemas']['OrderListItem'][]}} props */
export function UpNextList({ orders }) {
  const { t } = useTranslation('orders');
  const today = useToday();
  return (
    <RowGroup>
      {orders.map((order) => {
        const group = getDueGroup(order, today);
        const state = t(group === 'overdue' ? 'groups.overdue' : `status.${order.status}`);
        return (
          <Row
            key={order.id}
            leading={<DueDateTile date={order.dueDate} group={group} />}
            title={order.clientName}
            subtitle={`${state} · ${summarizeLines(order)}`}
            hasChevron
            onPress={() => router.push(`/orders/${order.id}`)}
          />
        );
      })}
    </RowGroup>
  );
}
