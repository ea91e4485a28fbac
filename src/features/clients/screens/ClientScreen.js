import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { Card } from '../../../ui/content/Card';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { IconButton } from '../../../ui/controls/Button';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useClient } from '../../sales/api';
import { isQueryPending, PendingScreen } from '../../sales/components/PendingScreen';
import { useClientHistory } from '../api';
import { ClientFooter } from '../components/ClientFooter';
import { ClientMenu } from '../components/ClientMenu';
import { ClientOverview } from '../components/ClientOverview';
import { HistoryRow } from '../components/HistoryRow';
import { Measurements } from '../components/Measurements';
import { PrivateNotes } from '../components/PrivateNotes';

export function ClientScreen() {
  const { t } = useTranslation('clients');
  const { id } = useLocalSearchParams();
  const query = useClient(id);
  const history = useClientHistory(id);
  if (isQueryPending(query)) return <PendingScreen title={t('sales:client.title')} query={query} />;

  const client = query.data;
  const openEditor = () => router.push(`/clients/edit/${id}`);
  const refetch = () => Promise.all([query.refetch(), history.refetch()]);
  return (
    <Screen>
      <ScreenHeader
        overline={t('since', { year: formatDate(client.createdAt, 'year') })}
        title={client.clientName}
        hasBack
        canStack
      >
        <IconButton icon={Pencil} label={t('edit')} isWrite onPress={openEditor} />
        <ClientMenu client={client} />
      </ScreenHeader>
      <PagedList
        query={{ ...history, refetch }}
        header={
          <View className="-mb-1 gap-2.5">
            <ClientOverview client={client} onEdit={openEditor} />
            <Measurements client={client} />
            <PrivateNotes client={client} onEdit={openEditor} />
          </View>
        }
        getSection={() => ({ title: t('history.title') })}
        renderItem={(entry) => <HistoryRow entry={entry} clientName={client.clientName} />}
        empty={
          <Section title={t('history.title')}>
            <Card>
              <Text className="text-secondary">{t('history.empty')}</Text>
            </Card>
          </Section>
        }
      />
      <ClientFooter client={client} />
    </Screen>
  );
}
