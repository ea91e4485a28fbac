import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { Avatar } from '../../../ui/content/Avatar';
import { Badge } from '../../../ui/content/Badge';
import { Text } from '../../../ui/content/Text';
import { ExternalLinkCard } from '../../../ui/controls/ExternalLinkCard';
import { useMemberCard } from '../../moderation/api';

export function formatCraftAndCity({ craft, city }) {
  return [craft, city].filter(Boolean).join(' · ');
}

/** Who `member` is, at the top of a sheet. Her name and picture show before the rest loads. */
export function MemberCard({ member }) {
  const { t } = useTranslation('chat');
  const { data: card } = useMemberCard(member.id);
  const craftAndCity = formatCraftAndCity(card ?? member);
  return (
    <>
      <View className="items-center gap-1 pb-1">
        <Avatar name={member.displayName} url={member.avatarUrl} size={84} />
        <Text variant="heading" role="heading" className="mt-2 text-center">
          {member.displayName}
        </Text>
        {craftAndCity ? (
          <Text className="text-center font-semibold text-accent-text">{craftAndCity}</Text>
        ) : null}
        <Text variant="small" className="min-h-[18px] text-center">
          {card &&
            t('member.since', {
              username: card.username,
              date: formatDate(card.createdAt, 'monthYear'),
            })}
        </Text>
        {card && card.role !== 'member' ? (
          <Badge tone="accent" label={t(`member.roles.${card.role}`)} />
        ) : null}
        {card?.about ? <Text className="mt-1.5 text-center">{card.about}</Text> : null}
      </View>
      {card?.showcase ? (
        <ExternalLinkCard
          url={card.showcase.url}
          icon={Store}
          tone="accent"
          title={card.showcase.name}
          subtitle={card.showcase.headline || t('member.showcase')}
        />
      ) : null}
    </>
  );
}
