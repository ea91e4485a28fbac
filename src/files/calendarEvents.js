import { addMinutes } from 'date-fns/addMinutes';

import { buildRemoteFile } from './uploads';

/** `path` serves the same event as an `.ics` file. Without `durationMinutes`, it lasts all day. */
export function addCalendarEvent(calendar, { path, title, notes = '', start, durationMinutes }) {
  return calendar.addEvent({
    file: buildRemoteFile({ path, name: `${title}.ics`, mime: 'text/calendar' }),
    title,
    notes,
    startDate: start,
    endDate: addMinutes(start, durationMinutes ?? 0),
    allDay: !durationMinutes,
  });
}
