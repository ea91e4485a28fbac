import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const isInline = Platform.OS === 'ios';

function Picker({ value, minimumDate, maximumDate, accentColor, onChange, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

/** iOS draws a calendar in place; Android opens its own dialog. */
export const datePicker = { Picker, isInline };
