const { buildEnvironment, PORTS } = require('../../dev/environment');

const WORKER_INDEX = Number(process.env.TEST_PARALLEL_INDEX ?? 0);
const [API_PORT, APP_PORT, EMPTY_API_PORT] = [0, 1, 2].map(
  (offset) => PORTS.firstTest + WORKER_INDEX * 3 + offset,
);
const API_URL = `http://127.0.0.1:${API_PORT}`;
const APP_URL = `http://127.0.0.1:${APP_PORT}`;

// The app is exported once with this address, which each worker replaces in its own copy.
const PLACEHOLDER_API_URL = 'http://127.0.0.1:1/placeholder';

module.exports = {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  EMPTY_API_PORT,
  EXPORT_DIRECTORY: 'dev/.data/web',
  PLACEHOLDER_API_URL,
  TEMPLATE_ENVIRONMENT: buildEnvironment('e2e', PLACEHOLDER_API_URL),
  WORKER_INDEX,
};
