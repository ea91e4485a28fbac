import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { IconButton } from '../../../ui/controls/Button';
import { useLinkTitle } from '../../../ui/controls/recordLinks';
import { useAction } from '../../../ui/controls/useAction';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { deleteRequest, useQuoteRequest } from '../api';
import { RequestDetails } from '../components/RequestDetails';

export function RequestScreen() {
  const { t } = useTranslation('network');
  const { id } = useLocalSearchParams();
  const query = useQuoteRequest(id);
  const linkTitle = useLinkTitle();
  const deletion = useAction(
    async () => {
      await deleteRequest(id);
      showToast(t('requests.deleted'));
      goBack('/network/requests');
    },
    {
      getConfirmation: () => ({
        title: t('requests.deleteTitle'),
        message: t('requests.deleteMessage', { name: query.data.clientName }),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }),
    },
  );

  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={query.data && t('requests.overline')}
        title={query.data?.clientName ?? linkTitle ?? t('requests.overline')}
      >
        {query.data ? (
          <IconButton
            icon={Trash}
            label={t('requests.delete')}
            isWrite
            isLoading={deletion.isRunning}
            onPress={() => deletion.run()}
          />
        ) : null}
      </ScreenHeader>
      <QueryView query={query}>{(request) => <RequestDetails request={request} />}</QueryView>
    </Screen>
  );
}
