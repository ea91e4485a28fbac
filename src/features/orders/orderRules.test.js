import { getDueGroup, getDueRange, sortByDueGroup } from './orderRules';

const WEDNESDAY = '2027-03-10';

function buildOrder(fields) {
  return { status: 'received', balance: '200.00', dueDate: WEDNESDAY, ...fields };
}

test.each([
  [{ dueDate: '2027-03-09' }, 'overdue'],
  [{ dueDate: WEDNESDAY }, 'thisWeek'],
  [{ dueDate: '2027-03-14' }, 'thisWeek'],
  [{ dueDate: '2027-03-15' }, 'later'],
  [{ dueDate: '2027-03-01', status: 'delivered' }, 'unpaid'],
  [{ dueDate: '2027-03-01', status: 'delivered', balance: '0.00' }, 'closed'],
  [{ dueDate: '2027-03-01', status: 'cancelled', balance: '0.00' }, 'closed'],
])('groups %j as %s', (fields, expectedGroup) => {
  expect(getDueGroup(buildOrder(fields), WEDNESDAY)).toBe(expectedGroup);
});

test('on Sunday, the next day belongs to a later week', () => {
  expect(getDueGroup(buildOrder({ dueDate: '2027-03-15' }), '2027-03-14')).toBe('later');
});

test('sorts unpaid deliveries after the work in progress', () => {
  const [delivered, received] = [buildOrder({ status: 'delivered' }), buildOrder()];

  expect(sortByDueGroup([delivered, received], WEDNESDAY)).toEqual([received, delivered]);
});

test('a month filter runs to the last day of that month', () => {
  expect(getDueRange('2028-02', WEDNESDAY)).toEqual({ dueFrom: '2028-02-01', dueTo: '2028-02-29' });
});
