const { capture, expect } = require('./screenshots');

const DESKTOP_SIZE = { width: 1100, height: 760 };

/** Capture a server-rendered page as `<name>-phone`, and as `name` at desktop size. */
async function captureBothSizes(page, name, options) {
  const phoneSize = page.viewportSize();
  await capture(page, `${name}-phone`, options);
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(pageWidth, `scroll width: ${name}`).toBeLessThanOrEqual(phoneSize.width);
  await page.setViewportSize(DESKTOP_SIZE);
  await capture(page, name, options);
  await page.setViewportSize(phoneSize);
}

module.exports = { captureBothSizes };
