const {
  getLessonPage,
  openDemoLesson,
  seekVideo,
  VIDEO_LESSON_TITLE,
} = require('../support/academy');
const { getButton, getField, getText } = require('../support/actions');
const { followLink, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { captureBothSizes } = require('../support/pageScreenshots');
const { capture, expect, failRequests, stallRequests, test } = require('../support/screenshots');
const { API_URL } = require('../support/servers');

const LONG_TITLE =
  'Hand-finished buttonholes, bound edges and invisible hems for heavy winter coats';

function editCourseList(page, editList) {
  return page.route(`${API_URL}/courses`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editList(await response.json()) });
  });
}

// `capture` starts in dark mode, and Chromium can drop a change of mode during a render.
test.use({ colorScheme: 'dark' });

test('courses', async ({ page }) => {
  await openApp(page, await startSession('marina'), '/academy');
  await expect(getText(page, '3 of 8 lessons')).toBeVisible();
  await capture(page, 'academy/courses');
  await getButton(page, /^Pricing with confidence/).click();
  await expect(getText(page, 'Up next')).toBeVisible();
  await capture(page, 'academy/course');
  await getButton(page, 'Back').click();
  await getButton(page, /^Selling at craft fairs/).click();
  await expect(getText(page, 'After the fair')).toBeVisible();
  await capture(page, 'academy/course-completed');
  await getButton(page, /^After the fair/).click();
  await expect(getLessonPage(page).getByRole('heading')).toBeVisible();
  await capture(page, 'academy/last-lesson');
  await getButton(page, 'Back to the course').click();
  await expect(getText(page, 'Is this fair worth it?')).toBeVisible();
});

test('text lesson', async ({ page }) => {
  await openDemoLesson(page, 'Cost is not price');
  await capture(page, 'academy/text-lesson');
});

test('completed and offline lessons', async ({ page, context }) => {
  await openDemoLesson(page, 'Count every material');
  await expect(getLessonPage(page).getByRole('img')).toHaveJSProperty('complete', true);
  await getLessonPage(page).getByRole('separator').scrollIntoViewIfNeeded();
  await expect(getText(page, 'Lesson complete')).toBeVisible();
  await capture(page, 'academy/lesson-completed');
  await getButton(page, 'Next lesson').click();
  await getLessonPage(page).getByRole('link').waitFor();
  await context.setOffline(true);
  await capture(page, 'academy/lesson-offline');
});

test('video lesson', async ({ page }) => {
  const member = await openDemoLesson(page, VIDEO_LESSON_TITLE);
  await seekVideo(page, 14, { shouldPause: true });
  await capture(page, 'academy/video-lesson');

  const { videoUrl } = await member.api.get(new URL(page.url()).pathname.replace('/academy', ''));
  await failRequests(page, videoUrl);
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await getLessonPage(page).getByRole('heading').waitFor();
  await capture(page, 'academy/video-error');
});

test('academy states', async ({ page }) => {
  const lengthenTitle = (course) => ({ ...course, title: LONG_TITLE, coverUrl: null });
  await editCourseList(page, (list) => ({
    ...list,
    items: list.items.map(lengthenTitle),
    currentCourse: lengthenTitle(list.currentCourse),
  }));
  await openApp(page, await createMember(), '/academy');
  await expect(getButton(page, /^Start · Lesson 1/)).toBeVisible();
  await capture(page, 'academy/long-titles');

  await editCourseList(page, (list) => ({
    ...list,
    items: [],
    courseCount: 0,
    currentCourse: null,
  }));
  await page.reload();
  await expect(getText(page, 'No courses yet')).toBeVisible();
  await capture(page, 'academy/empty');

  await stallRequests(page, '/courses');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'academy/loading');

  await failRequests(page, '/courses');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'academy/error');

  await page.goto('/academy/00000000-0000-4000-8000-000000000000');
  await expect(getText(page, 'This is no longer here')).toBeVisible();
  await capture(page, 'academy/deleted');
});

test('courses in the back office', async ({ page }) => {
  await signInToBackOffice(page);
  await followLink(page, 'Courses');
  await captureBothSizes(page, 'back-office/courses');
  await followLink(page, 'Pricing with confidence');
  await captureBothSizes(page, 'back-office/course-lessons');
  const courseUrl = page.url();
  await followLink(page, 'Edit course');
  await captureBothSizes(page, 'back-office/course-edit');

  await page.goto(courseUrl);
  await followLink(page, VIDEO_LESSON_TITLE);
  await captureBothSizes(page, 'back-office/lesson-edit', { fullPage: true });
  await getField(page, 'Length in minutes').fill('');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Say how long the video is.')).toBeVisible();
  await captureBothSizes(page, 'back-office/lesson-refused', { fullPage: true });

  await followLink(page, 'Back');
  await captureBothSizes(page, 'back-office/discard');
  await getButton(page, 'Discard').click();
  await followLink(page, 'Cost is not price');
  await page.goto(await page.getByRole('link', { name: 'Preview' }).evaluate((link) => link.href));
  await capture(page, 'web/lesson');
});
