import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOptimisticValues } from '../../../api/optimistic';
import { IconButton } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useSavedMessages } from '../api';
import { MessageResultRow } from '../components/MessageResultRow';
import { useSaveMessage } from '../components/sheets/messageActions';

export function SavedMessagesScreen() {
  const { t } = useTranslation('chat');
  const query = useSavedMessages();
  const saveMessage = useSaveMessage();
  const getIsSaved = useOptimisticValues('savedMessage');
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('modules.community')} title={t('saved.title')} />
      <PagedList
        query={query}
        items={query.data?.items.filter(({ message }) => getIsSaved(message.id, true))}
        renderItem={({ message, channelName }) => (
          <View className="flex-row items-center pr-3">
            <MessageResultRow message={message} channelName={channelName} className="flex-1 pr-2" />
            <IconButton
              isWrite
              icon={BookmarkMinus}
              label={t('sheet.unsave')}
              className="bg-background"
              onPress={() => saveMessage({ message, isSaved: false })}
            />
          </View>
        )}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
