import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isPhoto } from '../../../../files/attachments';
import { Picture } from '../../../../ui/content/Picture';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { describeMessage } from '../../formatting';
import { useRoom } from './RoomContext';

/** The message that a reply answers. Pressing it goes to that message. */
export function ReplyPreview({ original, isInverse, className, onLongPress }) {
  const { t } = useTranslation('chat');
  const { memberId, blockedIds, jumpToMessage } = useRoom();
  const isHidden = blockedIds.has(original.senderId);
  const name = original.senderId === memberId ? t('you') : original.senderName;
  const text = isHidden ? t('message.hidden') : describeMessage(original);
  return (
    <Touchable
      aria-label={t('message.goToOriginal', { name, text })}
      onPress={() => (isHidden ? null : jumpToMessage(original.sequence))}
      onLongPress={onLongPress}
      className={mergeClasses(
        'min-h-11 flex-row items-center justify-between gap-2 rounded-xl px-2.5 py-1',
        className,
      )}
    >
      <View className="shrink">
        <Text variant="label" numberOfLines={1} className={isInverse && 'text-on-inverse'}>
          {name}
        </Text>
        <Text
          variant="small"
          numberOfLines={2}
          className={isInverse && 'text-on-inverse-secondary'}
        >
          {text}
        </Text>
      </View>
      {original.attachment && isPhoto(original.attachment) && !isHidden ? (
        <Picture url={original.attachment.url} size={34} className="rounded-lg" />
      ) : null}
    </Touchable>
  );
}
