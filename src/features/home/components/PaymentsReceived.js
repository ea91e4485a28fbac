import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useCurrency, useToday } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row, RowValue } from '../../../ui/content/Row';

export function PaymentsReceived({ orders }) {
  const { t } = useTranslation('home');
  const { format } = useCurrency();
  const today = useToday();
  if (orders.upNext.length === 0 && Number(orders.receivedThisMonth) === 0) return null;
  return (
    <RowGroup>
      <Row
        leading={<IconCircle icon={Banknote} tone="success" size={48} iconSize={22} />}
        title={t('received')}
        subtitle={formatDate(today, 'month')}
        trailing={<RowValue value={format(orders.receivedThisMonth)} />}
      />
    </RowGroup>
  );
}
