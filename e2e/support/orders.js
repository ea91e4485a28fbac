const { getButton } = require('./actions');
const { buildLine, createSentQuote, getDate, getModalButton } = require('./sales');
const { expect } = require('./test');

/** Record the amount that the payment sheet's `shortcut` chip fills in. */
async function recordShortcutPayment(page, shortcut) {
  await getButton(page, 'Record payment').click();
  await getModalButton(page, shortcut).click();
  await getModalButton(page, 'Record payment').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** An order in production, with a paid deposit, three instalments and a fitting. */
async function createScheduledOrder(member, firstLineFields) {
  const quote = await createSentQuote(member, {
    clientContact: '+55 11 90000-0123',
    items: [
      buildLine('1840', { description: 'A-line gown', ...firstLineFields }),
      buildLine('350'),
    ],
    shipping: '20',
    taxPct: '5',
    depositPct: '30',
  });
  const { id } = await member.api.post(`/quotes/${quote.id}/accept`, { dueDate: getDate(69) });
  const path = `/orders/${id}`;
  await member.api.patch(path, { status: 'in_production' });
  await member.api.put(`${path}/instalments`, { count: 3, firstDueOn: getDate(5) });
  await member.api.post(`${path}/payments`, { amount: '696.15', method: 'card' });
  const fitting = { title: 'First fitting', startsOn: getDate(20), startTime: '10:00' };
  return member.api.post(`${path}/appointments`, fitting);
}

module.exports = { createScheduledOrder, recordShortcutPayment };
