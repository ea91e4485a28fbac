import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { Text } from '../../../ui/content/Text';
import { IconButton } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { getDueRanges, isMonthFilter } from '../orderRules';

function MonthPicker({ initialYear, value, onChange }) {
  const { t } = useTranslation('orders');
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
          label={t('due.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading">{year}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('due.nextYear')}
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
            className="grow basis-1/5 justify-center"
            onPress={() => onChange(month)}
          />
        ))}
      </View>
    </>
  );
}

/** `value` is a key of `getDueRanges`, or a month as `YYYY-MM`. */
export function DueFilterSheet({ visible, value, onChange, onClose }) {
  const { t } = useTranslation('orders');
  const today = useToday();

  function selectMonth(month) {
    onChange(month);
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('due.title')} onClose={onClose}>
      <ActionList
        onClose={onClose}
        actions={Object.keys(getDueRanges(today)).map((filter) => ({
          title: t(`due.${filter}`),
          isSelected: filter === value,
          onPress: () => onChange(filter),
        }))}
      />
      <MonthPicker
        initialYear={Number((isMonthFilter(value) ? value : today).slice(0, 4))}
        value={value}
        onChange={selectMonth}
      />
    </Sheet>
  );
}
