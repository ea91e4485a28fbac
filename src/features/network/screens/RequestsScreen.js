import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useQuoteRequests } from '../api';
import { RequestRow } from '../components/RequestRow';

export function RequestsScreen() {
  const { t } = useTranslation('network');
  const query = useQuoteRequests();
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('overline')} title={t('requests.title')} />
      <PagedList
        query={query}
        renderItem={(request) => <RequestRow request={request} />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
