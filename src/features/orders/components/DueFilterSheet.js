import { useTranslation } from 'react-i18next';

import { useToday } from '../../../session/store';
import { MonthPicker } from '../../../ui/forms/MonthPicker';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { Sheet } from '../../../ui/overlays/Sheet';
import { getDueRanges, isMonthFilter } from '../orderRules';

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
