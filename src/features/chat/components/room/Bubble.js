import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAdapters } from '../../../../adapters/context';
import { formatDate } from '../../../../lib/dates';
import { isPhoto } from '../../../../files/Attachment';
import { Icon } from '../../../../ui/content/Icon';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { BubbleAttachment, usePhotoWidth } from './BubbleAttachment';
import { MessageText } from './MessageText';
import { ReplyPreview } from './ReplyPreview';
import { useRoom } from './RoomContext';

const BUBBLE_PADDING = 4;

const APPEARANCES = {
  own: { bubble: 'bg-inverse', inset: 'bg-inverse-muted' },
  unsent: { bubble: 'bg-inverse-muted', inset: 'bg-inverse' },
  mention: { bubble: 'bg-accent-soft', inset: 'bg-surface' },
  received: { bubble: 'bg-surface', inset: 'bg-background' },
};

function getAppearance({ senderId, status, mentions }, memberId) {
  if (senderId === memberId) return status === 'failed' ? APPEARANCES.unsent : APPEARANCES.own;
  return mentions.includes(memberId) ? APPEARANCES.mention : APPEARANCES.received;
}

/** The time and delivery state. It also opens the actions, for those who cannot long-press. */
function Timestamp({ message, isOwn, onPress }) {
  const { t } = useTranslation('chat');
  const time = formatDate(message.createdAt, 'time');
  const label = message.editedAt ? t('message.editedAt', { time }) : time;
  const status = isOwn ? (message.status ?? 'sent') : 'received';
  return (
    <Touchable
      aria-label={t(`message.status.${status}`, { time: label, name: message.sender.displayName })}
      hitSlop={14}
      onPress={onPress}
      onLongPress={onPress}
      className="mx-2 flex-row items-center gap-1 self-end"
    >
      <Text variant="caption" className={isOwn && 'text-on-inverse-secondary'}>
        {label}
      </Text>
      {isOwn && status !== 'failed' ? (
        <Icon icon={status === 'sent' ? Check : Clock} size={13} color="on-inverse-secondary" />
      ) : null}
    </Touchable>
  );
}

export function Bubble({ message, hasName, isGroupEnd }) {
  const { system } = useAdapters();
  const { memberId, openSheet } = useRoom();
  const photoWidth = usePhotoWidth();
  const { attachment, replyTo, sender } = message;
  const isOwn = message.senderId === memberId;
  const appearance = getAppearance(message, memberId);

  function openActions() {
    system.playHaptic();
    openSheet({ type: message.status ? 'unsent' : 'message', message });
  }

  const partProps = { isInverse: isOwn, onLongPress: openActions };
  return (
    <Pressable
      accessible={false}
      onLongPress={openActions}
      className={mergeClasses(
        'shrink gap-0.5 rounded-bubble pb-1.5',
        appearance.bubble,
        isGroupEnd && (isOwn ? 'rounded-br-corner' : 'rounded-bl-corner'),
      )}
      style={{
        paddingHorizontal: BUBBLE_PADDING,
        paddingTop: BUBBLE_PADDING,
        width: attachment && isPhoto(attachment) ? photoWidth + 2 * BUBBLE_PADDING : undefined,
      }}
    >
      {hasName ? (
        <Text variant="label" numberOfLines={1} className="mx-2 mt-1 text-secondary">
          {sender.displayName}
        </Text>
      ) : null}
      {replyTo ? (
        <ReplyPreview
          original={replyTo}
          className={mergeClasses('mx-2 my-1', appearance.inset)}
          {...partProps}
        />
      ) : null}
      {attachment ? (
        <BubbleAttachment
          attachment={attachment}
          insetClassName={appearance.inset}
          {...partProps}
        />
      ) : null}
      {message.text ? (
        <MessageText
          message={message}
          className={mergeClasses('mx-2', (attachment || !(hasName || replyTo)) && 'mt-1')}
          {...partProps}
        />
      ) : null}
      <Timestamp message={message} isOwn={isOwn} onPress={openActions} />
    </Pressable>
  );
}
