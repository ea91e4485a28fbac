// Runs `npm run dev` as an instance of its own, signs in, then stops it as Ctrl-C does.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { setTimeout: sleep } = require('node:timers/promises');

Object.assign(process.env, { OURELA_INSTANCE: '9', OURELA_HOST: '127.0.0.1' });

const { PORTS } = require('../dev/environment');
const logins = require('../dev/logins.json');

const API_URL = `http://127.0.0.1:${PORTS.api}`;
const URLS = [`${API_URL}/health`, `http://127.0.0.1:${PORTS.metro}/status`];
const TIMEOUT_MS = 240_000;

async function waitUntilReachable(url, expected) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (
    (await fetch(url).then(
      (response) => response.ok,
      () => false,
    )) !== expected
  ) {
    if (Date.now() > deadline) throw new Error(`url=${url} did not become reachable=${expected}`);
    await sleep(500);
  }
}

async function checkSignIn() {
  const response = await fetch(`${API_URL}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ username: logins.members[0].username, password: logins.password }),
  });
  if (!response.ok) throw new Error(`POST /auth/login failed: status=${response.status}`);
}

async function checkDevelopment() {
  const child = spawn('npm', ['run', 'dev', '--', '--reset'], {
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  try {
    for (const url of URLS) await waitUntilReachable(url, true);
    await checkSignIn();
  } finally {
    process.kill(-child.pid, 'SIGINT');
    await exited;
  }
  for (const url of URLS) await waitUntilReachable(url, false);
  console.log('npm run dev starts, signs in and stops.');
}

checkDevelopment();
