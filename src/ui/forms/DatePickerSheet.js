import { parseCalendarDate, toCalendarDate } from '../../lib/dates';
import { PickerSheet } from './PickerSheet';

/** iOS displays the nearest allowed date for one out of range, without reporting a change. */
function getInitialDate(value, minimumDate, maximumDate) {
  const date = value || minimumDate || toCalendarDate(new Date());
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** The platform's date picker. Every date is a `YYYY-MM-DD` string; `value` may be empty. */
export function DatePickerSheet({ value, minimumDate, maximumDate, onChange, ...props }) {
  return (
    <PickerSheet
      {...props}
      value={parseCalendarDate(getInitialDate(value, minimumDate, maximumDate))}
      minimumDate={minimumDate && parseCalendarDate(minimumDate)}
      maximumDate={maximumDate && parseCalendarDate(maximumDate)}
      onChange={(date) => onChange(toCalendarDate(date))}
    />
  );
}
