const { getButton, getField } = require('./actions');
const { API_URL } = require('./servers');

/** Publish `member`'s showcase through its editor's form, and return the public address. */
async function publishShowcase(playwright, member, fields = {}) {
  const client = await playwright.request.newContext({ baseURL: API_URL });
  await client.get((await member.api.post('/auth/web-session', {})).url);
  await client.post('/showcase/edit', {
    headers: { 'Sec-Fetch-Site': 'same-origin' },
    form: { name: 'Ateliê Rosa', contact: 'rosa@atelie.example', is_published: 'true', ...fields },
  });
  await client.dispose();
  return (await member.api.get('/showcase')).url;
}

/** Open a public page, and resolve once the server has answered its beacon. */
async function visitPage(page, url) {
  await Promise.all([page.waitForResponse(/\/visits\//), page.goto(url)]);
}

/** Fill in and send the open request form. */
async function sendQuoteRequest(
  page,
  { name = 'Beatriz Alves', message = 'A veil for June' } = {},
) {
  await getField(page, 'What would you like made?').fill(message);
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Email or phone').fill('beatriz@alves.example');
  await getButton(page, 'Send request').click();
  await page.getByRole('heading', { name: 'Request sent' }).waitFor();
}

function getChart(page, name) {
  return page.getByRole('img', { name: new RegExp(`^${name}:`) });
}

module.exports = { getChart, publishShowcase, sendQuoteRequest, visitPage };
