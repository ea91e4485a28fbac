import { useTranslation } from 'react-i18next';

import { useCurrency, useToday } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Row, RowValue } from '../../../ui/content/Row';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { STATUS_TONES, summarizeLines } from '../../sales/labels';
import { getDueGroup } from '../orderRules';
import { DueDateTile } from './DueDateTile';

/** An active order shows what is owed, and a closed one its total. */
export function OrderRow({ order }) {
  const { t } = useTranslation('orders');
  const currency = useCurrency(order);
  const group = getDueGroup(order, useToday());

  function getFigure() {
    if (group === 'closed') return currency.format(order.total);
    return Number(order.balance) > 0 ? currency.format(order.balance) : t('list.paid');
  }

  return (
    <Row
      leading={<DueDateTile date={order.dueDate} group={group} />}
      title={order.clientName}
      subtitle={summarizeLines(order)}
      subtitleLines={2}
      trailing={
        <RowValue value={getFigure()}>
          <Badge
            label={t(`status.${order.status}`)}
            tone={group === 'unpaid' ? 'warning' : STATUS_TONES[order.status]}
          />
        </RowValue>
      }
      {...buildLinkProps('order', order.id, order.clientName)}
    />
  );
}
