const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const RELEASE_VARIABLES = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_NO_TELEMETRY: '1',
};

/** Run a program of `node_modules/.bin` with a release's environment, and return its output. */
function runProgram(name, args, { cwd = '.', variables } = {}) {
  return execFileSync(path.resolve('node_modules/.bin', name), args, {
    cwd,
    env: { ...process.env, ...RELEASE_VARIABLES, ...variables },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runExpo(args, options) {
  return runProgram('expo', args, options);
}

module.exports = { PLATFORMS, runExpo, runProgram };
