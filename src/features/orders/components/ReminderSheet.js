import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { Card } from '../../../ui/content/Card';
import { Text } from '../../../ui/content/Text';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { formatSaleNumber } from '../../sales/labels';
import { useMessageActions } from '../../sales/useMessageActions';

/** A ready message about the unpaid `instalment`, and the ways to send it. */
export function ReminderSheet({ order, instalment, currency, visible, onEdit, onClose }) {
  const { t } = useTranslation('orders');
  const isOverdue = instalment.dueOn < useToday();
  const sentences = [
    t(isOverdue ? 'reminder.overdueMessage' : 'reminder.message', {
      name: order.clientName,
      number: formatSaleNumber(order.number),
      amount: currency.format(instalment.unpaid),
      date: formatDate(instalment.dueOn, 'dayMonth'),
    }),
    order.clientUrl && t('reminder.link', { url: order.clientUrl }),
  ];
  const message = sentences.filter(Boolean).join(' ');
  const messageActions = useMessageActions(order.clientContact, message, t('share.message'));
  return (
    <Sheet
      visible={visible}
      overline={order.clientName}
      title={t('reminder.title')}
      onClose={onClose}
    >
      <Card className="bg-accent-soft">
        <Text selectable>{message}</Text>
      </Card>
      <ActionList actions={messageActions} onClose={onClose} />
      <ActionList
        actions={[{ icon: Pencil, title: t('instalments.edit'), isWrite: true, onPress: onEdit }]}
        onClose={onClose}
      />
    </Sheet>
  );
}
