import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { IconButton } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { showToast } from '../../../ui/overlays/Toast';
import { deleteClient } from '../api';
import { MergeSheet } from './MergeSheet';

export function ClientMenu({ client }) {
  const { t } = useTranslation('clients');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const deletion = useAction(
    async () => {
      await deleteClient(client.id);
      showToast(t('delete.done'));
      goBack('/clients');
    },
    {
      getConfirmation: () => ({
        title: t('delete.title', { name: client.clientName }),
        message: t('delete.message'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }),
    },
  );

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        isLoading={deletion.isRunning}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={client.clientName}
        onClose={closeSheet}
        actions={[
          {
            icon: Merge,
            title: t('merge.title'),
            subtitle: t('merge.hint'),
            isWrite: true,
            onPress: () => setOpenSheet('merge'),
          },
          {
            icon: Trash2,
            title: t('delete.action'),
            isDestructive: true,
            isWrite: true,
            onPress: deletion.run,
          },
        ]}
      />
      <MergeSheet client={client} visible={openSheet === 'merge'} onClose={closeSheet} />
    </>
  );
}
