import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import { useContactActions } from '../../contacts/useContactActions';
import { useAction } from '../../ui/controls/useAction';

/** The actions that send `message` to the client: her WhatsApp or email, or the share sheet. */
export function useMessageActions(order, message, shareTitle) {
  const { t } = useTranslation('orders');
  const { sharing } = useAdapters();
  const contactActions = useContactActions(order.clientContact, message);
  const textSharing = useAction(() => sharing.shareText(message));
  return [
    ...contactActions.filter(({ kind }) => kind === 'whatsapp' || kind === 'mail'),
    { icon: Share, title: shareTitle ?? t('share.message'), onPress: textSharing.run },
  ];
}
