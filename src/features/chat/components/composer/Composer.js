import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../../api/ApiError';
import { AttachmentSummary, isPhoto } from '../../../../files/Attachment';
import { selectMentionedIds } from '../../messageText';
import { setDraft, setDraftFile, useDraft, useDraftFile } from '../../sync/drafts';
import { sendMessage } from '../../sync/outbox';
import { AttachButton } from './AttachButton';
import { ComposerBanner, TargetBanner } from './ComposerBanner';
import { MessageInput } from './MessageInput';

function buildReplyPreview({ id, sequence, senderId, sender, text, attachment }) {
  return { id, sequence, senderId, senderName: sender.displayName, text, attachment };
}

/** The draft lives in its own store, so typing renders nothing outside this component. */
export function Composer({ channel, replyTo, onClearReply, onSend }) {
  const { t } = useTranslation('chat');
  const text = useDraft(channel.id);
  const file = useDraftFile(channel.id);
  const [fileError, setFileError] = useState(null);
  const [suggestedMembers, setSuggestedMembers] = useState([]);

  function changeFile(nextFile) {
    setDraftFile(channel.id, nextFile);
    setFileError(null);
  }

  function changeText(nextText) {
    setDraft(channel.id, nextText);
    setFileError(null);
  }

  function submitMessage() {
    sendMessage({
      channelId: channel.id,
      text: text.trim(),
      mentions: selectMentionedIds(text, suggestedMembers),
      replyTo: replyTo && buildReplyPreview(replyTo),
      file,
    });
    changeText('');
    changeFile(null);
    onClearReply();
    onSend();
  }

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
      {file ? (
        <ComposerBanner closeLabel={t('composer.removeFile')} onClose={() => changeFile(null)}>
          <AttachmentSummary
            attachment={file}
            thumbnailSize={isPhoto(file) ? 88 : undefined}
            className="flex-1 py-1.5"
          />
        </ComposerBanner>
      ) : null}
      <MessageInput
        channel={channel}
        text={text}
        placeholder={t(file ? 'composer.caption' : 'composer.message')}
        error={fileError}
        focusKey={replyTo?.id}
        leading={
          <AttachButton
            onPick={changeFile}
            onError={(error) => setFileError(getErrorMessage(error))}
          />
        }
        submit={{
          icon: ArrowUp,
          label: t('composer.send'),
          disabled: !text.trim() && !file,
          onPress: submitMessage,
        }}
        onChangeText={changeText}
        onMention={(member) => setSuggestedMembers([...suggestedMembers, member])}
      />
    </>
  );
}
