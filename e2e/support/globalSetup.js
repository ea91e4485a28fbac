const { execFile } = require('node:child_process');
const fs = require('node:fs');
const { promisify } = require('node:util');

const { PYTHON, REPOSITORY_DIRECTORY } = require('../../dev/environment');
const { TEMPLATE_ENVIRONMENT } = require('./servers');

const EXPORT_ARGUMENTS = [
  'expo',
  'export',
  '--platform',
  'web',
  '--output-dir',
  '.data/web',
  'dev',
];

function runCommand(file, commandArguments) {
  const options = { cwd: REPOSITORY_DIRECTORY, env: TEMPLATE_ENVIRONMENT, timeout: 900_000 };
  return promisify(execFile)(file, commandArguments, options);
}

/** Build the demo database and the app, which every worker then copies. */
module.exports = async function buildTemplates() {
  fs.rmSync(TEMPLATE_ENVIRONMENT.UPLOAD_DIRECTORY, { recursive: true, force: true });
  await Promise.all([
    runCommand(PYTHON, ['-m', 'dev.database', '--reset']),
    // SKIP_BUILD=1 reuses the last export, for a run after changes to tests or the server only.
    process.env.SKIP_BUILD || runCommand('npx', EXPORT_ARGUMENTS),
  ]);
};
