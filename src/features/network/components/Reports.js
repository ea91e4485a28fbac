import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryPlaceholder, RefreshError } from '../../../ui/layout/QueryView';
import { Section } from '../../../ui/content/Section';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Skeleton, SkeletonBlock } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { useIsLargeText } from '../../../ui/theme';
import { useReport } from '../api';
import { MetricCard } from './MetricCard';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;
// The most points that are legible in a half-width chart.
const MAX_COMPACT_DAY_COUNT = 30;

function ReportCards({ query }) {
  const { t } = useTranslation('network');
  const isLargeText = useIsLargeText();
  const report = query.data;
  // Offline, the previous period's figures must not be shown as the selected period's.
  if (!report || (query.isPlaceholderData && query.isPaused)) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock className="h-48" />
        <SkeletonBlock className="h-36" />
      </Skeleton>
    );
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  const isCompact = !isLargeText && report.items.length <= MAX_COMPACT_DAY_COUNT;
  return (
    <View className="gap-2.5" style={{ opacity: query.isPlaceholderData ? 0.5 : 1 }}>
      <RefreshError query={query} />
      <MetricCard report={report} metric="views" color="accent" />
      <View className={isCompact ? 'flex-row gap-2.5' : 'gap-2.5'}>
        <MetricCard report={report} metric="contactClicks" color="info" isCompact={isCompact} />
        <MetricCard report={report} metric="quoteRequests" color="success" isCompact={isCompact} />
      </View>
      <Text variant="caption" className="px-1">
        {t('reports.note', { count: report.items.length })}
      </Text>
    </View>
  );
}

export function Reports() {
  const { t } = useTranslation('network');
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useReport(dayCount);
  return (
    <Section title={t('reports.title')}>
      <SegmentedControl
        label={t('reports.period')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t('reports.days', { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <ReportCards query={query} />
    </Section>
  );
}
