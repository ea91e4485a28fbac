import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const isInline = Platform.OS === 'ios';

/** A function with a constant identity that calls the latest `callback`. */
function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}

function Picker({ value, minimumDate, maximumDate, accentColor, onChange, onDismiss }) {
  // On Android, a change of either handler resets the open dialog's selection to `value`.
  const handleValueChange = useStableCallback((event, date) => onChange(date));
  const handleDismiss = useStableCallback(onDismiss);
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** iOS draws a calendar in place; Android opens its own dialog. */
export const datePicker = { Picker, isInline };
