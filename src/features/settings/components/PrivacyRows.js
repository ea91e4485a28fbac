import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { signOut } from '../../../session/lifecycle';
import { RowGroup } from '../../../ui/content/Card';
import { confirmAction } from '../../../ui/overlays/Dialog';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { exportData, requestDeletion } from '../api';
import { SettingsRow } from './SettingsRow';

export function PrivacyRows() {
  const { t } = useTranslation('settings');
  const adapters = useAdapters();
  const dataExport = useMutation({
    mutationFn: () => exportData(adapters),
    onError: showErrorToast,
  });
  const deletion = useMutation({
    mutationFn: () => requestDeletion(adapters),
    onError: showErrorToast,
  });

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut(adapters);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <RowGroup>
      <SettingsRow
        icon={KeyRound}
        title={t('passwordChange.title')}
        onPress={() => router.push('/settings/password')}
      />
      <SettingsRow
        icon={Download}
        title={t('rows.export')}
        isWrite
        isLoading={dataExport.isPending}
        onPress={dataExport.mutate}
      />
      <SettingsRow
        icon={LogOut}
        title={t('signOut.action')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <SettingsRow
        icon={Trash2}
        title={t('deletion.action')}
        hasChevron={false}
        isDestructive
        isWrite
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
