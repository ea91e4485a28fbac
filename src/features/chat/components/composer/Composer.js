import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Reply from 'lucide-react-native/icons/reply';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../../api/ApiError';
import { isVoice } from '../../../../files/attachments';
import { interruptAudio } from '../../../../files/voicePlayback';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../../ui/controls/useAction';
import { useTypingReporter } from '../../hooks/useTyping';
import { selectMentionedIds } from '../../messageText';
import {
  setDraft,
  setDraftCatalogItem,
  setDraftFiles,
  useDraft,
  useDraftCatalogItem,
  useDraftFiles,
} from '../../sync/drafts';
import { sendMessage } from '../../sync/outbox';
import { AttachButton } from './AttachButton';
import { TargetBanner } from './ComposerBanner';
import { DraftCatalogItem, DraftFiles } from './DraftAttachments';
import { MessageInput } from './MessageInput';
import { RecordingBar } from './RecordingBar';

function buildReplyPreview({ id, sequence, senderId, sender, text, attachment }) {
  return { id, sequence, senderId, senderName: sender.displayName, text, attachment };
}

/** The draft lives in its own store, so typing renders nothing outside this component. */
export function Composer({ channel, replyTo, onClearReply, onSend }) {
  const { t } = useTranslation('chat');
  const text = useDraft(channel.id);
  const files = useDraftFiles(channel.id);
  const catalogItem = useDraftCatalogItem(channel.id);
  const reportTyping = useTypingReporter(channel.id);
  const sentAtRef = useRef(0);
  const [fileError, setFileError] = useState(null);
  const [suggestedMembers, setSuggestedMembers] = useState([]);
  const [isRecording, setIsRecording] = useState(false);
  const hasAttachment = files.length > 0 || Boolean(catalogItem);

  function changeFiles(nextFiles) {
    setDraftFiles(channel.id, nextFiles);
    setFileError(null);
  }

  function changeText(nextText) {
    setDraft(channel.id, nextText);
    setFileError(null);
    reportTyping(nextText);
  }

  /** Each file is a message, and the first has the text. */
  function submitMessages([file, ...otherFiles]) {
    sendMessage({
      channelId: channel.id,
      text: text.trim(),
      mentions: selectMentionedIds(text, suggestedMembers),
      replyTo: replyTo && buildReplyPreview(replyTo),
      file,
      catalogItem,
    });
    otherFiles.forEach((other) => sendMessage({ channelId: channel.id, text: '', file: other }));
    sentAtRef.current = Date.now();
    changeText('');
    changeFiles([]);
    setDraftCatalogItem(channel.id, null);
    onClearReply();
    onSend();
  }

  function startRecording() {
    // This button takes the position of Send, and so gets the second tap of a double tap.
    if (Date.now() - sentAtRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    interruptAudio();
    setIsRecording(true);
  }

  const submit =
    text.trim() || hasAttachment
      ? { icon: ArrowUp, label: t('composer.send'), onPress: () => submitMessages(files) }
      : { icon: Mic, label: t('recording.start'), onPress: startRecording };

  return (
    <>
      {replyTo ? (
        <TargetBanner
          icon={Reply}
          title={t('composer.replyingTo', { name: replyTo.sender.displayName })}
          message={replyTo}
          closeLabel={t('composer.cancelReply')}
          onClose={onClearReply}
        />
      ) : null}
      {catalogItem ? (
        <DraftCatalogItem
          sharedItem={catalogItem}
          onRemove={() => setDraftCatalogItem(channel.id, null)}
        />
      ) : null}
      <DraftFiles files={files} onChange={changeFiles} />
      {isRecording ? (
        <RecordingBar
          onKeep={(file) => changeFiles([file])}
          onSend={(file) => submitMessages([file])}
          onClose={() => setIsRecording(false)}
        />
      ) : (
        <MessageInput
          channel={channel}
          text={text}
          placeholder={t(hasAttachment ? 'composer.caption' : 'composer.message')}
          error={fileError}
          focusKey={replyTo?.id}
          leading={
            files.some(isVoice) ? null : (
              <AttachButton
                files={files}
                onChange={changeFiles}
                onError={(error) => setFileError(getErrorMessage(error))}
              />
            )
          }
          submit={submit}
          onChangeText={changeText}
          onMention={(member) => setSuggestedMembers([...suggestedMembers, member])}
        />
      )}
    </>
  );
}
