import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSearch } from '../../../../session/search';
import { EmptyState } from '../../../../ui/content/EmptyState';
import { PagedList } from '../../../../ui/layout/PagedList';
import { SearchField } from '../../../../ui/controls/SearchField';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { useMessageSearch } from '../../api';
import { MessageResultRow } from '../MessageResultRow';
import { useRoom } from '../room/RoomContext';

function ChannelSearch({ channel, onClose }) {
  const { t } = useTranslation('chat');
  const { jumpToMessage } = useRoom();
  const search = useSearch(`chat:${channel.id}`);
  const results = useMessageSearch({ q: search.query, channelId: channel.id });

  function openResult(message) {
    onClose();
    jumpToMessage(message.sequence);
  }

  return (
    <>
      <View className="px-5 pb-3">
        <SearchField
          autoFocus
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('room.search')}
        />
      </View>
      {search.query ? (
        <PagedList
          query={results}
          searchQuery={search.query}
          horizontalInset={20}
          renderItem={({ message }) => (
            <MessageResultRow message={message} onPress={() => openResult(message)} />
          )}
        />
      ) : (
        <EmptyState icon={Search} title={t('room.searchTitle')} message={t('room.searchMessage')} />
      )}
    </>
  );
}

export function SearchSheet({ visible, channel, onClose }) {
  const { t } = useTranslation('chat');
  return (
    <Sheet
      hasList
      visible={visible}
      overline={channel.name}
      title={t('actions.search')}
      onClose={onClose}
    >
      <ChannelSearch channel={channel} onClose={onClose} />
    </Sheet>
  );
}
