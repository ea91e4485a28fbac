const { AxeBuilder } = require('@axe-core/playwright');

const { listTranslations } = require('./languages');
const { failRequests, stallRequests } = require('./requests');
const { expect, test: baseTest } = require('./test');
const { applyTextScale } = require('./textScale');
const { translateTexts } = require('./textTranslation');

const SCREEN_WIDTH = process.env.SCREEN_WIDTH ?? 390;
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const SCREEN_LANGUAGE = process.env.SCREEN_LANGUAGE ?? 'en';
const IS_TRANSLATED = SCREEN_LANGUAGE !== 'en';
const TRANSLATIONS = IS_TRANSLATED ? listTranslations(SCREEN_LANGUAGE) : [];
const COLOR_SCHEMES = process.env.COLOR_SCHEME ? [process.env.COLOR_SCHEME] : ['dark', 'light'];
const OUTPUT_DIRECTORY = `screenshots/${SCREEN_LANGUAGE}-${SCREEN_WIDTH}-wide-${TEXT_SCALE}x-text`;
const PHONE_INSETS = { top: 47, bottom: 34 };

/** Resolve once images have loaded and two frames in a row have the same layout. */
function waitUntilSettled(page) {
  return page.waitForFunction(
    () => {
      const positions = [...document.querySelectorAll('[role], img')]
        .map((element) => element.getBoundingClientRect().top)
        .join();
      const isStable = positions === window.previousPositions;
      window.previousPositions = positions;
      const isAnimating = document
        .getAnimations()
        .some(
          (animation) =>
            animation.playState === 'running' &&
            animation.effect.getTiming().iterations !== Infinity,
        );
      const areImagesLoaded = [...document.images].every(
        (image) => image.complete || image.loading === 'lazy',
      );
      return isStable && !isAnimating && areImagesLoaded;
    },
    null,
    { polling: 250 },
  );
}

async function findSeriousViolations(page) {
  // A phone scrolls by touch, and has no need for a scroll view to take the keyboard focus.
  const options = { iframes: false, rules: { 'scrollable-region-focusable': { enabled: false } } };
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options(options).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
}

/** Resolve to the previous language. The specs find elements by their English names. */
function changeLanguage(page, language) {
  return page.evaluate(async (newLanguage) => {
    const previousLanguage = globalThis.i18n?.language;
    if (previousLanguage !== newLanguage) await globalThis.i18n?.changeLanguage(newLanguage);
    return previousLanguage;
  }, language);
}

/** The remaining English texts are translated only for the image; axe checks the page as rendered. */
async function saveScreenshot(page, options) {
  const frames = IS_TRANSLATED ? page.frames() : [];
  const restoreHandles = await Promise.all(
    frames.map((frame) => frame.evaluateHandle(translateTexts, TRANSLATIONS)),
  );
  await page.evaluate(applyTextScale, TEXT_SCALE);
  await waitUntilSettled(page);
  await page.screenshot(options);
  for (const handle of restoreHandles) await handle.evaluate((restoreTexts) => restoreTexts());
}

/** Save `<name>-light.png` and `<name>-dark.png`, and check each with axe. */
async function capture(page, name, options = {}) {
  const previousLanguage = IS_TRANSLATED && (await changeLanguage(page, SCREEN_LANGUAGE));
  // Chromium can drop the change event of a media query that a render is reading.
  await waitUntilSettled(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const path = `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png`;
    await saveScreenshot(page, { path, ...options });
    expect.soft(await findSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }
  if (IS_TRANSLATED) await changeLanguage(page, previousLanguage);
}

const test = baseTest.extend({
  page: async ({ page, context }, provideFixture) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    // Read by dev/browser/fontScale.js.
    await context.addInitScript(`globalThis.fontScale = ${TEXT_SCALE}`);
    // A reload starts without the stored cache, so that it shows the loading and error states.
    await page.addInitScript(() => window === top && localStorage.removeItem('cache.queryCache'));
    await provideFixture(page);
  },
});

module.exports = {
  capture,
  expect,
  failRequests,
  stallRequests,
  test,
};
