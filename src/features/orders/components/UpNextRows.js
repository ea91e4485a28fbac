import { useTranslation } from 'react-i18next';

import { formatTime } from '../../../lib/dates';
import { useHiddenAmounts } from '../../../session/hiddenAmounts';
import { useCurrency, useToday } from '../../../session/store';
import { Row } from '../../../ui/content/Row';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { summarizeLines } from '../../sales/labels';
import { getDateGroup } from '../orderRules';
import { DueDateTile } from './DueDateTile';

function UpNextRow({ date, orderId, clientName, details }) {
  const { t } = useTranslation('orders');
  const group = getDateGroup(date, useToday());
  const parts = [group === 'overdue' && t('detail.overdue'), ...details];
  return (
    <Row
      leading={<DueDateTile date={date} group={group} />}
      title={clientName}
      subtitle={parts.filter(Boolean).join(' · ')}
      subtitleLines={2}
      hasChevron
      {...buildLinkProps('order', orderId, clientName)}
    />
  );
}

function DueOrderRow({ item, date }) {
  const { t } = useTranslation('orders');
  const isOverdue = date < useToday();
  const details = [!isOverdue && t(`status.${item.status}`), summarizeLines(item)];
  return <UpNextRow {...item} orderId={item.id} date={date} details={details} />;
}

function AppointmentRow({ item, date }) {
  const details = [item.title, item.startTime && formatTime(item.startTime)];
  return <UpNextRow {...item} date={date} details={details} />;
}

function InstalmentRow({ item, date }) {
  const { t } = useTranslation('orders');
  const amount = useHiddenAmounts().maskAmount(useCurrency(item).format(item.unpaid));
  const text = t(item.isDeposit ? 'upNext.deposit' : 'upNext.instalment', { amount });
  return <UpNextRow {...item} date={date} details={[text]} />;
}

/**
 * @param {import('../../../api/schema').components['schemas']['OrdersSummary']} summary
 * @returns {{item: object, date: string, Entry: Function}[]} `Entry` renders `item` and `date`.
 */
export function listUpNextEntries(summary) {
  return [
    ...summary.appointments.map((item) => ({ item, date: item.startsOn, Entry: AppointmentRow })),
    ...summary.upNext.map((item) => ({ item, date: item.dueDate, Entry: DueOrderRow })),
    ...summary.instalments.map((item) => ({ item, date: item.dueOn, Entry: InstalmentRow })),
  ];
}
