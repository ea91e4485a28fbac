import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAdapters } from '../../../../adapters/context';
import { formatDate } from '../../../../lib/dates';
import { isPhoto, isVideo, isVoice } from '../../../../files/attachments';
import { VoicePlayer } from '../../../../files/VoicePlayer';
import { Icon } from '../../../../ui/content/Icon';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { getMessageKey } from '../../messageRows';
import { BubbleFile, BubblePhotos, BubbleVideo, useMediaWidth } from './BubbleAttachment';
import { BubbleCatalogItem } from './BubbleCatalogItem';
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
function Timestamp({ message, isOwn, isPinned, onPress, className }) {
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
      className={mergeClasses('flex-row items-center gap-1 self-end', className)}
    >
      {isPinned ? (
        <Icon icon={Pin} size={12} color={isOwn ? 'on-inverse-secondary' : 'secondary'} />
      ) : null}
      <Text variant="caption" className={isOwn && 'text-on-inverse-secondary'}>
        {label}
      </Text>
      {isOwn && status !== 'failed' ? (
        <Icon icon={status === 'sent' ? Check : Clock} size={13} color="on-inverse-secondary" />
      ) : null}
    </Touchable>
  );
}

/** `album` lists the messages of a grid of photos, of which `message` is the first. */
export function Bubble({ message, album, hasName, isGroupEnd }) {
  const { system } = useAdapters();
  const { memberId, openSheet } = useRoom();
  const { attachment, catalogItem, replyTo, sender } = message;
  const mediaWidth = useMediaWidth(attachment, Boolean(album));
  const messages = album ?? [message];
  const stampedMessage = messages.find(({ status }) => status) ?? message;
  const isOwn = message.senderId === memberId;
  const appearance = getAppearance(stampedMessage, memberId);
  // An item that was shared without a comment has its title as the text.
  const hasText = Boolean(message.text) && message.text !== catalogItem?.title;
  const endsWithVoice = attachment && isVoice(attachment) && !hasText && !catalogItem;

  function openMessageActions(target) {
    system.playHaptic();
    openSheet({ type: target.status ? 'unsent' : 'message', message: target });
  }

  const openActions = () => openMessageActions(stampedMessage);
  const partProps = { isInverse: isOwn, onLongPress: openActions };
  const timestamp = (
    <Timestamp
      message={stampedMessage}
      isOwn={isOwn}
      isPinned={messages.some(({ isPinned }) => isPinned)}
      className={!endsWithVoice && 'mx-2'}
      onPress={openActions}
    />
  );

  function renderAttachment() {
    if (isPhoto(attachment)) {
      return (
        <BubblePhotos messages={messages} width={mediaWidth} onLongPress={openMessageActions} />
      );
    }
    if (isVideo(attachment)) {
      return <BubbleVideo attachment={attachment} width={mediaWidth} onLongPress={openActions} />;
    }
    if (!isVoice(attachment)) {
      return (
        <BubbleFile attachment={attachment} insetClassName={appearance.inset} {...partProps} />
      );
    }
    return (
      <VoicePlayer
        playbackKey={getMessageKey(message)}
        attachment={attachment}
        isInverse={isOwn}
        trailing={endsWithVoice ? timestamp : null}
        className="mx-2"
      />
    );
  }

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
        width: mediaWidth ? mediaWidth + 2 * BUBBLE_PADDING : undefined,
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
      {attachment ? renderAttachment() : null}
      {hasText ? (
        <MessageText
          message={message}
          className={mergeClasses('mx-2', (attachment || !(hasName || replyTo)) && 'mt-1')}
          {...partProps}
        />
      ) : null}
      {catalogItem ? (
        <BubbleCatalogItem
          sharedItem={catalogItem}
          insetClassName={appearance.inset}
          {...partProps}
        />
      ) : null}
      {endsWithVoice ? null : timestamp}
    </Pressable>
  );
}
