import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useSearch } from '../../../session/search';
import { useCurrency, useToday } from '../../../session/store';
import { IconButton, LinkButton } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/content/Notice';
import { Screen } from '../../../ui/layout/Screen';
import { useIsLargeText } from '../../../ui/theme';
import { SaleList } from '../../sales/components/SaleList';
import { useOrders } from '../api';
import { DueFilterSheet } from '../components/DueFilterSheet';
import { OrderRow } from '../components/OrderRow';
import { getDueRange, isMonthFilter, ORDER_STEPS, sortByDueGroup } from '../orderRules';
import { useOrderSections } from '../useOrderSections';

const TABS = ['active', ...ORDER_STEPS, 'cancelled'];

export function OrdersScreen({ segments }) {
  const { t } = useTranslation('orders');
  const currency = useCurrency();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const search = useSearch('orders');
  const [status, setStatus] = useState('active');
  const [dueFilter, setDueFilter] = useState('any');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const getSection = useOrderSections();
  const { list, counts = {} } = useOrders(
    search.query ? { q: search.query } : { status },
    getDueRange(dueFilter, today),
  );
  const tabCounts = { ...counts, in_production: counts.inProduction };
  const isFiltered = dueFilter !== 'any';
  const filterLabel = isMonthFilter(dueFilter)
    ? t('due.month', { month: formatDate(dueFilter, 'monthYear') })
    : t(`due.${dueFilter}`);
  const emptyKey = isFiltered || status !== 'active' ? 'filtered' : 'active';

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
        segments={segments}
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
        filterLabel={isFiltered ? filterLabel : undefined}
        header={
          isFiltered && (
            <Notice
              icon={CalendarDays}
              message={filterLabel}
              className={isLargeText ? 'pb-0' : 'py-0'}
              action={<LinkButton title={t('due.clear')} onPress={() => setDueFilter('any')} />}
            />
          )
        }
        empty={{ icon: Package, textKey: emptyKey }}
      />
      <DueFilterSheet
        visible={isFilterOpen}
        value={dueFilter}
        onChange={setDueFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}
