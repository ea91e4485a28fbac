import { useLocalSearchParams } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { getCurrency } from '../../../lib/money';
import { useToday } from '../../../session/store';
import { EmptyState } from '../../../ui/content/EmptyState';
import { Text } from '../../../ui/content/Text';
import { ChipTabs } from '../../../ui/controls/Chip';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { useProductEarnings } from '../api';
import { EarningsRow } from '../components/EarningsRow';
import { getMonthPeriod } from '../periods';

const SORTS = ['profit', 'hourly'];

export function ProductEarningsScreen() {
  const { t } = useTranslation('money');
  const today = useToday();
  const { month = today, currency } = useLocalSearchParams();
  const [sort, setSort] = useState('profit');
  const [monthCount, setMonthCount] = useState(1);
  const query = useProductEarnings({ ...getMonthPeriod(month, monthCount), currency, sort });
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('title')} title={t('products.best')} />
      <PagedList
        query={query}
        header={
          <>
            <SegmentedControl
              label={t('products.best')}
              options={SORTS.map((value) => ({ value, label: t(`products.sorts.${value}`) }))}
              value={sort}
              onChange={setSort}
            />
            <ChipTabs
              options={[
                { value: 1, label: formatDate(month, 'monthYear') },
                { value: 12, label: t('products.year') },
              ]}
              value={monthCount}
              onChange={setMonthCount}
            />
            <Text variant="small" className="px-1">
              {t('products.hint')}
            </Text>
          </>
        }
        renderItem={(product) => (
          <EarningsRow product={product} currency={getCurrency(query.data)} />
        )}
        empty={
          <EmptyState
            icon={Package}
            title={t('products.emptyTitle')}
            message={t('products.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
