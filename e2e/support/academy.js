const { getButton } = require('./actions');
const { createMember, openApp } = require('./members');
const { expect } = require('./test');

const VIDEO_PATH = 'dev/demo/courses/hourly-rate.mp4';
const VIDEO_LESSON_TITLE = 'What your hour is worth';

/** Open a lesson of the demo data's first course as a new member, and return that member. */
async function openDemoLesson(page, title) {
  const member = await createMember();
  await openApp(page, member, '/academy');
  await getButton(page, /^Pricing with confidence/).click();
  await getButton(page, new RegExp(`^${title}`)).click();
  await expect(getLessonPage(page).getByRole('heading', { name: title })).toBeVisible();
  return member;
}

function getLessonPage(page) {
  return page.frameLocator('iframe');
}

async function waitForVideo(page) {
  await page.waitForFunction(() => document.querySelector('video')?.readyState >= 3);
  return page.locator('video');
}

/** Play from `seconds`. With `shouldPause`, stop there instead. */
async function seekVideo(page, seconds, { shouldPause = false } = {}) {
  const video = await waitForVideo(page);
  await video.evaluate(
    async (element, options) => {
      await element.play();
      element.currentTime = options.seconds;
      if (options.shouldPause) element.pause();
    },
    { seconds, shouldPause },
  );
}

module.exports = {
  getLessonPage,
  openDemoLesson,
  seekVideo,
  VIDEO_LESSON_TITLE,
  VIDEO_PATH,
  waitForVideo,
};
