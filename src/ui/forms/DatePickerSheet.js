import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/context';
import { parseCalendarDate, toCalendarDate } from '../../lib/dates';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import { useColors } from '../theme';

/** iOS displays the nearest allowed date for one out of range, without reporting a change. */
function getInitialDate(value, minimumDate, maximumDate) {
  const date = value || minimumDate || toCalendarDate(new Date());
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

function InlinePicker({ Picker, pickerProps, onSelect }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(pickerProps.value);
  return (
    <>
      <View className="items-center">
        <Picker {...pickerProps} value={date} onChange={setDate} />
      </View>
      <Button title={t('actions.done')} onPress={() => onSelect(date)} />
    </>
  );
}

/** The platform's date picker. Every date is a `YYYY-MM-DD` string; `value` may be empty. */
export function DatePickerSheet({
  visible,
  title,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}) {
  const { Picker, isInline } = useAdapters().datePicker;
  const colors = useColors();
  const pickerProps = {
    value: parseCalendarDate(getInitialDate(value, minimumDate, maximumDate)),
    minimumDate: minimumDate && parseCalendarDate(minimumDate),
    maximumDate: maximumDate && parseCalendarDate(maximumDate),
    accentColor: colors['accent-text'],
    onDismiss: onClose,
  };

  function selectDate(date) {
    onClose();
    onChange(toCalendarDate(date));
  }

  if (!isInline) return visible ? <Picker {...pickerProps} onChange={selectDate} /> : null;
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <InlinePicker Picker={Picker} pickerProps={pickerProps} onSelect={selectDate} />
    </Sheet>
  );
}
