import { getDueGroup, getUnpaidDeposit, sortByDueGroup } from './orderRules';

const WEDNESDAY = '2027-03-10';

function buildOrder(fields) {
  return { status: 'received', total: '200.00', paid: '0.00', dueDate: WEDNESDAY, ...fields };
}

test.each([
  [{ dueDate: '2027-03-09' }, 'overdue'],
  [{ dueDate: WEDNESDAY }, 'thisWeek'],
  [{ dueDate: '2027-03-14' }, 'thisWeek'],
  [{ dueDate: '2027-03-15' }, 'later'],
  [{ dueDate: '2027-03-01', status: 'delivered' }, 'unpaid'],
  [{ dueDate: '2027-03-01', status: 'delivered', paid: '200.00' }, 'closed'],
  [{ dueDate: '2027-03-01', status: 'cancelled' }, 'closed'],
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

test.each([
  [{ deposit: '100.00', paid: '30.00' }, '70.00'],
  [{ deposit: '100.00', paid: '100.00' }, null],
  [{ deposit: '250.00' }, null],
  [{ deposit: null }, null],
])('the unpaid deposit of %j is %s', (fields, expectedAmount) => {
  expect(getUnpaidDeposit(buildOrder(fields))).toBe(expectedAmount);
});
