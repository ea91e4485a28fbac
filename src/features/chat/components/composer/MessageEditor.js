import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../../api/ApiError';
import { useAction } from '../../../../ui/controls/useAction';
import { useUnsavedChangesGuard } from '../../../../ui/forms/useUnsavedChangesGuard';
import { editMessage } from '../../api';
import { TargetBanner } from './ComposerBanner';
import { MessageInput } from './MessageInput';

/** Replaces the composer during an edit. The channel's draft is unchanged. */
export function MessageEditor({ channel, message, onClose }) {
  const { t } = useTranslation('chat');
  const originalText = message.text ?? '';
  const [text, setText] = useState(originalText);
  const isChanged = text.trim() !== originalText;
  useUnsavedChangesGuard(isChanged);

  async function submitEdit() {
    if (isChanged) await editMessage(message.id, text);
    onClose();
  }
  const edit = useAction(submitEdit, { onError: null });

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
          isLoading: edit.isRunning,
          onPress: () => edit.run(),
        }}
        onChangeText={setText}
      />
    </>
  );
}
