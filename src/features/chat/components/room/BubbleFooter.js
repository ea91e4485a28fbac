import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '../../../../ui/controls/Button';
import { Icon } from '../../../../ui/content/Icon';
import { ProgressBar } from '../../../../ui/content/ProgressBar';
import { Text } from '../../../../ui/content/Text';
import { mergeClasses } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/controls/Touchable';
import { countReactions, REACTION_ICONS, useReactions } from '../../reactions';
import { retryEntry } from '../../sync/outbox';
import { discardEntry } from '../../sync/unconfirmedMessages';
import { useRoom } from './RoomContext';

function UploadProgress({ message }) {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar value={message.progress} label={t('unsent.uploading')} className="w-32" />
      <LinkButton title={t('actions.cancel')} onPress={() => discardEntry(message)} />
    </View>
  );
}

function SendFailure({ message }) {
  const { t } = useTranslation('chat');
  const canRetry = message.cause !== 'permanent';
  return (
    <Touchable
      isWrite={canRetry}
      onPress={() => (canRetry ? retryEntry(message.clientMessageId) : discardEntry(message))}
      className="min-h-11 items-end pt-1"
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={CircleAlert} size={14} color="danger" />
        <Text variant="label" className="text-danger">
          {t(canRetry ? 'unsent.retry' : 'unsent.refused')}
        </Text>
      </View>
      <Text variant="caption" className="text-right">
        {message.reason}
      </Text>
    </Touchable>
  );
}

function Reactions({ message }) {
  const { t } = useTranslation('chat');
  const { memberId } = useRoom();
  const { reactions, toggleReaction } = useReactions(message, memberId);
  const counts = countReactions(reactions);
  if (counts.length === 0) return null;
  return (
    <View className="mb-1 mt-1 flex-row flex-wrap gap-1">
      {counts.map(({ reaction, count }) => {
        const isOwn = reactions[memberId] === reaction;
        const labelKey = isOwn ? 'message.ownReaction' : 'message.reaction';
        return (
          <Touchable
            key={reaction}
            isWrite
            hitSlop={{ top: 8, bottom: 8 }}
            aria-label={t(labelKey, { name: t(`reactions.${reaction}`), count })}
            onPress={() => toggleReaction(reaction)}
            className={mergeClasses(
              'min-h-7 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-2',
              isOwn ? 'border-accent bg-accent-soft' : 'border-transparent bg-muted',
            )}
          >
            <Icon
              icon={REACTION_ICONS[reaction]}
              size={14}
              color="accent-text"
              isFilled={reaction === 'love'}
            />
            <Text variant="label">{count}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Below a bubble's `messages`: the upload's progress, the reason for a failure, or the reactions. */
export function BubbleFooter({ messages }) {
  const uploading = messages.find(({ status }) => status === 'uploading');
  if (uploading) return <UploadProgress message={uploading} />;
  // Retrying the last one also retries those before it.
  const failed = messages.filter(({ status }) => status === 'failed').at(-1);
  if (failed) return <SendFailure message={failed} />;
  return messages.map((message) => <Reactions key={message.clientMessageId} message={message} />);
}
