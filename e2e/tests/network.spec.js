const { getButton, getField, getText, openTab, waitForSystemCall } = require('../support/actions');
const { followLink } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { getChart, publishShowcase, sendQuoteRequest, visitPage } = require('../support/showcase');
const { expect, test } = require('../support/test');

const CHART_NAMES = ['Views', 'Contact clicks', 'Quote requests'];

/** The number of distinct x positions on the line of each chart. */
function countLinePoints(page) {
  return Promise.all(
    CHART_NAMES.map(async (name) => {
      const line = getChart(page, name).getByTestId('metric-chart').locator('path[fill="none"]');
      return new Set((await line.getAttribute('d')).match(/(?<=[ML] ?)[\d.]+/g)).size;
    }),
  );
}

async function getTotals(member) {
  return (await member.api.get('/showcase/stats?days=7')).totals;
}

test('acceptance check 12: switching from 30 to 7 days shows 7 points', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/network');
  await expect.poll(() => countLinePoints(page)).toEqual([30, 30, 30]);

  await openTab(page, '7 days');

  await expect.poll(() => countLinePoints(page)).toEqual([7, 7, 7]);
  await expect(page.getByTestId('chart-marker')).toHaveCount(21);
});

test('touching a chart shows the value of that day', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/network');
  await openTab(page, '7 days');
  await expect(getChart(page, 'Views')).toHaveAccessibleName(/last 7 days/);

  await getChart(page, 'Views').getByTestId('metric-chart').click();

  await expect(getText(page, /^\w{3} \d+ · 51$/)).toBeVisible();
});

test('a visit and a contact click count once, and a reload does not', async ({
  page,
  playwright,
}) => {
  const member = await createMember();
  const url = await publishShowcase(playwright, member);

  await visitPage(page, url);
  await visitPage(page, url);
  await Promise.all([page.waitForResponse(/contact_clicks/), followLink(page, 'Contact')]);

  expect(await getTotals(member)).toEqual({ views: 1, contactClicks: 1, quoteRequests: 0 });
});

test('visits from the browser that View opened are not counted', async ({ page, playwright }) => {
  const member = await createMember();
  const url = await publishShowcase(playwright, member);
  await openApp(page, member, '/network');
  await getButton(page, /Ateliê Rosa/).click();
  const { argument: ownerUrl } = await waitForSystemCall(page);

  await visitPage(page, ownerUrl);
  await visitPage(page, url);

  expect((await getTotals(member)).views).toBe(0);
});

test('a request becomes a draft quote in one tap', async ({ page, playwright }) => {
  const member = await createMember();
  await page.goto(`${await publishShowcase(playwright, member)}/request`);
  await sendQuoteRequest(page);
  await openApp(page, member, '/network');
  await getButton(page, /1 new quote request/).click();
  await getButton(page, /Beatriz Alves/).click();

  await getButton(page, 'Create draft quote').click();

  await expect(page).toHaveURL(/\/quotes\/[\w-]+$/);
  await expect(getText(page, /A veil for June/)).toBeVisible();
});

test('converting a request without Quotes shows the upgrade notice', async ({
  page,
  playwright,
}) => {
  const member = await createMember({ modules: ['network'] });
  await page.goto(`${await publishShowcase(playwright, member)}/request`);
  await sendQuoteRequest(page);
  await openApp(page, member, '/network/requests');
  await getButton(page, /Beatriz Alves/).click();

  await getButton(page, 'Create draft quote').click();

  await expect(getText(page, /^Unlock/)).toBeVisible();
});

test('publishing in the editor updates the Network screen', async ({ page }) => {
  await openApp(page, await createMember(), '/network');
  await getButton(page, 'Set up and publish').click();
  const editor = page.frameLocator('iframe');
  await getField(editor, 'What you make').fill('Quilts');
  await getField(editor, 'Contact').fill('+1 555 010 0100');

  await getButton(editor, 'Publish').click();
  await expect(editor.getByRole('status')).toContainText('Anyone with the link');
  await getButton(page, 'Close').click();

  await expect(getButton(page, /Quilts/)).toBeVisible();
  await expect(getButton(page, 'Share showcase')).toBeVisible();
});
