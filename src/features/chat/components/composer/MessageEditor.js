import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../../api/ApiError';
import { useUnsavedChangesGuard } from '../../../../ui/forms/useUnsavedChangesGuard';
import { useEditMessage } from '../../api';
import { TargetBanner } from './ComposerBanner';
import { MessageInput } from './MessageInput';

/** Takes the composer's place while a message is edited. The channel's draft is left as it is. */
export function MessageEditor({ channel, message, onClose }) {
  const { t } = useTranslation('chat');
  const edit = useEditMessage();
  const originalText = message.text ?? '';
  const [text, setText] = useState(originalText);
  const isChanged = text.trim() !== originalText;
  useUnsavedChangesGuard(isChanged);

  function submitEdit() {
    if (isChanged) edit.mutate({ id: message.id, text }, { onSuccess: onClose });
    else onClose();
  }

  return (
    <>
      <TargetBanner
        icon={Pencil}
        title={t('composer.editing')}
        message={message}
        closeLabel={t('composer.cancelEdit')}
        onClose={onClose}
      />
      <MessageInput
        channel={channel}
        text={text}
        placeholder={t('composer.message')}
        error={edit.error && getErrorMessage(edit.error)}
        focusKey={message.id}
        submit={{
          icon: Check,
          label: t('composer.saveEdit'),
          disabled: !text.trim() && !message.attachment,
          isLoading: edit.isPending,
          onPress: submitEdit,
        }}
        onChangeText={setText}
      />
    </>
  );
}
