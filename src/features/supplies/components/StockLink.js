import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import { useTranslation } from 'react-i18next';

import { formatQuantity } from '../../../lib/units';
import { RowGroup } from '../../../ui/content/Card';
import { Icon } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';

/** Nothing for an uncounted item. Stock below zero is flagged. */
export function OnHandText({ onHand, unit }) {
  const { t } = useTranslation('supplies');
  if (!onHand) return null;
  const isNegative = Number(onHand) < 0;
  return (
    <Text variant="caption" className={isNegative ? 'font-semibold text-danger' : undefined}>
      {t('stock.quantity', { quantity: formatQuantity(onHand, unit) })}
    </Text>
  );
}

export function StockLink({ supply }) {
  const { t } = useTranslation('supplies');
  return (
    <RowGroup>
      <Row
        leading={<Icon icon={Boxes} />}
        title={t('stock.open')}
        hasChevron
        onPress={() => router.push(`/supplies/stock/${supply.id}`)}
      >
        <OnHandText onHand={supply.onHand} unit={supply.unit} />
      </Row>
    </RowGroup>
  );
}
