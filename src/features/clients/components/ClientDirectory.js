import { router } from 'expo-router';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSearch, useStoredChoice } from '../../../session/search';
import { EmptyState } from '../../../ui/content/EmptyState';
import { IconButton } from '../../../ui/controls/Button';
import { SearchField } from '../../../ui/controls/SearchField';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useClients } from '../../sales/api';
import { ClientRow } from './ClientRow';

/** The screen that lists the clients. As a tab's segment it gets `segments`, and has no Back. */
export function ClientDirectory({ segments }) {
  const { t } = useTranslation('clients');
  const search = useSearch('clients');
  const [sort, setSort] = useStoredChoice('clients:sort', 'recent');
  const clients = useClients({ q: search.query, sort });
  const openNewClient = () => router.push('/clients/new');
  return (
    <Screen>
      <ScreenHeader overline={t(`sort.${sort}`)} title={t('title')} hasBack={!segments}>
        <IconButton
          icon={sort === 'recent' ? ArrowDownAZ : History}
          label={t(sort === 'recent' ? 'sort.useName' : 'sort.useRecent')}
          onPress={() => setSort(sort === 'recent' ? 'name' : 'recent')}
        />
        <IconButton
          icon={Plus}
          label={t('new')}
          variant="primary"
          isWrite
          onPress={openNewClient}
        />
      </ScreenHeader>
      <View className="gap-3 px-4 pb-3">
        {segments}
        <SearchField value={search.text} placeholder={t('search')} onChangeText={search.setText} />
      </View>
      <PagedList
        // Another order or search starts at its first row.
        key={`${sort} ${search.query}`}
        query={clients}
        searchQuery={search.query}
        renderItem={(client) => (
          <ClientRow client={client} {...buildLinkProps('client', client.id, client.clientName)} />
        )}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ title: t('new'), icon: Plus, isWrite: true, onPress: openNewClient }}
          />
        }
      />
    </Screen>
  );
}
