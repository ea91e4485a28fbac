import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../../ui/overlays/ActionSheet';
import { retryEntry } from '../../sync/outbox';
import { discardEntry } from '../../sync/unconfirmedMessages';
import { buildCopyAction } from './messageActions';

export function UnsentSheet({ message, onClose }) {
  const { t } = useTranslation('chat');
  const isFailed = message?.status === 'failed';
  return (
    <ActionSheet
      visible={Boolean(message)}
      title={t(isFailed ? 'unsent.title' : 'unsent.pendingTitle')}
      onClose={onClose}
      actions={[
        isFailed &&
          message.cause !== 'permanent' && {
            title: t('actions.retry'),
            icon: RotateCw,
            isWrite: true,
            onPress: () => retryEntry(message.clientMessageId),
          },
        message && buildCopyAction(message),
        {
          title: t('unsent.discard'),
          icon: Trash,
          isDestructive: true,
          onPress: () => discardEntry(message),
        },
      ]}
    />
  );
}
