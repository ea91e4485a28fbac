const logins = require('../../dev/logins.json');
const { API_URL } = require('./servers');

async function sendRequest(method, path, body, token) {
  const isForm = body instanceof FormData;
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(isForm ? {} : { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${path} failed: status=${response.status} body=${text}`);
  return text ? JSON.parse(text) : null;
}

/** Sign in through the API. The result has the profile, `token`, and `api.get/post/patch/delete`. */
async function startSession(username) {
  const { password } = logins;
  const { token, member } = await sendRequest('POST', '/auth/login', { username, password });
  const methods = ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
    method,
    (path, body) => sendRequest(method.toUpperCase(), path, body, token),
  ]);
  return { ...member, password, token, profile: member, api: Object.fromEntries(methods) };
}

/** A new member with no data. Options: displayName, email, locale, modules, role, rulesAcceptedAt. */
async function createMember(options = {}) {
  const { username } = await sendRequest('POST', '/dev/members', options);
  return startSession(username);
}

/** Change `modules`, `role` or `accountStatus`, as an administrator would. */
function updateMember(member, changes) {
  return sendRequest('PATCH', `/dev/members/${member.id}`, changes);
}

/** Upload a `File` as `member`, and resolve to its id. */
async function uploadFile(member, file) {
  const form = new FormData();
  form.append('file', file);
  return (await member.api.post('/uploads', form)).id;
}

/** Open the app at `path` with `member`'s session already stored. */
async function openApp(page, member, path = '/') {
  // Any static file of the app's origin will do. Playwright aborts the favicon while it routes requests.
  await page.goto('/metadata.json');
  await page.evaluate(
    ({ token, profile }) => {
      localStorage.clear();
      localStorage.setItem('secure.sessionToken', token);
      localStorage.setItem('member', JSON.stringify(profile));
    },
    { token: member.token, profile: member.profile },
  );
  await page.goto(path);
}

module.exports = { createMember, openApp, startSession, updateMember, uploadFile };
