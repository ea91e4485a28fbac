const { createMember } = require('../support/members');
const { buildLine, createDraft, createSentQuote, uploadLogo } = require('../support/sales');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

// A4 less the page margins, in CSS pixels.
test.use({ viewport: { width: 688, height: 994 } });

const LONG_LINES = [
  buildLine('9999999.99', { description: 'lace trim '.repeat(50) }),
  buildLine('10', { description: 'W'.repeat(200) }),
  ...Array.from({ length: 38 }, () => buildLine('10')),
];

async function openDocument(page, items, logoSize) {
  const member = await createMember();
  if (logoSize) await uploadLogo(page, member, logoSize);
  const { id } = await createDraft(member, { items });
  await page.setExtraHTTPHeaders({ Authorization: `Bearer ${member.token}` });
  await page.emulateMedia({ media: 'print' });
  await page.goto(`${API_URL}/quotes/${id}/document`);
}

async function countPdfPages(page) {
  const pdf = await page.pdf({ format: 'A4' });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('a one-line quote is one page', async ({ page }) => {
  await openDocument(page, [buildLine('10')]);

  expect(await countPdfPages(page)).toBe(1);
});

test('long lines stay inside their cells and the page', async ({ page }) => {
  await openDocument(page, LONG_LINES);

  const overflowingTexts = await page
    .locator('html, td')
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.scrollWidth > element.clientWidth)
        .map((element) => element.textContent),
    );

  expect(overflowingTexts).toEqual([]);
});

test('a quote of several pages has a repeating header and one total', async ({ page }) => {
  await openDocument(page, LONG_LINES);

  expect(await countPdfPages(page)).toBeGreaterThan(1);
  await expect(page.locator('thead')).toHaveCSS('display', 'table-header-group');
  await expect(page.getByText('Total', { exact: true })).toHaveCount(1);
});

test('the client’s page fits a small phone with the largest amounts', async ({ page }) => {
  const items = [...LONG_LINES, buildLine('0.5', { qty: '99999999.9999' })];
  const { clientUrl } = await createSentQuote(await createMember(), { items });
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(clientUrl);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('a wide logo keeps its aspect ratio', async ({ page }) => {
  await openDocument(page, [buildLine('10')], { width: 600, height: 200 });

  const { width, height } = await page.locator('.quote-logo').boundingBox();

  expect(width / height).toBeCloseTo(3);
});
