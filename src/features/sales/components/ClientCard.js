import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pickContactActions, useContactActions } from '../../../contacts/useContactActions';
import { RowAvatar } from '../../../ui/content/Avatar';
import { Row } from '../../../ui/content/Row';
import { IconButton } from '../../../ui/controls/Button';

const QUICK_KINDS = ['whatsapp', 'call', 'mail'];

/** A stored sale's client, who opens on a tap, with the two most direct ways to reach her. */
export function ClientCard({ sale }) {
  const { t } = useTranslation('sales');
  const contactActions = useContactActions(sale.clientContact);
  const actions = pickContactActions(contactActions, QUICK_KINDS).slice(0, 2);
  return (
    <View className="flex-row items-center gap-2 overflow-hidden rounded-card bg-surface pr-3">
      <Row
        leading={<RowAvatar name={sale.clientName} />}
        title={sale.clientName}
        subtitle={sale.clientContact ?? t('client.noContact')}
        hasChevron={Boolean(sale.clientId) && actions.length === 0}
        className="flex-1 pr-0"
        onPress={sale.clientId ? () => router.push(`/clients/${sale.clientId}`) : undefined}
      />
      {actions.map(({ kind, icon, title, onPress }) => (
        <IconButton key={kind} icon={icon} label={title} variant="secondary" onPress={onPress} />
      ))}
    </View>
  );
}
