import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../../adapters/context';
import { formatDate } from '../../../lib/dates';
import { Avatar } from '../../../ui/content/Avatar';
import { Badge } from '../../../ui/content/Badge';
import { RowGroup } from '../../../ui/content/Card';
import { Icon, IconCircle } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { useMemberCard } from '../../moderation/api';

export function formatCraftAndCity({ craft, city }) {
  return [craft, city].filter(Boolean).join(' · ');
}

function ShowcaseLink({ showcase }) {
  const { t } = useTranslation('chat');
  const { system } = useAdapters();
  return (
    <RowGroup>
      <Row
        role="link"
        leading={<IconCircle icon={Store} tone="accent" />}
        title={showcase.name}
        subtitle={showcase.headline || t('member.showcase')}
        trailing={<Icon icon={ArrowUpRight} size={20} color="secondary" />}
        onPress={() => system.openUrl(showcase.url).catch(showErrorToast)}
      />
    </RowGroup>
  );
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
      {card?.showcase ? <ShowcaseLink showcase={card.showcase} /> : null}
    </>
  );
}
