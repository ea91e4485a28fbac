import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSearch } from '../../../session/search';
import { Avatar } from '../../../ui/content/Avatar';
import { Badge } from '../../../ui/content/Badge';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SearchField } from '../../../ui/controls/SearchField';
import { useAction } from '../../../ui/controls/useAction';
import { IconButton } from '../../../ui/controls/Button';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { createDirectChat, useMemberSearch } from '../api';
import { formatCraftAndCity, MemberCard } from '../components/MemberCard';

function DirectoryRow({ member, disabled, onOpenChat, onOpenCard }) {
  const { t } = useTranslation('chat');
  const { displayName, username, avatarUrl, role } = member;
  const craftAndCity = formatCraftAndCity(member);
  return (
    <View className="flex-row items-center pr-2">
      <Row
        isWrite
        leading={<Avatar name={displayName} url={avatarUrl} />}
        title={displayName}
        subtitle={`@${username}`}
        trailing={
          role === 'member' ? null : <Badge tone="accent" label={t(`member.roles.${role}`)} />
        }
        disabled={disabled}
        className="flex-1 pr-1"
        onPress={onOpenChat}
      >
        {craftAndCity ? (
          <Text variant="small" numberOfLines={2} className="text-accent-text">
            {craftAndCity}
          </Text>
        ) : null}
      </Row>
      <IconButton
        icon={Info}
        label={t('newChat.about', { name: displayName })}
        onPress={onOpenCard}
      />
    </View>
  );
}

export function NewChatScreen() {
  const { t } = useTranslation('chat');
  const search = useSearch('members');
  const query = useMemberSearch({ q: search.query });
  const [cardMember, setCardMember] = useState(null);
  const closeCard = () => setCardMember(null);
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
        renderItem={(member) => (
          <DirectoryRow
            member={member}
            disabled={creation.runningArgument === member.id}
            onOpenChat={() => creation.run(member.id)}
            onOpenCard={() => setCardMember(member)}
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
      <Sheet visible={cardMember !== null} label={cardMember?.displayName} onClose={closeCard}>
        {cardMember ? <MemberCard member={cardMember} /> : null}
        <ActionList
          actions={[
            {
              title: t('member.message'),
              icon: MessageCircle,
              isWrite: true,
              onPress: () => creation.run(cardMember.id),
            },
          ]}
          onClose={closeCard}
        />
      </Sheet>
    </Screen>
  );
}
