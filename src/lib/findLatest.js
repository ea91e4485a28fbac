/** The current copy of `record` in `records`, or `record` itself if it is null or has left them. */
export function findLatest(records, record) {
  return records?.find(({ id }) => id === record?.id) ?? record;
}
