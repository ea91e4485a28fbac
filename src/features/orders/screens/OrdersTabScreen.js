import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSegment } from '../../../session/search';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { ClientDirectory } from '../../clients/components/ClientDirectory';
import { MoneySegment } from '../../money/components/MoneySegment';
import { OrdersScreen } from './OrdersScreen';

const SEGMENTS = { orders: OrdersScreen, clients: ClientDirectory, money: MoneySegment };
const SEGMENT_NAMES = Object.keys(SEGMENTS);

export function OrdersTabScreen() {
  const { t } = useTranslation('sales');
  const segment = useSegment('orders', SEGMENT_NAMES);
  const Segment = SEGMENTS[segment];
  return (
    <Segment
      segments={
        <SegmentedControl
          label={t('modules.orders')}
          options={SEGMENT_NAMES.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(tab) => router.setParams({ tab })}
        />
      }
    />
  );
}
