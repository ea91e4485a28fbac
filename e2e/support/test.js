const { expect, test: baseTest } = require('@playwright/test');

const { provideDeployment } = require('./processes');

// Chromium logs these for every refused or interrupted request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Playwright's `test`, failing on a console error or an uncaught exception in any page. */
const test = baseTest.extend({
  // The value is the environment of the worker's server.
  deployment: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    ({}, provideFixture) => provideDeployment(provideFixture),
    { auto: true, scope: 'worker', timeout: 180_000 },
  ],
  consoleErrors: [
    async ({ context }, provideFixture) => {
      const errors = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack));
      context.on('console', (message) => {
        const isAppError = message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text());
        if (isAppError) errors.push(message.text());
      });
      await provideFixture(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

module.exports = { expect, test };
