import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';

import { i18n } from '../../../../i18n/i18n';
import { confirmAction } from '../../../../ui/overlays/Dialog';
import { showErrorToast, showToast } from '../../../../ui/overlays/Toast';
import { removeMessage, setMessageSaved } from '../../api';

const t = i18n.getFixedT(null, 'chat');

/** The "Copy text" action, or nothing for a message without text. */
export function buildCopyAction({ text }) {
  const copyText = () =>
    setStringAsync(text).then(() => showToast(t('sheet.copied')), showErrorToast);
  return text && { title: t('sheet.copy'), icon: Copy, onPress: copyText };
}

export function saveMessage(message, isSaved) {
  const confirmation = t(isSaved ? 'sheet.saved' : 'sheet.unsaved');
  setMessageSaved(message, isSaved).then(() => showToast(confirmation), showErrorToast);
}

/** `kind` is `delete` for one's own message, and `remove` for a moderator's action. */
export async function confirmRemoval(message, kind) {
  const isConfirmed = await confirmAction({
    title: t(`${kind}.title`),
    message: t(message.attachment ? `${kind}.messageWithFile` : `${kind}.message`),
    confirmLabel: t(`${kind}.confirm`),
    isDestructive: true,
  });
  if (isConfirmed)
    removeMessage(message.id).then(() => showToast(t(`${kind}.done`)), showErrorToast);
}
