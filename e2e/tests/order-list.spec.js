const { getButton } = require('../support/actions');
const { createMember, openApp } = require('../support/members');
const { createOrder, getDate } = require('../support/sales');
const { expect, test } = require('../support/test');

let member;
test.beforeEach(async () => {
  member = await createMember();
});

test('the due-date filter narrows the list', async ({ page }) => {
  await createOrder(member, { clientName: 'Rita', dueDate: getDate(-2) });
  await createOrder(member);
  await openApp(page, member, '/orders');
  await expect(getButton(page, /Cathedral veil/)).toHaveCount(2);

  await getButton(page, 'Filter by due date').click();
  await getButton(page, 'Due before today').click();

  await expect(getButton(page, /Cathedral veil/)).toHaveText([/Rita/]);
});

test('the tab counts follow the due-date filter', async ({ page }) => {
  await createOrder(member, { dueDate: getDate(-2) });
  await createOrder(member);
  await openApp(page, member, '/orders');

  await getButton(page, 'Filter by due date').click();
  await getButton(page, 'Due before today').click();

  await expect(page.getByRole('tab', { name: /^Active/ })).toHaveText(/1$/);
});

test('the due-date filter reaches a month of next year', async ({ page }) => {
  const year = new Date().getFullYear() + 1;
  await createOrder(member, { clientName: 'Rita', dueDate: `${year}-06-30` });
  await createOrder(member);
  await openApp(page, member, '/orders');
  await getButton(page, 'Filter by due date').click();
  await getButton(page, 'Next year').click();

  await getButton(page, `Jun ${year}`).click();

  await expect(getButton(page, /Cathedral veil/)).toHaveText([/Rita/]);
});
