import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { getDateLocale } from '../../i18n/i18n';
import { useStableCallback } from '../../lib/useStableCallback';

const isInline = Platform.OS === 'ios';
const INLINE_DISPLAYS = { date: 'inline', time: 'spinner' };

function Picker({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
  onDismiss,
}) {
  // On Android, a change of either handler resets the open dialog's selection to `value`.
  const handleValueChange = useStableCallback((event, date) => onChange(date));
  const handleDismiss = useStableCallback(onDismiss);
  return (
    <DateTimePicker
      mode={mode}
      display={isInline ? INLINE_DISPLAYS[mode] : 'default'}
      locale={getDateLocale()}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** iOS draws its picker in place; Android opens its own dialog. */
export const datePicker = { Picker, isInline };
