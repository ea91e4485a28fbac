import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { IconCircle } from '../../../ui/content/Icon';
import { Row, RowValue } from '../../../ui/content/Row';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { CATEGORY_ICONS } from '../categories';

export function EntryRow({ entry, currency }) {
  const { t } = useTranslation('money');
  const isExpense = entry.kind === 'expense';
  const isOutgoing = Number(entry.amount) < 0;
  const details = [
    entry.isMonthly && t('expense.monthlyLabel'),
    !isExpense && isOutgoing && t('refund'),
    entry.note,
    formatDate(entry.day, 'dayMonth'),
  ];
  return (
    <Row
      leading={
        <IconCircle
          icon={isExpense ? CATEGORY_ICONS[entry.category] : Banknote}
          tone={isOutgoing ? 'accent' : 'success'}
        />
      }
      title={entry.title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<RowValue value={currency.format(entry.amount)} />}
      {...(isExpense
        ? buildLinkProps('expense', entry.id)
        : buildLinkProps('order', entry.orderId, entry.title))}
    />
  );
}
