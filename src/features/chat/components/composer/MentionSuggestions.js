import { ScrollView } from 'react-native';

import { useDebouncedValue } from '../../../../lib/useDebouncedValue';
import { Avatar } from '../../../../ui/content/Avatar';
import { Row } from '../../../../ui/content/Row';
import { Text } from '../../../../ui/content/Text';
import { useMemberSearch } from '../../api';
import { useRoom } from '../room/RoomContext';

const SUGGESTION_COUNT = 12;

export function MentionSuggestions({ channelId, query, onSelect }) {
  const { blockedIds } = useRoom();
  const { data } = useMemberSearch({
    q: useDebouncedValue(query, 120),
    channelId,
    namesOnly: true,
    limit: SUGGESTION_COUNT,
  });
  const members = data?.items.filter(({ id }) => !blockedIds.has(id)) ?? [];
  if (members.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-44 grow-0 rounded-picture bg-surface"
    >
      {members.map((member) => (
        <Row
          key={member.id}
          leading={<Avatar name={member.displayName} url={member.avatarUrl} size={32} />}
          title={member.displayName}
          trailing={
            <Text variant="small" numberOfLines={1} className="max-w-full">
              @{member.username}
            </Text>
          }
          className="min-h-12 px-3"
          onPress={() => onSelect(member)}
        />
      ))}
    </ScrollView>
  );
}
