// `npm run dev`: prepares the database, then runs the API, the worker and Expo.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const net = require('node:net');
const os = require('node:os');

const { concurrently } = require('concurrently');

const { buildEnvironment, PORTS, PYTHON } = require('./environment');
const logins = require('./logins.json');

function exitWithMessage(message) {
  console.error(`\n${message}\n`);
  process.exit(1);
}

function getNetworkAddress() {
  const interfaces = Object.values(os.networkInterfaces()).flat();
  return interfaces.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function isListening(host, port) {
  return new Promise((resolve) => {
    const socket = net.connect({ host, port }, () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

async function checkService(name, variable, address, defaultPort) {
  const { hostname, port } = new URL(address);
  if (await isListening(hostname, port || defaultPort)) return;
  exitWithMessage(
    `${name} is not running at ${hostname}:${port || defaultPort}. Start it, or set ${variable}.`,
  );
}

async function checkPrerequisites(env) {
  if (!fs.existsSync(PYTHON)) {
    exitWithMessage("server/.venv is missing. Run the README's Python command first.");
  }
  await checkService('PostgreSQL', 'DATABASE_URL', env.DATABASE_URL, 5432);
  await checkService('Redis', 'REDIS_URL', env.REDIS_URL, 6379);
  for (const port of [PORTS.api, PORTS.metro]) {
    if (await isListening('127.0.0.1', port)) {
      exitWithMessage(`Port ${port} is in use. Free it, or set OURELA_INSTANCE=1.`);
    }
  }
}

function printSummary(host, env) {
  console.log(`
  App in a browser   http://${host}:${PORTS.metro}
  App on a phone     open http://${host}:${PORTS.metro} in the development build
  API                ${env.PUBLIC_URL}
  Back office        ${env.PUBLIC_URL}/admin
  Mail               ${env.MAIL_DIRECTORY}

  Test logins, all with the password ${logins.password}`);
  for (const { username, purpose } of logins.members)
    console.log(`    ${username.padEnd(8)} ${purpose}`);
  console.log();
}

async function startDevelopment() {
  const host = process.env.OURELA_HOST ?? getNetworkAddress() ?? 'localhost';
  const env = buildEnvironment('dev', `http://${host}:${PORTS.api}`);
  await checkPrerequisites(env);
  const preparation = spawnSync(PYTHON, ['-m', 'dev.database', ...process.argv.slice(2)], {
    env,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) {
    exitWithMessage(
      'Preparing the database failed. DATABASE_URL needs a role that can create databases.',
    );
  }
  printSummary(host, env);
  const { result } = concurrently(
    [
      { name: 'api', command: `"${PYTHON}" -m dev.server api ${PORTS.api}`, env },
      { name: 'worker', command: `"${PYTHON}" -m dev.server worker`, env },
      { name: 'app', command: `expo start dev --dev-client --port ${PORTS.metro}`, env },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  await result.catch(() => process.exit(1));
}

startDevelopment();
