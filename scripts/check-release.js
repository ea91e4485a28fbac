// Exports the production app and generates the native projects, neither of which needs an SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_SIZE = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;
const NATIVE_PROJECT_INPUTS = ['app.config.js', 'package.json', 'assets', 'src/ui/tokens.js'];

const env = {
  ...process.env,
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_NO_TELEMETRY: '1',
};

function runExpo(args, cwd = '.') {
  execFileSync(path.resolve('node_modules/.bin/expo'), args, {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory, platform) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    fs.readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const { size } = fs.statSync(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );

  // Proves that the pattern above is matched against paths of the expected form.
  if (!sources.some((source) => /^\/?src\/root\.js$/.test(source))) {
    throw new Error(`platform=${platform} source map does not list src/root.js`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`platform=${platform} bundle holds development files: ${developmentSources}`);
  }
  if (size > MAX_BYTECODE_SIZE) {
    throw new Error(`platform=${platform} size=${size} exceeds ${MAX_BYTECODE_SIZE}`);
  }
}

/** `expo prebuild` rewrites package.json, so it runs on a copy. */
function checkPrebuild(projectDirectory) {
  for (const input of NATIVE_PROJECT_INPUTS) {
    fs.cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
  console.log('expo prebuild generated both native projects');
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ourela-release-'));
try {
  runExpo(['export', '--source-maps', '--output-dir', 'dist']);
  for (const platform of PLATFORMS) checkBundle('dist', platform);
  checkPrebuild(temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
