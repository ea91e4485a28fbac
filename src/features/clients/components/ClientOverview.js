import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pickContactActions, useContactActions } from '../../../contacts/useContactActions';
import { useCurrency } from '../../../session/store';
import { AmountCard, AmountCardFigure, RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { ShortcutTile } from '../../../ui/controls/ShortcutTile';

const CONTACT_KINDS = ['whatsapp', 'call', 'mail', 'website'];

/** What she has ordered and owes, and the ways to reach her. */
export function ClientOverview({ client, onEdit }) {
  const { t } = useTranslation('clients');
  const currency = useCurrency();
  const contactActions = useContactActions(client.clientContact);
  const actions = pickContactActions(contactActions, CONTACT_KINDS);
  return (
    <>
      {client.orderedAmount === null ? null : (
        <AmountCard
          overline={t('ordered')}
          amount={currency.format(client.orderedAmount)}
          trailing={
            Number(client.owedAmount) > 0 && (
              <AmountCardFigure label={t('owes')} value={currency.format(client.owedAmount)} />
            )
          }
        />
      )}
      {actions.length > 1 ? (
        <View className="flex-row gap-2.5">
          {actions.map(({ kind, icon, title, onPress }) => (
            <ShortcutTile key={kind} icon={icon} label={title} onPress={onPress} />
          ))}
        </View>
      ) : (
        <RowGroup>
          <Row
            leading={<RowIcon icon={actions[0]?.icon ?? Phone} tone="accent" />}
            title={actions[0]?.title ?? client.clientContact ?? t('addContact')}
            subtitle={actions[0]?.subtitle}
            hasChevron
            onPress={actions[0]?.onPress ?? onEdit}
          />
        </RowGroup>
      )}
    </>
  );
}
