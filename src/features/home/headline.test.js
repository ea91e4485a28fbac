import { selectStatusLine } from './headline';

test('overdue orders take priority over those due this week', () => {
  const home = { orders: { overdueCount: 2, dueThisWeekCount: 1 } };

  expect(selectStatusLine(home)).toEqual({ key: 'overdue', count: 2 });
});
