import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../ui/content/Card';
import { Icon } from '../../../ui/content/Icon';
import { Row } from '../../../ui/content/Row';
import { OnHandText } from './OnHandText';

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
