import { formatDate } from '../../lib/dates';

export function formatMuteEnd(timestamp) {
  return formatDate(timestamp, 'd MMMM, H:mm');
}
