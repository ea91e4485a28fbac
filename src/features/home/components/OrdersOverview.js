import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { useCurrency, useToday } from '../../../session/store';
import { LinkButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { Row, RowValue } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { UpNextList } from '../../orders/components/UpNextList';

export function OrdersOverview({ orders }) {
  const { t } = useTranslation('home');
  const { format } = useCurrency();
  const today = useToday();
  const hasUpNext = [orders.upNext, orders.appointments, orders.instalments].flat().length > 0;
  if (!hasUpNext && Number(orders.receivedThisMonth) === 0) return null;
  return (
    <>
      {hasUpNext ? (
        <View>
          <View className="flex-row flex-wrap items-center justify-between pl-1">
            <Text variant="heading" role="heading">
              {t('upNext')}
            </Text>
            <LinkButton title={t('allOrders')} onPress={() => router.navigate('/orders')} />
          </View>
          <UpNextList summary={orders} />
        </View>
      ) : null}
      <RowGroup>
        <Row
          leading={<IconCircle icon={Banknote} tone="success" size={48} iconSize={22} />}
          title={t('received')}
          subtitle={formatDate(today, 'month')}
          trailing={<RowValue value={format(orders.receivedThisMonth)} />}
        />
      </RowGroup>
    </>
  );
}
