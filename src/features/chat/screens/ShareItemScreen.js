import { router, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { useMember } from '../../../session/store';
import { EmptyState } from '../../../ui/content/EmptyState';
import { Row } from '../../../ui/content/Row';
import { SearchField } from '../../../ui/controls/SearchField';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useIsModerator } from '../../moderation/api';
import { useChannels } from '../api';
import { ChannelPicture } from '../components/ChannelPicture';
import { selectChannels } from '../formatting';
import { setDraftCatalogItem } from '../sync/drafts';

/** Opens the chosen chat with the catalog item of the route's `id` and `title` in its draft. */
export function ShareItemScreen() {
  const { t } = useTranslation('chat');
  const { id, title } = useLocalSearchParams();
  const memberId = useMember().id;
  const isModerator = useIsModerator();
  const query = useChannels();
  const search = useSearch('shareItem');
  const channels = query.data?.items.filter(({ isReadOnly }) => isModerator || !isReadOnly);

  function openDraft(channelId) {
    setDraftCatalogItem(channelId, id && { id, title });
    router.replace(`/chat/${channelId}`);
  }

  return (
    <Screen>
      <ScreenHeader hasBack overline={title} title={t('share.title')} />
      <PagedList
        query={query}
        items={channels && selectChannels(channels, search.query, memberId)}
        searchQuery={search.query}
        getSection={({ type }) => ({ title: t(`list.sections.${type}`) })}
        header={
          <SearchField
            value={search.text}
            onChangeText={search.setText}
            placeholder={t('share.search')}
          />
        }
        renderItem={(channel) => (
          <Row
            hasChevron
            leading={<ChannelPicture channel={channel} size={40} />}
            title={channel.name}
            onPress={() => openDraft(channel.id)}
          />
        )}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
