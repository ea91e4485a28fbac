import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import { findContactLinks } from '../../lib/contactLinks';
import { showErrorToast } from './Toast';

const ICONS = { call: Phone, message: MessageCircle, mail: Mail };

/** The `{icon, title, subtitle, onPress}` actions that reach a free-text `contact`. */
export function useContactActions(contact) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return findContactLinks(contact).map(({ kind, address, url }) => ({
    icon: ICONS[kind],
    title: t(`contactActions.${kind}`),
    subtitle: address,
    onPress: () => system.openUrl(url).catch(showErrorToast),
  }));
}
