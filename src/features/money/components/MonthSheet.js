import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addCalendarMonths, formatDate } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { Text } from '../../../ui/content/Text';
import { IconButton } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { Sheet } from '../../../ui/overlays/Sheet';

const FIRST_YEAR = 2001;

function MonthGrid({ value, onChange }) {
  const { t } = useTranslation('money');
  const today = useToday();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) =>
    addCalendarMonths(`${year}-01-01`, index),
  );
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          label={t('previousYear')}
          disabled={year <= FIRST_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="heading">{year}</Text>
        <IconButton
          icon={ChevronRight}
          label={t('nextYear')}
          disabled={`${year + 1}` > today}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {months.map((month) => (
          <Chip
            key={month}
            label={formatDate(month, 'shortMonth')}
            isSelected={month === value}
            disabled={month > today}
            onPress={() => onChange(month)}
            className="min-h-11 grow basis-[30%] justify-center"
          />
        ))}
      </View>
    </>
  );
}

/** `value` is the first day of a month. */
export function MonthSheet({ visible, value, onChange, onClose }) {
  const { t } = useTranslation('money');

  function selectMonth(month) {
    onChange(month);
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('chooseMonth')} onClose={onClose}>
      <MonthGrid value={value} onChange={selectMonth} />
    </Sheet>
  );
}
