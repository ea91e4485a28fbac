import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../../ui/overlays/ActionSheet';
import { removeEntry, transmitEntry } from '../../sync/outbox';
import { buildCopyAction } from './messageActions';

export function UnsentSheet({ message, onClose }) {
  const { t } = useTranslation('chat');
  const id = message?.clientMessageId;
  const isFailed = message?.status === 'failed';
  return (
    <ActionSheet
      visible={Boolean(message)}
      title={t(isFailed ? 'unsent.title' : 'unsent.pendingTitle')}
      onClose={onClose}
      actions={[
        {
          title: t('actions.retry'),
          icon: RotateCw,
          isWrite: true,
          onPress: () => transmitEntry(id),
        },
        message && buildCopyAction(message),
        isFailed && {
          title: t('unsent.discard'),
          icon: Trash,
          isDestructive: true,
          onPress: () => removeEntry(id),
        },
      ]}
    />
  );
}
