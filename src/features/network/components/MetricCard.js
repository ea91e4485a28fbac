import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { formatNumber } from '../../../lib/money';
import { Card } from '../../../ui/content/Card';
import { Text } from '../../../ui/content/Text';
import { findPeak, isWeekPeriod, selectLabelledPoints } from '../reportRules';
import { ChangeBadge } from './ChangeBadge';
import { MetricChart } from './MetricChart';

function AxisLabels({ points }) {
  return (
    <View className="flex-row justify-between">
      {selectLabelledPoints(points).map(({ day }) => (
        <Text key={day} variant="caption" maxFontSizeMultiplier={1.3}>
          {formatDate(day, isWeekPeriod(points) ? 'weekday' : 'shortDayMonth')}
        </Text>
      ))}
    </View>
  );
}

/** One metric of `report`. A screen reader gets the card as one image with a text summary. */
export function MetricCard({ report, metric, color, isCompact = false }) {
  const { t } = useTranslation('network');
  const points = report.items.map((item) => ({ day: item.day, value: item[metric] }));
  const total = report.totals[metric];
  const previousTotal = report.previousTotals[metric];
  const name = t(`reports.${metric}`);
  const peak = findPeak(points);
  const summary = [
    t('reports.summary', { name, total, previousTotal, dayCount: points.length }),
    total && t('reports.peak', { day: formatDate(peak.day, 'dayMonth'), value: peak.value }),
  ];

  return (
    <Card
      accessible
      role="img"
      aria-label={summary.filter(Boolean).join(' ')}
      className={isCompact ? 'flex-1 justify-between gap-1 pb-3' : 'gap-1 pb-3'}
    >
      <View>
        <Text variant="small">{name}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="title">{formatNumber(total)}</Text>
          <ChangeBadge total={total} previousTotal={previousTotal} />
        </View>
      </View>
      {/* The key clears the selected point when the period changes. */}
      <MetricChart key={points.length} points={points} color={color} height={isCompact ? 52 : 88} />
      {isCompact ? null : <AxisLabels points={points} />}
    </Card>
  );
}
