import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../../ui/content/Avatar';
import { DashedLine } from '../../../../ui/content/DashedLine';
import { Icon } from '../../../../ui/content/Icon';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { formatDay } from '../../formatting';
import { Bubble } from './Bubble';
import { BubbleFooter } from './BubbleFooter';
import { useRoom } from './RoomContext';
import { SwipeToReply } from './SwipeToReply';

function Separator({ label, isAccent }) {
  const color = isAccent ? 'accent' : 'stitch';
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2.5 pt-1.5">
      <DashedLine color={color} className="flex-1" />
      <Text
        variant="label"
        role="heading"
        className={mergeClasses(
          'shrink text-center',
          isAccent ? 'text-accent-text' : 'text-secondary',
        )}
      >
        {label}
      </Text>
      <DashedLine color={color} className="flex-1" />
    </View>
  );
}

function RemovedMessage() {
  const { t } = useTranslation('chat');
  return (
    <View className="min-h-8 shrink flex-row items-center gap-1.5 rounded-2xl border border-muted px-3">
      <Icon icon={Ban} size={14} color="secondary" />
      <Text variant="small" className="shrink">
        {t('message.removed')}
      </Text>
    </View>
  );
}

function SenderButton({ sender }) {
  const { t } = useTranslation('chat');
  const { openSheet } = useRoom();
  return (
    <Touchable hitSlop={6} onPress={() => openSheet({ type: 'member', member: sender })}>
      <View role="img" aria-label={t('message.openSender', { name: sender.displayName })}>
        <Avatar name={sender.displayName} url={sender.avatarUrl} size={32} />
      </View>
    </Touchable>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  album,
  isNewDay,
  isFirstUnread,
  isGroupStart,
  isGroupEnd,
  isHighlighted,
}) {
  const { t } = useTranslation('chat');
  const { memberId, isGroup, restriction, startReply } = useRoom();
  const isOwn = message.senderId === memberId;
  const hasSender = isGroup && !isOwn;
  return (
    <View testID="message">
      {isNewDay ? <Separator label={formatDay(message.createdAt)} /> : null}
      {isFirstUnread ? <Separator label={t('room.newMessages')} isAccent /> : null}
      <View
        className={mergeClasses(
          isGroupEnd && 'mb-1.5',
          isHighlighted ? 'bg-warning-soft' : 'bg-transparent',
        )}
      >
        <SwipeToReply
          isEnabled={!message.removed && !message.status && !restriction}
          onReply={() => startReply(message)}
        >
          <View
            className={mergeClasses(
              'py-0.5',
              isOwn ? 'items-end pl-16 pr-4' : 'items-start pl-4 pr-10',
            )}
          >
            <View className="max-w-full flex-row items-end">
              {hasSender ? (
                <View className="w-10 items-start">
                  {isGroupEnd && !message.removed ? <SenderButton sender={message.sender} /> : null}
                </View>
              ) : null}
              {message.removed ? (
                <RemovedMessage />
              ) : (
                <Bubble
                  message={message}
                  album={album}
                  hasName={hasSender && isGroupStart}
                  isGroupEnd={isGroupEnd}
                />
              )}
            </View>
            <View className={hasSender ? 'pl-10' : 'pl-0'}>
              <BubbleFooter messages={album ?? [message]} />
            </View>
          </View>
        </SwipeToReply>
      </View>
    </View>
  );
});
