const { buildEnvironment } = require('../../dev/environment');
const { runPythonModule, startApi } = require('./processes');
const { API_PORT, API_URL, EMPTY_API_PORT, WORKER_INDEX } = require('./servers');

// The app calls API_URL, so the server keeps that public address and Chromium remaps it.
const ENVIRONMENT = buildEnvironment(`empty_${WORKER_INDEX}`, API_URL);
const HOST_MAPPING_ARGUMENT = `--host-resolver-rules=MAP 127.0.0.1:${API_PORT} 127.0.0.1:${EMPTY_API_PORT}`;

/** Run `python -m <moduleArguments>` against the empty server's database, and return its output. */
function runOnEmptyServer(moduleArguments, input) {
  return runPythonModule(ENVIRONMENT, moduleArguments, input);
}

/** Start an API on a migrated database with no rows. Resolves to a function that stops it. */
function startEmptyServer() {
  runOnEmptyServer(['dev.database', '--reset', '--empty']);
  return startApi(ENVIRONMENT, EMPTY_API_PORT);
}

module.exports = { HOST_MAPPING_ARGUMENT, runOnEmptyServer, startEmptyServer };
