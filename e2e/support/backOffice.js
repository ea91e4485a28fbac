const { getButton, getField } = require('./actions');
const { password } = require('../../dev/logins.json');
const { API_URL } = require('./servers');

async function signInToBackOffice(page, { username = 'admin', baseUrl = API_URL } = {}) {
  await page.goto(`${baseUrl}/admin`);
  await getField(page, 'Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
  await page.waitForURL(`${baseUrl}/admin`);
}

function followLink(page, name) {
  return page.getByRole('link', { name }).first().click();
}

/** Submit the open form, and wait for the page that confirms it. */
async function saveForm(page, buttonName = 'Save') {
  await Promise.all([page.waitForEvent('load'), getButton(page, buttonName).click()]);
}

module.exports = { followLink, saveForm, signInToBackOffice };
