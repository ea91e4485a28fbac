import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { useCurrency, useToday } from '../../../session/store';
import { ActionSheet } from '../../../ui/ActionSheet';
import { IconButton, LinkButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { ListHeader } from '../../sales/components/ListHeader';
import { useOrders } from '../api';
import { OrderRow } from '../components/OrderRow';
import { getDueGroup, getDueRanges, ORDER_STEPS, sortByDueGroup } from '../orderRules';

const TABS = ['active', ...ORDER_STEPS, 'cancelled'];

function openNewOrder() {
  router.push('/orders/new');
}

export function OrdersScreen() {
  const { t } = useTranslation('orders');
  const currency = useCurrency();
  const today = useToday();
  const search = useSearch('orders');
  const [status, setStatus] = useState('active');
  const [dueFilter, setDueFilter] = useState('any');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const dueRanges = getDueRanges(today);
  const { list, counts = {} } = useOrders({
    ...(search.query ? { q: search.query } : { status }),
    ...dueRanges[dueFilter],
  });
  const tabCounts = { ...counts, in_production: counts.inProduction };
  const isFiltered = dueFilter !== 'any';
  const emptyKey = isFiltered || status !== 'active' ? 'filtered' : 'active';

  function getSection(order) {
    const group = getDueGroup(order, today);
    return { title: t(`groups.${group}`), className: group === 'overdue' && 'text-danger' };
  }

  function getOverline() {
    if (!Number(counts.amountToReceive)) return t('list.overline');
    return t('list.toReceive', { amount: currency.format(counts.amountToReceive) });
  }

  return (
    <Screen>
      <ListHeader
        overline={getOverline()}
        title={t('modules.orders')}
        search={search}
        searchPlaceholder={t('list.search')}
        tabs={{
          options: TABS.map((value) => ({
            value,
            label: t(`status.${value}`),
            count: tabCounts[value],
          })),
          value: status,
          onChange: setStatus,
        }}
      >
        <IconButton
          icon={CalendarDays}
          label={t('due.title')}
          hasDot={isFiltered}
          onPress={() => setIsFilterOpen(true)}
        />
        <IconButton icon={Plus} label={t('new')} variant="primary" isWrite onPress={openNewOrder} />
      </ListHeader>
      <PagedList
        query={list}
        items={list.data && sortByDueGroup(list.data.items, today)}
        renderItem={(order) => <OrderRow order={order} />}
        getSection={getSection}
        searchQuery={search.query}
        header={
          isFiltered && (
            <Notice
              icon={CalendarDays}
              message={t(`due.${dueFilter}`)}
              className="py-0"
              action={<LinkButton title={t('due.clear')} onPress={() => setDueFilter('any')} />}
            />
          )
        }
        empty={
          <EmptyState
            icon={Package}
            title={t(`empty.${emptyKey}.title`)}
            message={t(`empty.${emptyKey}.message`)}
            action={{ title: t('new'), icon: Plus, isWrite: true, onPress: openNewOrder }}
          />
        }
      />
      <ActionSheet
        visible={isFilterOpen}
        title={t('due.title')}
        onClose={() => setIsFilterOpen(false)}
        actions={Object.keys(dueRanges).map((filter) => ({
          title: t(`due.${filter}`),
          isSelected: filter === dueFilter,
          onPress: () => setDueFilter(filter),
        }))}
      />
    </Screen>
  );
}
