import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { Text } from '../../../ui/content/Text';
import { Touchable } from '../../../ui/controls/Touchable';
import { mergeClasses } from '../../../ui/theme';

const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

/** A pair of bars for each of `months`. A tap selects one. */
export function MonthChart({ months, selectedMonth, currency, onSelect }) {
  const { t } = useTranslation('money');
  const amounts = months.flatMap((totals) => [totals.receivedAmount, totals.expenseAmount]);
  const maxAmount = Math.max(1, ...amounts.map(Number));
  const getBarStyle = (amount) => ({
    height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * Number(amount)) / maxAmount),
  });

  return (
    <View role="radiogroup" aria-label={t('chooseMonth')} className="-mx-1 my-2 flex-row">
      {months.map(({ month, receivedAmount, expenseAmount }) => (
        <Touchable
          key={month}
          role="radio"
          aria-checked={month === selectedMonth}
          onPress={() => onSelect(month)}
          className="flex-1 items-center gap-1"
        >
          <View
            role="img"
            aria-label={t('chartMonth', {
              month: formatDate(month, 'monthYear'),
              received: currency.format(receivedAmount),
              spent: currency.format(expenseAmount),
            })}
            className={mergeClasses(
              'flex-row items-end gap-0.5',
              month !== selectedMonth && 'opacity-50',
            )}
            style={{ height: CHART_HEIGHT }}
          >
            <View className="w-2 rounded-full bg-cost-profit" style={getBarStyle(receivedAmount)} />
            <View className="w-2 rounded-full bg-accent" style={getBarStyle(expenseAmount)} />
          </View>
          <Text
            aria-hidden
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className={
              month === selectedMonth ? 'font-bold text-on-inverse' : 'text-on-inverse-secondary'
            }
          >
            {formatDate(month, 'narrowMonth')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
