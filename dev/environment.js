const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.dirname(__dirname);
const DATA_DIRECTORY = path.join(__dirname, '.data');
const PYTHON = path.join(REPOSITORY_DIRECTORY, 'server', '.venv', 'bin', 'python');

// Each instance has its own ports and databases, so several checkouts can run side by side.
const INSTANCE = Number(process.env.OURELA_INSTANCE ?? 0);
const PORT_OFFSET = INSTANCE * 100;
const PORTS = {
  api: 8000 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
  // Each Playwright worker takes three consecutive ports from here on.
  firstTest: 8010 + PORT_OFFSET,
};

function getSecretKey() {
  const keyPath = path.join(DATA_DIRECTORY, 'secret-key');
  if (!fs.existsSync(keyPath)) {
    fs.mkdirSync(DATA_DIRECTORY, { recursive: true });
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return fs.readFileSync(keyPath, 'utf8');
}

/** The settings of a server whose database is `ourela_<name>`, on the host of DATABASE_URL. */
function buildEnvironment(name, apiUrl) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432');
  databaseUrl.pathname = `ourela${INSTANCE || ''}_${name}`;
  const dataDirectory = path.join(DATA_DIRECTORY, name);
  fs.mkdirSync(dataDirectory, { recursive: true });
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379',
    SECRET_KEY: getSecretKey(),
    UPLOAD_DIRECTORY: path.join(dataDirectory, 'uploads'),
    MAIL_DIRECTORY: path.join(dataDirectory, 'mail'),
    PUBLIC_URL: apiUrl,
    PYTHONPATH: path.join(REPOSITORY_DIRECTORY, 'server'),
    PYTHONUNBUFFERED: '1',
    APP_VARIANT: 'development',
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_NO_TELEMETRY: '1',
  };
}

module.exports = { buildEnvironment, PORTS, PYTHON, REPOSITORY_DIRECTORY };
