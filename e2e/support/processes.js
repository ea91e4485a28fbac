const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const { expect } = require('@playwright/test');
const serveFile = require('serve-handler');

const { buildEnvironment, PYTHON, REPOSITORY_DIRECTORY } = require('../../dev/environment');
const servers = require('./servers');

const STARTUP_TIMEOUT_MS = 90_000;

/** Run `python -m <moduleArguments>` with the settings in `env`, and return its output. */
function runPythonModule(env, moduleArguments, input) {
  const options = { cwd: REPOSITORY_DIRECTORY, env, input, timeout: STARTUP_TIMEOUT_MS };
  return execFileSync(PYTHON, ['-m', ...moduleArguments], { ...options, encoding: 'utf8' });
}

function checkHealth(port) {
  return fetch(`http://127.0.0.1:${port}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Resolve to a function that stops the API. Its log is next to its upload directory. */
async function startApi(env, port) {
  const logFile = fs.openSync(path.join(env.UPLOAD_DIRECTORY, '..', 'api.log'), 'w');
  const server = spawn(PYTHON, ['-m', 'dev.server', 'test-api', String(port)], {
    cwd: REPOSITORY_DIRECTORY,
    env,
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(server, 'exit');
  process.once('exit', () => server.kill('SIGKILL'));
  await expect.poll(() => checkHealth(port), { timeout: STARTUP_TIMEOUT_MS }).toBe(true);
  return function stopApi() {
    server.kill('SIGKILL');
    return exit;
  };
}

function replaceDirectory(source, destination) {
  fs.rmSync(destination, { recursive: true, force: true });
  fs.cpSync(source, destination, { recursive: true });
}

/** Serve a copy of the exported app that calls this worker's API. */
function serveApp(directory) {
  replaceDirectory(path.join(REPOSITORY_DIRECTORY, servers.EXPORT_DIRECTORY), directory);
  for (const name of fs.readdirSync(directory, { recursive: true })) {
    if (!name.endsWith('.js')) continue;
    const file = path.join(directory, name);
    const source = fs.readFileSync(file, 'utf8');
    fs.writeFileSync(file, source.replaceAll(servers.PLACEHOLDER_API_URL, servers.API_URL));
  }
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  return http
    .createServer((request, response) => serveFile(request, response, options))
    .listen(servers.APP_PORT, '127.0.0.1');
}

/** A worker fixture: its own copy of the demo database, its own API and its own app. */
async function provideDeployment(provideFixture) {
  const env = buildEnvironment(`e2e_${servers.WORKER_INDEX}`, servers.API_URL);
  const template = servers.TEMPLATE_ENVIRONMENT;
  runPythonModule(env, ['dev.copy_database', template.DATABASE_URL, env.DATABASE_URL]);
  replaceDirectory(template.UPLOAD_DIRECTORY, env.UPLOAD_DIRECTORY);
  const appServer = serveApp(path.join(env.UPLOAD_DIRECTORY, '..', 'web'));
  const stopApi = await startApi(env, servers.API_PORT);
  await provideFixture(env);
  appServer.close();
  await stopApi();
}

module.exports = { provideDeployment, runPythonModule, startApi };
