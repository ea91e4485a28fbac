// Exports the production app and generates the native projects, neither of which needs an SDK.
const fs = require('node:fs');
const path = require('node:path');

const { PLATFORMS, runExpo } = require('./release/expo');
const { checkNativeProjects } = require('./release/native-projects');
const { checkNativeStyles } = require('./release/native-styles');

const MAX_BYTECODE_SIZE = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing)\//;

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

checkNativeStyles();
checkNativeProjects();
runExpo(['export', '--source-maps', '--output-dir', 'dist']);
for (const platform of PLATFORMS) checkBundle('dist', platform);
