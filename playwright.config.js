const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { PORTS, PYTHON } = require('./dev/environment');
const { API_URL, APP_URL, SERVER_ENVIRONMENT } = require('./e2e/support/servers');

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

// SKIP_BUILD=1 reuses the last build, for a run after changes to tests or the server only.
const appCommands = [
  ...(process.env.SKIP_BUILD ? [] : ['npx expo export --platform web --output-dir .data/web dev']),
  `npx serve --single --no-clipboard --listen tcp://127.0.0.1:${PORTS.testApp} dev/.data/web`,
];

module.exports = defineConfig({
  timeout: 60_000,
  expect: { timeout: 10_000 },
  // The tests share one community, where a message or a lesson notifies every member.
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-background-networking', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 1.5 },
    },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 240_000 },
  ],
  webServer: [
    {
      command: `"${PYTHON}" -m dev.database --reset && "${PYTHON}" -m dev.server test-api ${PORTS.testApi}`,
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: 180_000,
    },
    {
      command: appCommands.join(' && '),
      url: APP_URL,
      env: { ...SERVER_ENVIRONMENT, NO_UPDATE_CHECK: '1' },
      timeout: 600_000,
    },
  ],
});
