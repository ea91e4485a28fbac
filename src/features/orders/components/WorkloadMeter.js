import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../lib/money';
import { ProgressBar } from '../../../ui/content/ProgressBar';
import { Text } from '../../../ui/content/Text';

/** A list heading's making time, against `availableHours` if the member has set hers. */
export function WorkloadMeter({ minutes, availableHours }) {
  const { t } = useTranslation('orders');
  if (minutes === 0) return null;
  const hours = Math.ceil(minutes / 6) / 10;
  const isOverbooked = Boolean(availableHours) && hours > availableHours;
  const text = t(availableHours ? 'workload.hoursOf' : 'workload.hours', {
    hours: formatNumber(hours),
    available: formatNumber(availableHours ?? 0),
  });
  return (
    <View className="flex-row items-center gap-2.5 pr-1">
      <Text variant="small" className={isOverbooked && 'font-bold text-danger'}>
        {text}
      </Text>
      {availableHours ? (
        <ProgressBar
          value={hours / availableHours}
          label={t(isOverbooked ? 'workload.overbooked' : 'workload.booked')}
          tone={isOverbooked ? 'danger' : 'success'}
          className="w-16"
        />
      ) : null}
    </View>
  );
}
