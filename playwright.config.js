const { execSync } = require('node:child_process');
const os = require('node:os');

const { defineConfig, devices } = require('@playwright/test');

const { APP_URL } = require('./e2e/support/servers');

const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser').toString().trim();

const BROWSER_ARGUMENTS = ['--disable-background-networking', '--disable-quic'];
// The browser's text size, which server-rendered pages follow.
const FONT_SIZE = Math.round(16 * (process.env.TEXT_SCALE ?? 1));
const FONT_SIZE_ARGUMENT = `--blink-settings=defaultFontSize=${FONT_SIZE}`;

module.exports = defineConfig({
  timeout: 60_000,
  expect: { timeout: 10_000 },
  globalSetup: './e2e/support/globalSetup.js',
  // A worker runs a browser and an API, on its own database.
  workers: Math.max(2, os.availableParallelism() - 1),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 844 },
    // The default user agent names HeadlessChrome, which the showcase treats as a crawler.
    userAgent: devices['Desktop Chrome'].userAgent,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: BROWSER_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: {
        deviceScaleFactor: 1.5,
        launchOptions: { executablePath, args: [...BROWSER_ARGUMENTS, FONT_SIZE_ARGUMENT] },
      },
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      timeout: 240_000,
      workers: 1,
      // A phone sends no CORS preflight, which would add a round trip to each request.
      use: {
        launchOptions: { executablePath, args: [...BROWSER_ARGUMENTS, '--disable-web-security'] },
      },
    },
  ],
});
