import { router, useLocalSearchParams } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useCurrency, useToday } from '../../../session/store';
import { LinkButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Deferred } from '../../../ui/layout/Deferred';
import { RefreshError } from '../../../ui/layout/QueryView';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Section } from '../../../ui/content/Section';
import { LineRow } from '../../sales/components/LineRow';
import { isQueryPending, PendingScreen } from '../../sales/components/PendingScreen';
import { hasBreakdown, TotalsCard } from '../../sales/components/TotalsCard';
import { formatSaleNumber } from '../../sales/labels';
import { useOrder } from '../api';
import { BalanceCard } from '../components/BalanceCard';
import { ContactSheet } from '../components/ContactSheet';
import { OrderDetails } from '../components/OrderDetails';
import { OrderFooter } from '../components/OrderFooter';
import { OrderMenu } from '../components/OrderMenu';
import { OrderSchedule } from '../components/OrderSchedule';
import { OrderSharing } from '../components/OrderSharing';
import { OrderStepper } from '../components/OrderStepper';
import { PaymentList } from '../components/PaymentList';
import { hasEditableItems, isInProgress } from '../orderRules';

export function OrderScreen() {
  const { t } = useTranslation('orders');
  const query = useOrder(useLocalSearchParams().id);
  const order = query.data;
  const currency = useCurrency(order);
  const today = useToday();
  const [isContacting, setIsContacting] = useState(false);
  if (isQueryPending(query)) return <PendingScreen title={t('detail.title')} query={query} />;

  function getState() {
    if (!isInProgress(order)) return t(`status.${order.status}`);
    if (order.dueDate < today) return t('detail.overdue');
    return t('detail.due', { date: formatDate(order.dueDate, 'shortDayMonth') });
  }

  const openEditor = () => router.push(`/orders/edit/${order.id}`);
  const openContacts = () => setIsContacting(true);
  return (
    <Screen>
      <ScreenHeader
        overline={`${formatSaleNumber(order.number)} · ${getState()}`}
        title={order.clientName}
        hasBack
        canStack
      >
        <OrderSharing order={order} />
        <OrderMenu order={order} currency={currency} onContact={openContacts} onEdit={openEditor} />
      </ScreenHeader>
      <ScreenScroll onRefresh={query.refetch}>
        <RefreshError query={query} />
        {order.status === 'cancelled' ? (
          <Notice tone="warning" icon={CircleX} message={t('cancel.notice')} />
        ) : (
          <OrderStepper status={order.status} />
        )}
        <BalanceCard order={order} currency={currency} />
        <OrderSchedule order={order} currency={currency} />
        <Section
          title={t('sales:lines.title')}
          action={
            hasEditableItems(order) && (
              <LinkButton title={t('detail.editItems')} onPress={openEditor} />
            )
          }
        >
          <RowGroup>
            {order.items.map((line) => (
              <LineRow key={line.id} line={line} currency={currency} />
            ))}
          </RowGroup>
          {hasBreakdown(order) ? <TotalsCard totals={order} currency={currency} /> : null}
        </Section>
        <Deferred>
          {order.payments.length > 0 ? <PaymentList order={order} currency={currency} /> : null}
          <OrderDetails order={order} onContact={openContacts} />
        </Deferred>
      </ScreenScroll>
      <OrderFooter order={order} currency={currency} />
      <ContactSheet
        order={order}
        visible={isContacting}
        onEdit={openEditor}
        onClose={() => setIsContacting(false)}
      />
    </Screen>
  );
}
