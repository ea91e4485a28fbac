import { parseCalendarDate, toCalendarDate } from '../../src/lib/dates';

const STYLE = { padding: 14, borderRadius: 14, font: '18px Inter_500Medium', width: '100%' };

function Picker({ value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      style={STYLE}
      defaultValue={toCalendarDate(value)}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={({ target }) => target.value && onChange(parseCalendarDate(target.value))}
    />
  );
}

export const datePicker = { Picker, isInline: true };
