import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { ActionSheet } from '../../../ui/ActionSheet';
import { showErrorToast } from '../../../ui/Toast';
import { findContactLinks } from '../contactLinks';

const ICONS = { call: Phone, message: MessageCircle, mail: Mail };

export function ContactSheet({ order, visible, onEdit, onClose }) {
  const { t } = useTranslation('orders');
  const { system } = useAdapters();
  const links = findContactLinks(order.clientContact);
  return (
    <ActionSheet
      visible={visible}
      overline={t('sales:client.title')}
      title={order.clientName}
      onClose={onClose}
      actions={[
        ...links.map(({ kind, address, url }) => ({
          icon: ICONS[kind],
          title: t(`contact.${kind}`),
          subtitle: address,
          onPress: () => system.openUrl(url).catch(showErrorToast),
        })),
        {
          icon: Pencil,
          title: t(links.length ? 'contact.edit' : 'contact.add'),
          onPress: onEdit,
        },
      ]}
    />
  );
}
