const { buildEnvironment, PORTS } = require('../../dev/environment');

const API_URL = `http://127.0.0.1:${PORTS.testApi}`;
const APP_URL = `http://127.0.0.1:${PORTS.testApp}`;

module.exports = { API_URL, APP_URL, SERVER_ENVIRONMENT: buildEnvironment('e2e', API_URL) };
