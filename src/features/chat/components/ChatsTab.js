import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { useMember } from '../../../session/store';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { SearchField } from '../../../ui/controls/SearchField';
import { ReportQueueNotice } from '../../moderation/components/ReportQueueNotice';
import { useChannels, useMessageSearch } from '../api';
import { selectChannels } from '../formatting';
import { ChannelRow } from './ChannelRow';
import { MessageResultRow } from './MessageResultRow';

function renderItem(item) {
  return item.message ? (
    <MessageResultRow message={item.message} channelName={item.channelName} />
  ) : (
    <ChannelRow channel={item} />
  );
}

/** Channels and direct chats. A search adds the matching messages beneath the matching chats. */
export function ChatsTab({ header }) {
  const { t } = useTranslation('chat');
  const memberId = useMember().id;
  const search = useSearch('chats');
  const channelsQuery = useChannels();
  const messagesQuery = useMessageSearch({ q: search.query });
  const query = search.query ? messagesQuery : channelsQuery;
  const items = [
    ...selectChannels(channelsQuery.data?.items ?? [], search.query, memberId),
    ...((search.query && messagesQuery.data?.items) || []),
  ];

  return (
    <PagedList
      query={query}
      items={query.data || items.length > 0 ? items : undefined}
      searchQuery={search.query}
      renderItem={renderItem}
      getSection={(item) => ({ title: t(`list.sections.${item.type ?? 'messages'}`) })}
      header={
        <>
          {header}
          <SearchField
            value={search.text}
            onChangeText={search.setText}
            placeholder={t('list.search')}
          />
          {search.query ? null : <ReportQueueNotice />}
        </>
      }
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ title: t('newChat.title'), onPress: () => router.push('/chat/new') }}
        />
      }
    />
  );
}
