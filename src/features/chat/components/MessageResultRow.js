import { useTranslation } from 'react-i18next';

import { formatRecentTime } from '../../../lib/dates';
import { useMember } from '../../../session/store';
import { Avatar } from '../../../ui/content/Avatar';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { describeMessage } from '../formatting';
import { openMessage } from '../navigation';

/** A message outside its room. By default, pressing it opens the room at that message. */
export function MessageResultRow({
  message,
  channelName,
  onPress = () => openMessage(message),
  ...props
}) {
  const { t } = useTranslation('chat');
  const { sender } = message;
  const isOwn = sender.id === useMember().id;
  const location = channelName === sender.displayName ? t('room.directChat') : channelName;
  return (
    <Row
      leading={<Avatar name={sender.displayName} url={sender.avatarUrl} size={40} />}
      title={isOwn ? t('you') : sender.displayName}
      subtitle={describeMessage(message)}
      subtitleLines={2}
      onPress={onPress}
      {...props}
    >
      <Text variant="caption" numberOfLines={2} className="mt-0.5 text-accent-text">
        {[location, formatRecentTime(message.createdAt)].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
