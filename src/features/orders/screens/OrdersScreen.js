import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { useCurrency, useToday } from '../../../session/store';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { IconButton, LinkButton } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/content/Notice';
import { Screen } from '../../../ui/layout/Screen';
import { SaleList } from '../../sales/components/SaleList';
import { useOrders } from '../api';
import { OrderRow } from '../components/OrderRow';
import { getDueGroup, getDueRanges, ORDER_STEPS, sortByDueGroup } from '../orderRules';

const TABS = ['active', ...ORDER_STEPS, 'cancelled'];

export function OrdersScreen() {
  const { t } = useTranslation('orders');
  const currency = useCurrency();
  const today = useToday();
  const search = useSearch('orders');
  const [status, setStatus] = useState('active');
  const [dueFilter, setDueFilter] = useState('any');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const dueRanges = getDueRanges(today);
  const { list, counts = {} } = useOrders(
    search.query ? { q: search.query } : { status },
    dueRanges[dueFilter],
  );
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
      <SaleList
        resource="orders"
        overline={getOverline()}
        search={search}
        tabs={{ statuses: TABS, counts: tabCounts, value: status, onChange: setStatus }}
        headerAction={
          <IconButton
            icon={CalendarDays}
            label={t('due.title')}
            hasDot={isFiltered}
            onPress={() => setIsFilterOpen(true)}
          />
        }
        query={list}
        items={list.data && sortByDueGroup(list.data.items, today)}
        renderItem={(order) => <OrderRow order={order} />}
        getSection={getSection}
        filterLabel={isFiltered ? t(`due.${dueFilter}`) : undefined}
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
        empty={{ icon: Package, textKey: emptyKey }}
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
