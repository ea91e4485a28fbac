const fs = require('node:fs');
const path = require('node:path');

const { getButton, getField, getText } = require('./actions');
const { saveForm } = require('./backOffice');
const { getDate } = require('./sales');
const { API_URL } = require('./servers');

/** Run a job of the worker, by its function's name, and deliver the mail. */
async function runJob(name) {
  const response = await fetch(`${API_URL}/dev/jobs/${name}`, { method: 'POST' });
  if (!response.ok) throw new Error(`Job failed: name=${name} status=${response.status}`);
}

function readLatestMail(deployment, recipient) {
  return fs
    .readdirSync(deployment.MAIL_DIRECTORY)
    .sort()
    .map((name) => fs.readFileSync(path.join(deployment.MAIL_DIRECTORY, name), 'utf8'))
    .findLast((text) => text.startsWith(`To: ${recipient}\n`));
}

async function fillNewPassword(page, password) {
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Repeat the password').fill(password);
}

async function acceptInvitation(page, link, password) {
  await page.goto(link);
  await fillNewPassword(page, password);
  await getButton(page, 'Save password').click();
  await getText(page, 'Your password is set').waitFor();
}

/** Open the step "Check columns" for `file`. */
async function uploadMembers(page, file) {
  await page.goto(`${API_URL}/admin/members/import`);
  await page.getByLabel('Spreadsheet').setInputFiles(file);
  await getButton(page, 'Continue').click();
  await page.getByRole('heading', { name: 'Check columns' }).waitFor();
}

async function publishEvent(page, { title, planName }) {
  await page.goto(`${API_URL}/admin/news/new`);
  await getField(page, 'Title').fill(title);
  await getField(page, 'Text').fill('Bring one product.');
  await page.getByLabel(planName, { exact: true }).check();
  await page.getByLabel('Event date and time').fill(`${getDate(2)}T19:00`);
  await saveForm(page, 'Publish');
}

module.exports = {
  acceptInvitation,
  fillNewPassword,
  publishEvent,
  readLatestMail,
  runJob,
  uploadMembers,
};
