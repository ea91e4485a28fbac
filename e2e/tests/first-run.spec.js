const { password } = require('../../dev/logins.json');
const {
  getButton,
  getField,
  getText,
  submitSignIn,
  waitForSystemCall,
} = require('../support/actions');
const { followLink, saveForm, signInToBackOffice } = require('../support/backOffice');
const {
  HOST_MAPPING_ARGUMENT,
  runOnEmptyServer,
  startEmptyServer,
} = require('../support/emptyServer');
const { acceptInvitation } = require('../support/memberships');
const { getChart, sendQuoteRequest, visitPage } = require('../support/showcase');
const { expect, test: baseTest } = require('../support/test');

const IMAGE_PATH = 'dev/demo/images/bridal-veil.png';
const MEMBER = { username: 'rita', password: 'linen and lace' };

const test = baseTest.extend({
  launchOptions: ({ launchOptions }, provideFixture) =>
    provideFixture({ ...launchOptions, args: [...launchOptions.args, HOST_MAPPING_ARGUMENT] }),
});

let stopServer;

test.beforeAll(async () => {
  stopServer = await startEmptyServer();
});

test.afterAll(() => stopServer?.());

async function createPlan(office) {
  await followLink(office, 'Plans');
  await followLink(office, 'New plan');
  await getField(office, 'Name').fill('Maker');
  for (const module of ['Quotes', 'Community', 'Academy', 'Network']) {
    await office.getByLabel(module).check();
  }
  await saveForm(office);
}

/** Returns the member's sign-in link. */
async function inviteMember(office) {
  await followLink(office, /^Members$/);
  await followLink(office, 'Invite member');
  await office.getByLabel('Plan').selectOption({ label: 'Maker' });
  await getField(office, 'Username').fill(MEMBER.username);
  await getField(office, 'Name').fill('Rita Moura');
  await getButton(office, 'Invite').click();
  return office.getByLabel('Link for').inputValue();
}

async function publishCatalogItem(office) {
  await followLink(office, 'Catalog');
  await followLink(office, 'New item');
  await getField(office, 'Title').fill('Short veil');
  await getField(office, 'Category').fill('Patterns');
  await getField(office, 'Description').fill('A first veil.');
  await office.getByLabel('Add images').setInputFiles(IMAGE_PATH);
  await saveForm(office, 'Publish');
}

async function publishCourse(office) {
  await followLink(office, 'Courses');
  await followLink(office, 'New course');
  await getField(office, 'Title').fill('First stitches');
  await office.getByLabel('Cover').setInputFiles(IMAGE_PATH);
  await office.getByLabel(/^Published/).check();
  await saveForm(office);
  await followLink(office, 'New lesson');
  await getField(office, 'Title').fill('The running stitch');
  await getField(office, 'Text').fill('Keep every stitch the same length.\n\n'.repeat(40));
  await office.getByLabel(/^Published/).check();
  await saveForm(office);
}

async function setPasswordAndSignIn(page, link) {
  await acceptInvitation(page, link, MEMBER.password);
  await page.goto('/');
  await submitSignIn(page, MEMBER);
  await expect(getButton(page, /^Academy/)).toBeVisible();
}

async function finishLesson(page) {
  await page.goto('/academy');
  await getButton(page, /^Start · Lesson 1 of 1/).click();
  await expect(page.frameLocator('iframe').getByText('Keep every stitch').first()).toBeVisible();
  await getButton(page, 'Mark complete').click();
  await expect(getText(page, /^Course complete/).first()).toBeVisible();
}

/** Returns the address that the app shares. */
async function publishShowcase(page) {
  await page.goto('/network');
  await getButton(page, 'Set up and publish').click();
  const editor = page.frameLocator('iframe');
  await getField(editor, 'Contact').fill('rita@moura.example');
  await getButton(editor, 'Publish').click();
  await expect(editor.getByRole('status')).toContainText('Anyone with the link');
  await getButton(page, 'Close').click();
  await getButton(page, 'Share showcase').click();
  return (await waitForSystemCall(page)).argument;
}

test('journey: an empty database leads to a first draft quote', async ({ browser, page }) => {
  test.slow();
  const office = await browser.newPage();
  const visitor = await browser.newPage();

  runOnEmptyServer(['ourela', 'create-member', 'alice', '--role=admin'], password);
  await signInToBackOffice(office, { username: 'alice' });
  await createPlan(office);
  const link = await inviteMember(office);
  await publishCatalogItem(office);
  await publishCourse(office);

  await setPasswordAndSignIn(page, link);
  await page.goto('/community?tab=catalog');
  await expect(getButton(page, /^Short veil/)).toBeVisible();
  await finishLesson(page);
  const showcaseUrl = await publishShowcase(page);

  await visitPage(visitor, showcaseUrl);
  await followLink(visitor, 'Request a quote');
  await sendQuoteRequest(visitor);

  await expect(getChart(page, 'Views')).toHaveAccessibleName(/^Views: 1 in/);
  await getButton(page, /1 new quote request/).click();
  await getButton(page, /Beatriz Alves/).click();
  await getButton(page, 'Create draft quote').click();
  await expect(getText(page, 'Draft created')).toBeVisible();
  await page.goto('/quotes');
  await expect(getButton(page, /Beatriz Alves.*Draft/)).toBeVisible();
  await Promise.all([office.close(), visitor.close()]);
});
