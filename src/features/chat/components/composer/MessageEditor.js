import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../../api/ApiError';
import { useAction } from '../../../../ui/controls/useAction';
import { useUnsavedChangesGuard } from '../../../../ui/forms/useUnsavedChangesGuard';
import { editMessage, refreshMessage } from '../../api';
import { TargetBanner } from './ComposerBanner';
import { MessageInput } from './MessageInput';

/**
 * Replaces the composer during an edit. The channel's draft is unchanged. The field follows
 * `message` until she types, and a later edit from another device is shown before it is replaced.
 */
export function MessageEditor({ channel, message, onClose }) {
  const { t } = useTranslation('chat');
  // What she typed, and the stored text that it is meant to replace.
  const [draft, setDraft] = useState(null);
  const [newerMessage, setNewerMessage] = useState(null);
  const storedText = message.text ?? '';
  const { text, originalText } = draft ?? { text: storedText, originalText: storedText };
  const isChanged = text.trim() !== originalText;
  useUnsavedChangesGuard(isChanged);

  async function submitEdit() {
    try {
      if (isChanged) await editMessage(message.id, { text, originalText });
      onClose();
    } catch (error) {
      if (error.code !== 'stale') throw error;
      const latest = await refreshMessage(message.id);
      setNewerMessage(latest);
      setDraft((current) => ({ ...current, originalText: latest.text ?? '' }));
    }
  }
  const edit = useAction(submitEdit, { onError: null });

  return (
    <>
      <TargetBanner
        icon={Pencil}
        title={t('composer.editing')}
        message={newerMessage ?? message}
        closeLabel={t('composer.cancelEdit')}
        onClose={onClose}
      />
      <MessageInput
        channel={channel}
        text={text}
        placeholder={t('composer.message')}
        error={
          edit.error ? getErrorMessage(edit.error) : newerMessage && t('composer.editedElsewhere')
        }
        focusKey={message.id}
        submit={{
          icon: Check,
          label: t('composer.saveEdit'),
          disabled: !text.trim() && !message.attachment,
          isLoading: edit.isRunning,
          onPress: () => edit.run(),
        }}
        onChangeText={(nextText) => setDraft({ text: nextText, originalText })}
      />
    </>
  );
}
