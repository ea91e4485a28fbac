import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrency } from '../../../lib/money';
import { AmountCard, Card } from '../../../ui/content/Card';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';
import { mergeClasses } from '../../../ui/theme';
import { MonthChart } from './MonthChart';

function LegendFigure({ label, value, dotClassName }) {
  return (
    <View className="grow">
      <View className="flex-row items-center gap-1.5">
        <View className={mergeClasses('h-2 w-2 rounded-full', dotClassName)} />
        <Text variant="caption" className="text-on-inverse-secondary">
          {label}
        </Text>
      </View>
      <Text variant="strong" isTabular className="text-on-inverse">
        {value}
      </Text>
    </View>
  );
}

function GoalCard({ report: { netAmount, goalAmount }, currency }) {
  const { t } = useTranslation('money');
  const share = Math.max(0, Number(netAmount) / Number(goalAmount));
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">{t('goal.title')}</Text>
        <Text variant="small">
          {t('goal.progress', {
            percentage: Math.floor(share * 100),
            goal: currency.format(goalAmount),
          })}
        </Text>
      </View>
      <ProgressBar value={share} label={t('goal.title')} tone="success" />
    </Card>
  );
}

/** @param {{report: import('../../../api/schema').components['schemas']['MoneyReport']}} props */
export function MonthOverview({ report, onSelectMonth }) {
  const { t } = useTranslation('money');
  const currency = getCurrency(report);
  const { format } = currency;
  return (
    <>
      <AmountCard overline={t('left')} amount={format(report.netAmount)}>
        <MonthChart
          months={report.months}
          selectedMonth={report.month}
          currency={currency}
          onSelect={onSelectMonth}
        />
        <View className="flex-row flex-wrap gap-x-3 gap-y-1.5">
          <LegendFigure
            label={t('received')}
            value={format(report.receivedAmount)}
            dotClassName="bg-cost-profit"
          />
          <LegendFigure
            label={t('spent')}
            value={format(report.expenseAmount)}
            dotClassName="bg-accent"
          />
          <LegendFigure
            label={t('owed')}
            value={format(report.owedAmount)}
            dotClassName="bg-cost-fee"
          />
        </View>
        {Number(report.taxAmount) === 0 ? null : (
          <Text variant="caption" className="mt-1 text-on-inverse-secondary">
            {t('taxNote', { amount: format(report.taxAmount) })}
          </Text>
        )}
      </AmountCard>
      {Number(report.goalAmount) > 0 ? <GoalCard report={report} currency={currency} /> : null}
    </>
  );
}
