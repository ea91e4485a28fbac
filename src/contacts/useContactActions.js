import { useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/context';
import { api } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import { showErrorToast } from '../ui/overlays/Toast';

const ICONS = {
  call: Phone,
  whatsapp: MessageCircle,
  sms: MessageSquare,
  mail: Mail,
  website: Globe,
};
// iOS and Android read an SMS body differently, so that link carries none.
const MESSAGE_PARAMETERS = { whatsapp: 'text', mail: 'body' };

/** @param {import('../api/schema').components['schemas']['ContactLink']} link */
function buildContactUrl({ kind, url }, message) {
  const parameter = MESSAGE_PARAMETERS[kind];
  return parameter && message ? `${url}?${parameter}=${encodeURIComponent(message)}` : url;
}

/**
 * The `{kind, icon, title, subtitle, onPress}` actions that reach a free-text `contact`.
 * `message` prefills WhatsApp and email.
 */
export function useContactActions(contact, message) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { data } = useQuery({
    queryKey: queryKeys.contactLinks.detail(contact),
    queryFn: () => api.post('/contact-links', { contact }),
    enabled: Boolean(contact),
    staleTime: Infinity,
  });
  return (data?.items ?? []).map((link) => ({
    kind: link.kind,
    icon: ICONS[link.kind],
    title: t(`contactActions.${link.kind}`),
    subtitle: link.address,
    onPress: () => system.openUrl(buildContactUrl(link, message)).catch(showErrorToast),
  }));
}

/** The first of `actions` of each of `kinds`, in the order of `kinds`. */
export function pickContactActions(actions, kinds) {
  return kinds.flatMap((kind) => actions.find((action) => action.kind === kind) ?? []);
}
