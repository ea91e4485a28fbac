const {
  getLessonPage,
  openDemoLesson,
  seekVideo,
  VIDEO_LESSON_TITLE,
  VIDEO_PATH,
  waitForVideo,
} = require('../support/academy');
const {
  downloadFile,
  getButton,
  getField,
  getShownNotifications,
  getText,
} = require('../support/actions');
const { followLink, saveForm, signInToBackOffice } = require('../support/backOffice');
const { createMember, openApp, startSession } = require('../support/members');
const { API_URL } = require('../support/servers');
const { expect, test } = require('../support/test');

async function createCourse(page, courseTitle) {
  await signInToBackOffice(page);
  await page.goto(`${API_URL}/admin/courses/new`);
  await getField(page, 'Title').fill(courseTitle);
  await page.getByLabel('Cover').setInputFiles('dev/demo/images/zip-pouch.png');
  await page.getByLabel(/^Published/).check();
  await saveForm(page);
}

test('scrolling to the end of a text lesson offers the next', async ({ page }) => {
  await openDemoLesson(page, 'Count every material');

  await getLessonPage(page).getByRole('separator').scrollIntoViewIfNeeded();
  await getButton(page, 'Next lesson').click();

  await expect(getText(page, 'Lesson 3 of 8')).toBeVisible();
});

test('Mark complete updates the course’s progress', async ({ page }) => {
  await openDemoLesson(page, 'Count every material');

  await getButton(page, 'Mark complete').click();
  await expect(getText(page, 'Lesson complete')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, '1 of 8 lessons')).toBeVisible();
});

test('a video resumes where the member stopped', async ({ page }) => {
  await openDemoLesson(page, VIDEO_LESSON_TITLE);
  await seekVideo(page, 20, { shouldPause: true });
  await getButton(page, 'Back').click();
  await expect(getText(page, /Stopped at 0:20/)).toBeVisible();

  await page.goto('/academy');
  await getButton(page, /^Continue · Lesson 4 of 8/).click();

  const video = await waitForVideo(page);
  expect(await video.evaluate((element) => element.currentTime)).toBeGreaterThanOrEqual(20);
});

test('the end of a video completes its lesson', async ({ page }) => {
  await openDemoLesson(page, VIDEO_LESSON_TITLE);

  await seekVideo(page, 35);

  await expect(getText(page, 'Next: Overhead without the headache')).toBeVisible();
});

test('a lesson’s file link starts its download', async ({ page }) => {
  await openDemoLesson(page, 'Time yourself honestly');

  const download = await downloadFile(
    page,
    getLessonPage(page).getByRole('link', { name: 'time-sheet.csv' }),
  );

  expect(download.suggestedFilename()).toBe('time-sheet.csv');
});

test('a download opens from a lesson preview in the in-app back office', async ({ page }) => {
  await openApp(page, await startSession('admin'), '/web?path=/admin/courses');
  const backOffice = page.frameLocator('iframe');
  await followLink(backOffice, /Pricing with confidence/);
  await followLink(backOffice, /Time yourself honestly/);
  // A WebView opens a new-tab link in place, and an iframe does not.
  await backOffice.getByRole('link', { name: 'Preview' }).evaluate((link) => (link.target = ''));
  await followLink(backOffice, 'Preview');

  const download = await downloadFile(
    page,
    backOffice.getByRole('link', { name: 'time-sheet.csv' }),
  );

  expect(download.suggestedFilename()).toBe('time-sheet.csv');
});

test('journey: a lesson is published, reaches a member, and is deleted', async ({
  page,
  browser,
}) => {
  await openApp(page, await createMember(), '/academy');
  await expect(getText(page, 'Fine finishes')).toBeVisible();
  // The administrator needs separate cookies from the member.
  const officePage = await browser.newPage();
  await createCourse(officePage, 'Zips');
  await followLink(officePage, 'New lesson');

  await getField(officePage, 'Title').fill('The lapped zip');
  await officePage.getByLabel('Add images').setInputFiles('dev/demo/images/zip-pouch.png');
  await officePage.getByLabel('Video', { exact: true }).setInputFiles(VIDEO_PATH);
  await expect(getField(officePage, 'Length in minutes')).toHaveValue('1');
  await officePage.getByLabel(/^Published/).check();
  await saveForm(officePage);

  await expect
    .poll(() => getShownNotifications(page))
    .toMatchObject([{ title: 'New lesson in Zips', body: 'The lapped zip' }]);
  await getButton(page, /^Zips/).click();
  await getButton(page, 'Start course').click();
  await waitForVideo(page);
  await expect(getLessonPage(page).getByRole('img')).toHaveJSProperty('naturalWidth', 900);

  await followLink(officePage, 'Back');
  await followLink(officePage, 'Edit course');
  await followLink(officePage, 'Delete');
  await getButton(officePage, 'Delete course').click();
  await officePage.close();
  await page.reload();
  await expect(getText(page, 'This is no longer here')).toBeVisible();
});
