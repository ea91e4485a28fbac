import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { IconButton } from '../../../ui/controls/Button';
import { showToast } from '../../../ui/overlays/Toast';
import { useAction } from '../../../ui/controls/useAction';
import { undoOrderStatus } from '../api';
import { getPreviousStatus, isInProgress } from '../orderRules';
import { useOrderRemoval } from '../useOrderRemoval';
import { PaymentSheet } from './PaymentSheet';

export function OrderMenu({ order, currency, onContact, onEdit }) {
  const { t } = useTranslation('orders');
  const [isOpen, setIsOpen] = useState(false);
  const [isRefunding, setIsRefunding] = useState(false);
  const hasPayment = Number(order.paid) > 0;
  const { cancellation, deletion } = useOrderRemoval(order.id, currency);

  const undoing = useAction(async () => {
    await undoOrderStatus(order);
    showToast(t('undo.done'));
  });

  const destructive = { isDestructive: true, isWrite: true };
  const previousStatus = getPreviousStatus(order);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        isLoading={cancellation.isRunning || deletion.isRunning || undoing.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        overline={t('detail.title')}
        title={order.clientName}
        onClose={() => setIsOpen(false)}
        actions={[
          { icon: MessageCircle, title: t('contact.open'), onPress: onContact },
          { icon: Pencil, title: t('edit'), onPress: onEdit },
          hasPayment && {
            icon: BanknoteArrowUp,
            title: t('refunds.sheetTitle'),
            isWrite: true,
            onPress: () => setIsRefunding(true),
          },
          previousStatus && {
            icon: Undo2,
            title: t('undo.action', { status: t(`status.${previousStatus}`) }),
            isWrite: true,
            onPress: undoing.run,
          },
          isInProgress(order) && {
            ...destructive,
            icon: CircleX,
            title: t('cancel.action'),
            onPress: cancellation.run,
          },
          order.isDeletable && {
            ...destructive,
            icon: Trash2,
            title: t('delete.action'),
            onPress: deletion.run,
          },
        ]}
      />
      <PaymentSheet
        order={order}
        currency={currency}
        isRefund
        visible={isRefunding}
        onClose={() => setIsRefunding(false)}
      />
    </>
  );
}
