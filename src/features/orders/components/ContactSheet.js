import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { useContactActions } from '../../../contacts/useContactActions';

export function ContactSheet({ order, visible, onEdit, onClose }) {
  const { t } = useTranslation('orders');
  const contactActions = useContactActions(
    order.clientContact,
    t('contact.greeting', { name: order.clientName }),
  );
  return (
    <ActionSheet
      visible={visible}
      overline={t('sales:client.title')}
      title={order.clientName}
      onClose={onClose}
      actions={[
        ...contactActions,
        order.clientId && {
          icon: UserRound,
          title: t('contact.history'),
          onPress: () => router.push(`/clients/${order.clientId}`),
        },
        {
          icon: Pencil,
          title: t(contactActions.length ? 'contact.edit' : 'contact.add'),
          onPress: onEdit,
        },
      ]}
    />
  );
}
