import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../lib/dates';
import { Text } from '../content/Text';
import { IconButton } from '../controls/Button';
import { Chip } from '../controls/Chip';

/** Months are `YYYY-MM`. Those after `maximumMonth` are disabled. */
export function MonthPicker({ initialYear, value, maximumMonth, onChange }) {
  const { t } = useTranslation();
  const [year, setYear] = useState(initialYear);
  const months = Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`,
  );
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t('actions.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading">{year}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('actions.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {months.map((month) => (
          <Chip
            key={month}
            label={formatDate(month, 'shortMonth')}
            aria-label={`${formatDate(month, 'shortMonth')} ${year}`}
            isSelected={month === value}
            disabled={month > maximumMonth}
            className="min-w-[20%] grow justify-center"
            onPress={() => onChange(month)}
          />
        ))}
      </View>
    </>
  );
}
