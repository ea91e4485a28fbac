const fs = require('node:fs');
const path = require('node:path');

const { getButton, getField } = require('./actions');
const { saveForm } = require('./backOffice');
const { API_URL } = require('./servers');

const DAY_MS = 24 * 60 * 60 * 1000;

function formatDateAfter(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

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
  await page.getByLabel('Event date and time').fill(`${formatDateAfter(2)}T19:00`);
  await saveForm(page, 'Publish');
}

module.exports = { formatDateAfter, publishEvent, readLatestMail, runJob, uploadMembers };
