import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';

import { i18n } from '../../../../i18n/i18n';
import { useAction, useOptimisticAction } from '../../../../ui/controls/useAction';
import { showErrorToast, showToast } from '../../../../ui/overlays/Toast';
import { removeMessage, setMessagePinned, setMessageSaved } from '../../api';

const t = i18n.getFixedT(null, 'chat');

/** The "Copy text" action, or nothing for a message without text. */
export function buildCopyAction({ text }) {
  const copyText = () =>
    setStringAsync(text).then(() => showToast(t('sheet.copied')), showErrorToast);
  return text && { title: t('sheet.copy'), icon: Copy, onPress: copyText };
}

/** The action takes `{message, isSaved}`. */
export function useSaveMessage() {
  return useOptimisticAction(async ({ message, isSaved }) => {
    await setMessageSaved(message, isSaved);
    showToast(t(isSaved ? 'sheet.saved' : 'sheet.unsaved'));
  });
}

/** The action takes a message, and reverses its `isPinned`. */
export function useTogglePin() {
  return useAction(async (message) => {
    await setMessagePinned(message, !message.isPinned);
    showToast(t(message.isPinned ? 'pins.unpinned' : 'pins.pinned'));
  });
}

/** `kind` is `delete` for one's own message, and `remove` for a moderator's action. */
export function useRemoveMessage(kind) {
  const getConfirmation = (message) => ({
    title: t(`${kind}.title`),
    message: t(message.attachment ? `${kind}.messageWithFile` : `${kind}.message`),
    confirmLabel: t(`${kind}.confirm`),
    isDestructive: true,
  });
  return useAction(
    async (message) => {
      await removeMessage(message.id);
      showToast(t(`${kind}.done`));
    },
    { getConfirmation },
  );
}
