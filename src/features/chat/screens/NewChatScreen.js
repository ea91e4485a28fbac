import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { Avatar } from '../../../ui/content/Avatar';
import { Badge } from '../../../ui/content/Badge';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SearchField } from '../../../ui/controls/SearchField';
import { useAction } from '../../../ui/controls/useAction';
import { createDirectChat, useMemberSearch } from '../api';

export function NewChatScreen() {
  const { t } = useTranslation('chat');
  const search = useSearch('members');
  const query = useMemberSearch({ q: search.query });
  const creation = useAction(async (memberId) => {
    const channel = await createDirectChat(memberId);
    router.replace(`/chat/${channel.id}`);
  });

  return (
    <Screen>
      <ScreenHeader hasBack overline={t('modules.community')} title={t('newChat.title')} />
      <PagedList
        query={query}
        searchQuery={search.query}
        header={
          <SearchField
            value={search.text}
            onChangeText={search.setText}
            placeholder={t('newChat.search')}
          />
        }
        renderItem={({ id, displayName, username, avatarUrl, role }) => (
          <Row
            isWrite
            leading={<Avatar name={displayName} url={avatarUrl} />}
            title={displayName}
            subtitle={`@${username}`}
            trailing={
              role === 'member' ? null : <Badge tone="accent" label={t(`member.roles.${role}`)} />
            }
            disabled={creation.runningArgument === id}
            onPress={() => creation.run(id)}
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t('newChat.emptyTitle')}
            message={t('newChat.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
