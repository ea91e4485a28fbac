import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOptimisticValue } from '../../../api/optimistic';
import { formatRecentTime } from '../../../lib/dates';
import { useMember } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Icon } from '../../../ui/content/Icon';
import { Row, RowTime } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { useIsLargeText } from '../../../ui/theme';
import { prefetchPins } from '../api';
import { describeMessage, describePreview, formatUnreadCount } from '../formatting';
import { useDraft, useDraftCatalogItem, useDraftFiles } from '../sync/drafts';
import { useOutboxStore } from '../sync/outbox';
import { useUnreadCount } from '../sync/readMarks';
import { prefetchTimeline } from '../sync/timelines';
import { ChannelPicture } from './ChannelPicture';

const STATE_ICONS = { isLimited: Lock, isReadOnly: Megaphone, silenced: BellOff };

function StateIcons({ channel }) {
  const { t } = useTranslation('chat');
  return Object.entries(STATE_ICONS)
    .filter(([state]) => channel[state])
    .map(([state, icon]) => (
      <View key={state} accessible role="img" aria-label={t(`list.${state}`)}>
        <Icon icon={icon} size={14} color="secondary" />
      </View>
    ));
}

function UnreadBadge({ channel: { unread, hasMention, silenced } }) {
  const { t } = useTranslation('chat');
  const unreadCount = formatUnreadCount(unread);
  return (
    <View
      accessible
      role="img"
      aria-label={t(hasMention ? 'list.unreadWithMention' : 'list.unread', { unreadCount })}
    >
      <Badge
        tone={silenced && !hasMention ? 'neutral' : 'solid'}
        label={hasMention ? `@ ${unreadCount}` : unreadCount}
      />
    </View>
  );
}

export function ChannelRow({ channel }) {
  const { t } = useTranslation('chat');
  const isLargeText = useIsLargeText();
  const memberId = useMember().id;
  const { id, name, lastMessage } = channel;
  const unread = useUnreadCount(channel);
  const silenced = useOptimisticValue('silenced', id, channel.silenced);
  const [draftFile] = useDraftFiles(id);
  const draftItem = useDraftCatalogItem(id);
  const draft =
    useDraft(id).trim() ||
    draftItem?.title ||
    (draftFile && describeMessage({ attachment: draftFile }));
  const hasUnsent = useOutboxStore(({ entries }) =>
    entries.some(({ channelId, status }) => channelId === id && status === 'failed'),
  );
  const notice = hasUnsent ? t('list.unsent') : draft && t('list.draft', { text: draft });
  const preview = notice || describePreview(channel, memberId);
  const time = lastMessage && formatRecentTime(lastMessage.createdAt);
  const link = buildLinkProps('channel', id);

  function prefetchRoom() {
    link.onPressIn();
    prefetchTimeline(channel);
    prefetchPins(id);
  }

  return (
    <Row
      leading={<ChannelPicture channel={channel} size={46} />}
      title={name}
      titleAccessory={<StateIcons channel={{ ...channel, silenced }} />}
      trailing={
        <RowTime time={time}>
          {unread > 0 ? <UnreadBadge channel={{ ...channel, silenced }} /> : null}
        </RowTime>
      }
      className="py-3"
      onPressIn={prefetchRoom}
      onPress={link.onPress}
    >
      <Text
        variant="small"
        numberOfLines={isLargeText ? 2 : 1}
        className={notice && (hasUnsent ? 'text-danger' : 'text-accent-text')}
      >
        {preview}
      </Text>
    </Row>
  );
}
