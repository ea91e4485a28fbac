import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import Share from 'lucide-react-native/icons/share';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { getCurrency } from '../../../lib/money';
import { useCurrency, useToday } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { EmptyState } from '../../../ui/content/EmptyState';
import { Section } from '../../../ui/content/Section';
import { IconButton, LinkButton } from '../../../ui/controls/Button';
import { ChipTabs } from '../../../ui/controls/Chip';
import { PagedList } from '../../../ui/layout/PagedList';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { useEntries, useMoneyReport, useProductEarnings } from '../api';
import { getMonthPeriod, getMonthStart } from '../periods';
import { EarningsRow } from './EarningsRow';
import { EntryRow } from './EntryRow';
import { ExportSheet } from './ExportSheet';
import { MonthOverview } from './MonthOverview';
import { MonthSheet } from './MonthSheet';

function BestProduct({ report, month }) {
  const { t } = useTranslation('money');
  if (!report?.items.length) return null;
  const openProducts = () =>
    router.push({ pathname: '/money/products', params: { month, currency: report.currency } });
  return (
    <Section
      title={t('products.best')}
      action={<LinkButton title={t('products.all')} onPress={openProducts} />}
    >
      <RowGroup>
        <EarningsRow product={report.items[0]} currency={getCurrency(report)} />
      </RowGroup>
    </Section>
  );
}

/** The Money segment of the Orders tab. */
export function MoneySegment({ segments }) {
  const { t } = useTranslation('money');
  const [today, ownCurrency] = [useToday(), useCurrency()];
  const [{ month = getMonthStart(today), currency = ownCurrency.code }, setChoice] = useState({});
  const [openSheet, setOpenSheet] = useState(null);
  const report = useMoneyReport({ month: month.slice(0, 7), currency });
  const entries = useEntries({ ...getMonthPeriod(month), currency });
  const earnings = useProductEarnings({ ...getMonthPeriod(month), currency });
  const selectMonth = (value) => setChoice((choice) => ({ ...choice, month: value }));
  const getSheetProps = (name) => ({
    visible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });
  const addExpense = {
    title: t('expense.new'),
    icon: Receipt,
    isWrite: true,
    onPress: () => router.push('/money/expenses/new'),
  };
  const refetch = () => Promise.all([report, entries, earnings].map((query) => query.refetch()));
  // The previous month's figures stay only while the chosen ones are loading.
  const isOutdated = report.isPlaceholderData && report.isPaused;

  return (
    <Screen>
      <ScreenHeader overline={formatDate(month, 'monthYear')} title={t('title')}>
        <IconButton
          icon={CalendarDays}
          label={t('chooseMonth')}
          onPress={() => setOpenSheet('month')}
        />
        <IconButton icon={Share} label={t('export.title')} onPress={() => setOpenSheet('export')} />
        <IconButton
          icon={Plus}
          label={t('add')}
          variant="primary"
          isWrite
          onPress={() => setOpenSheet('add')}
        />
      </ScreenHeader>
      <View className="px-4 pb-3">{segments}</View>
      <QueryView query={isOutdated ? { ...report, data: undefined } : report}>
        {(data) => (
          <PagedList
            query={{ ...entries, refetch }}
            items={entries.isPlaceholderData || report.isPlaceholderData ? [] : entries.data?.items}
            header={
              <View className="-mb-1 gap-2.5">
                {data.currencies.length > 1 ? (
                  <ChipTabs
                    options={data.currencies.map((code) => ({ value: code, label: code }))}
                    value={currency}
                    onChange={(code) => setChoice({ month, currency: code })}
                  />
                ) : null}
                <MonthOverview report={data} onSelectMonth={selectMonth} />
                <BestProduct report={earnings.data} month={month} />
              </View>
            }
            getSection={() => ({ title: t('latest') })}
            renderItem={(entry) => <EntryRow entry={entry} currency={getCurrency(data)} />}
            empty={
              report.isPlaceholderData ? null : (
                <EmptyState
                  icon={Receipt}
                  title={t('empty.title')}
                  message={t('empty.message')}
                  action={addExpense}
                />
              )
            }
          />
        )}
      </QueryView>
      <MonthSheet {...getSheetProps('month')} value={month} onChange={selectMonth} />
      <ExportSheet {...getSheetProps('export')} month={month} />
      <ActionSheet
        {...getSheetProps('add')}
        title={t('add')}
        actions={[
          addExpense,
          {
            title: t('quickSale:title'),
            icon: ShoppingBag,
            onPress: () => router.push('/orders/quick-sale'),
          },
        ]}
      />
    </Screen>
  );
}
