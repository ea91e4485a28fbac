import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import { useContactActions } from '../../contacts/useContactActions';
import { useAction } from '../../ui/controls/useAction';

/** The actions that send `message` to a client: her WhatsApp or email, or the share sheet. */
export function useMessageActions(contact, message, shareTitle) {
  const { t } = useTranslation();
  const { sharing, system } = useAdapters();
  const contactActions = useContactActions(contact, message);
  const textSharing = useAction(() => sharing.shareText(message));
  // Without a number, WhatsApp asks for the recipient.
  const whatsAppSharing = useAction(() =>
    system.openUrl(`https://wa.me/?text=${encodeURIComponent(message)}`),
  );
  const findAction = (name) => contactActions.find(({ kind }) => kind === name);
  return [
    findAction('whatsapp') ?? {
      icon: MessageCircle,
      title: t('contactActions.whatsapp'),
      onPress: whatsAppSharing.run,
    },
    findAction('mail'),
    { icon: Share, title: shareTitle, onPress: textSharing.run },
  ].filter(Boolean);
}
