import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { IconButton } from '../../../ui/controls/Button';
import { confirmAction } from '../../../ui/overlays/Dialog';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showErrorToast, showToast } from '../../../ui/overlays/Toast';
import { useDeleteRequest, useQuoteRequest } from '../api';
import { RequestDetails } from '../components/RequestDetails';

export function RequestScreen() {
  const { t } = useTranslation('network');
  const { id } = useLocalSearchParams();
  const query = useQuoteRequest(id);
  const deleteRequest = useDeleteRequest(id);

  function leaveScreen() {
    showToast(t('requests.deleted'));
    goBack('/network/requests');
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('requests.deleteTitle'),
      message: t('requests.deleteMessage', { name: query.data.clientName }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRequest.mutate(undefined, { onSuccess: leaveScreen, onError: showErrorToast });
  }

  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={query.data && t('requests.overline')}
        title={query.data?.clientName ?? t('requests.overline')}
      >
        {query.data ? (
          <IconButton
            icon={Trash}
            label={t('requests.delete')}
            isWrite
            isLoading={deleteRequest.isPending}
            onPress={confirmDeletion}
          />
        ) : null}
      </ScreenHeader>
      <QueryView query={query}>{(request) => <RequestDetails request={request} />}</QueryView>
    </Screen>
  );
}
