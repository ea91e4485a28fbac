import { parseCalendarDate, parseTime, toCalendarDate, toTime } from '../../src/lib/dates';

const STYLE = { padding: 14, borderRadius: 14, font: '18px Inter_500Medium', width: '100%' };
const MODES = {
  date: { label: 'Date picker', format: toCalendarDate, parse: parseCalendarDate },
  time: { label: 'Time picker', format: toTime, parse: parseTime },
};

function Picker({ mode = 'date', value, minimumDate, maximumDate, onChange }) {
  const { label, format, parse } = MODES[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      style={STYLE}
      defaultValue={format(value)}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={({ target }) => target.value && onChange(parse(target.value))}
    />
  );
}

export const datePicker = { Picker, isInline: true };
