import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { Avatar } from '../../../ui/content/Avatar';
import { Row, RowValue } from '../../../ui/content/Row';
import { describeClient } from '../../sales/labels';

export function ClientRow({ client, ...props }) {
  const { t } = useTranslation('clients');
  const currency = useCurrency();
  return (
    <Row
      leading={<Avatar name={client.clientName} />}
      title={client.clientName}
      subtitle={describeClient(client)}
      subtitleLines={2}
      trailing={
        Number(client.owedAmount) > 0 && (
          <RowValue value={currency.format(client.owedAmount)} caption={t('owes')} />
        )
      }
      {...props}
    />
  );
}
