import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { signOut } from '../../../session/lifecycle';
import { RowGroup } from '../../../ui/content/Card';
import { useAction } from '../../../ui/controls/useAction';
import { exportData, requestDeletion } from '../api';
import { SettingsRow } from './SettingsRow';

export function PrivacyRows() {
  const { t } = useTranslation('settings');
  const adapters = useAdapters();
  const dataExport = useAction(() => exportData(adapters));
  const sessionEnd = useAction(() => signOut(adapters), {
    getConfirmation: () => ({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    }),
  });
  const deletion = useAction(() => requestDeletion(adapters), {
    getConfirmation: () => ({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    }),
  });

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
        isLoading={dataExport.isRunning}
        onPress={dataExport.run}
      />
      <SettingsRow
        icon={LogOut}
        title={t('signOut.action')}
        hasChevron={false}
        onPress={sessionEnd.run}
      />
      <SettingsRow
        icon={Trash2}
        title={t('deletion.action')}
        hasChevron={false}
        isDestructive
        isWrite
        isLoading={deletion.isRunning}
        onPress={deletion.run}
      />
    </RowGroup>
  );
}
