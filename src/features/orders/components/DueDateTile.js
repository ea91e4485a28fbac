import { DateTile } from '../../../ui/content/DateTile';

const TONES_BY_GROUP = { overdue: 'danger', thisWeek: 'accent' };

export function DueDateTile({ date, group }) {
  return <DateTile date={date} tone={TONES_BY_GROUP[group]} />;
}
