const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');

const { buildEnvironment, PORTS, PYTHON, REPOSITORY_DIRECTORY } = require('../../dev/environment');
const { API_URL } = require('./servers');
const { expect } = require('./test');

const EMPTY_API_HOST = `127.0.0.1:${PORTS.emptyApi}`;
const STARTUP_TIMEOUT_MS = 60_000;
// The app is built for API_URL, so the server keeps that public address and Chromium remaps it.
const PROCESS_OPTIONS = { cwd: REPOSITORY_DIRECTORY, env: buildEnvironment('empty', API_URL) };
const HOST_MAPPING_ARGUMENT = `--host-resolver-rules=MAP ${new URL(API_URL).host} ${EMPTY_API_HOST}`;

/** Run `python -m <moduleArguments>` against the empty server's database, and return its output. */
function runPythonModule(moduleArguments, input) {
  const options = { ...PROCESS_OPTIONS, input, encoding: 'utf8', stdio: 'pipe' };
  return execFileSync(PYTHON, ['-m', ...moduleArguments], options);
}

function checkHealth() {
  return fetch(`http://${EMPTY_API_HOST}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Start an API on a migrated database with no rows. */
function startEmptyServer() {
  runPythonModule(['dev.database', '--reset', '--empty']);
  const server = spawn(PYTHON, ['-m', 'dev.server', 'test-api', String(PORTS.emptyApi)], {
    ...PROCESS_OPTIONS,
    stdio: 'ignore',
  });
  const exit = once(server, 'exit');
  return {
    waitUntilReady: () => expect.poll(checkHealth, { timeout: STARTUP_TIMEOUT_MS }).toBe(true),
    stop() {
      server.kill();
      return exit;
    },
  };
}

module.exports = { HOST_MAPPING_ARGUMENT, runPythonModule, startEmptyServer };
