import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOptimisticValue } from '../../../../api/optimistic';
import { useShareAttachment } from '../../../../files/useAttachmentViewer';
import { ActionList } from '../../../../ui/overlays/ActionSheet';
import { Icon } from '../../../../ui/content/Icon';
import { Section } from '../../../../ui/content/Section';
import { Sheet } from '../../../../ui/overlays/Sheet';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { useIsModerator } from '../../../moderation/api';
import { describeMessage, getFirstName } from '../../formatting';
import { REACTION_ICONS, useReactions } from '../../reactions';
import { MessageText } from '../room/MessageText';
import { useRoom } from '../room/RoomContext';
import { buildCopyAction, useRemoveMessage, useSaveMessage, useTogglePin } from './messageActions';

function ReactionPicker({ message, onClose }) {
  const { t } = useTranslation('chat');
  const { memberId } = useRoom();
  const { reactions, toggleReaction } = useReactions(message, memberId);
  return (
    <View className="flex-row justify-between">
      {Object.entries(REACTION_ICONS).map(([reaction, icon]) => {
        const isChosen = reactions[memberId] === reaction;
        const name = t(`reactions.${reaction}`);
        return (
          <Touchable
            key={reaction}
            isWrite
            aria-label={isChosen ? t('sheet.withdrawReaction', { name }) : name}
            className={mergeClasses(
              'h-11 w-11 items-center justify-center rounded-full',
              isChosen ? 'bg-accent-soft' : 'bg-surface',
            )}
            onPress={() => {
              onClose();
              toggleReaction(reaction);
            }}
          >
            <Icon icon={icon} size={22} color={isChosen ? 'accent-text' : 'foreground'} />
          </Touchable>
        );
      })}
    </View>
  );
}

function MessageActions({ channel, message, onClose }) {
  const { t } = useTranslation('chat');
  const { memberId, restriction, startReply, startEdit, openSheet } = useRoom();
  const isModerator = useIsModerator();
  const shareAttachment = useShareAttachment();
  const saveMessage = useSaveMessage();
  const pinning = useTogglePin();
  const { sender, isPinned } = message;
  const canPin = channel.type === 'direct' || isModerator;
  const isOwn = sender.id === memberId;
  const removal = useRemoveMessage(isOwn ? 'delete' : 'remove');
  const isSaved = useOptimisticValue(
    'savedMessage',
    message.id,
    channel.savedMessageIds?.includes(message.id),
  );
  const removalAction = {
    icon: Trash,
    isWrite: true,
    isDestructive: true,
    onPress: () => removal.run(message),
  };

  const actions = [
    !restriction && { title: t('sheet.reply'), icon: Reply, onPress: () => startReply(message) },
    buildCopyAction(message),
    message.attachment && {
      title: t('actions.share'),
      icon: Share,
      onPress: () => shareAttachment.run(message.attachment),
    },
    {
      title: t(isSaved ? 'sheet.unsave' : 'sheet.save'),
      icon: isSaved ? BookmarkMinus : Bookmark,
      isWrite: true,
      onPress: () => saveMessage({ message, isSaved: !isSaved }),
    },
    canPin && {
      title: t(isPinned ? 'pins.unpin' : 'pins.pin'),
      icon: isPinned ? PinOff : Pin,
      isWrite: true,
      onPress: () => pinning.run(message),
    },
    isOwn &&
      !restriction && {
        title: t('sheet.edit'),
        icon: Pencil,
        isWrite: true,
        onPress: () => startEdit(message),
      },
    isOwn && {
      title: t('delete.action'),
      ...removalAction,
    },
    !isOwn && {
      title: t('sheet.report'),
      icon: Flag,
      isWrite: true,
      onPress: () => openSheet({ type: 'report', member: sender, message }),
    },
  ];
  const moderatorActions = [
    {
      title: t('member.mute', { name: getFirstName(sender.displayName) }),
      icon: VolumeX,
      isWrite: true,
      onPress: () => openSheet({ type: 'mute', member: sender }),
    },
    { title: t('remove.action'), ...removalAction },
  ];

  return (
    <>
      <View className="gap-0.5 rounded-bubble rounded-bl-corner bg-surface px-3 py-2">
        <Text variant="label" numberOfLines={1} className="text-secondary">
          {isOwn ? t('you') : sender.displayName}
        </Text>
        <MessageText message={{ ...message, text: describeMessage(message) }} numberOfLines={2} />
      </View>
      <ReactionPicker message={message} onClose={onClose} />
      <ActionList actions={actions} onClose={onClose} />
      {isModerator && !isOwn ? (
        <Section title={t('sheet.moderator')}>
          <ActionList actions={moderatorActions} onClose={onClose} />
        </Section>
      ) : null}
    </>
  );
}

export function MessageSheet(props) {
  const { t } = useTranslation('chat');
  return (
    <Sheet visible={Boolean(props.message)} label={t('sheet.label')} onClose={props.onClose}>
      {props.message ? <MessageActions {...props} /> : null}
    </Sheet>
  );
}
