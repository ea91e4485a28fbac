const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { PLATFORMS, runExpo, runProgram } = require('./expo');

const PROJECT_INPUTS = [
  'app.config.js',
  'assets',
  'package.json',
  'src/i18n',
  'react-native.config.js',
  'src/ui/tokens.js',
];
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
const SERVICE_FILES = {
  GOOGLE_SERVICES_JSON: '{}',
  GOOGLE_SERVICES_PLIST: '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};
const EXPECTED_USAGE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // The development client adds this one, and removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// Of the app and its npm packages. Their Maven dependencies can add install-time permissions.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function readProjectFile(directory, filePath) {
  return fs.readFileSync(path.join(directory, filePath), 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function resolveAutolinking(command, platform, options) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runProgram('expo-modules-autolinking', args, options));
}

function checkAutolinking(options, hasServiceFiles) {
  for (const platform of PLATFORMS) {
    const { dependencies } = resolveAutolinking('react-native-config', platform, options);
    const isLinked = (name) => Boolean(dependencies[name]?.platforms[platform]);
    assert.ok(isLinked('react-native-webview'), `platform=${platform} links no library`);
    assert.deepEqual(FIREBASE_PACKAGES.filter(isLinked), hasServiceFiles ? FIREBASE_PACKAGES : []);
  }
}

function checkCrashlyticsPhase(directory) {
  const script = readProjectFile(
    'node_modules',
    '@react-native-firebase/crashlytics/ios_config.sh',
  );
  const [filePath] = listMatches(script, /-gsp "\$\{PROJECT_DIR\}\/([^"]+)"/g);
  assert.ok(fs.existsSync(path.join(directory, 'ios', filePath)), `ios/${filePath} is missing`);
}

function checkUsageDescriptions(directory) {
  const infoPlist = readProjectFile(directory, 'ios/Ourela/Info.plist');
  const keys = listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>\s*<string>\w/g);
  assert.deepEqual(keys.sort(), EXPECTED_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /<string>audio<\/string>/, 'UIBackgroundModes has audio');
  const strings = readProjectFile(directory, 'ios/Ourela/Supporting/pt-BR.lproj/InfoPlist.strings');
  // Only the development launcher asks for the local network.
  const translatedKeys = EXPECTED_USAGE_KEYS.filter((key) => !key.includes('LocalNetwork'));
  assert.deepEqual(listMatches(strings, /(\w+UsageDescription)/g).sort(), translatedKeys);
}

/** The build merges each linked library's manifest into the app's, less the removed entries. */
function checkAndroidPermissions(options) {
  const { dependencies } = resolveAutolinking('react-native-config', 'android', options);
  const { modules } = resolveAutolinking('resolve', 'android', options);
  const manifestPaths = [
    path.join(options.cwd, 'android/app'),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android?.sourceDir),
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
  ]
    .filter(Boolean)
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(fs.existsSync);
  const entries = manifestPaths.flatMap((manifestPath) =>
    listMatches(fs.readFileSync(manifestPath, 'utf8'), /<uses-permission\s([^>]+)>/g),
  );
  const getName = (entry) => /android:name="(?:[^"]+\.)?(\w+)"/.exec(entry)[1];
  const removedNames = entries.filter((entry) => entry.includes('"remove"')).map(getName);
  const names = new Set(entries.map(getName).filter((name) => !removedNames.includes(name)));
  assert.deepEqual([...names].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkLayoutDirection(directory) {
  const strings = readProjectFile(directory, 'android/app/src/main/res/values/strings.xml');
  assert.match(strings, /ExpoLocalization_supportsRTL"[^>]*>false</);
}

/** `expo prebuild` rewrites package.json, so it runs on a copy. */
function copyProject(directory) {
  for (const input of PROJECT_INPUTS) {
    fs.cpSync(input, path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
}

function checkProject(directory, hasServiceFiles) {
  copyProject(directory);
  const options = { cwd: directory, variables: {} };
  for (const [name, content] of Object.entries(SERVICE_FILES)) {
    fs.writeFileSync(path.join(directory, name), content);
    options.variables[name] = hasServiceFiles ? path.join(directory, name) : '';
  }
  runExpo(['prebuild', '--no-install'], options);
  checkAutolinking(options, hasServiceFiles);
  if (hasServiceFiles) checkCrashlyticsPhase(directory);
  checkUsageDescriptions(directory);
  checkAndroidPermissions(options);
  checkLayoutDirection(directory);
}

/** Generate both native projects, without and with stand-ins for Firebase's service files. */
function checkNativeProjects() {
  for (const hasServiceFiles of [false, true]) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'ourela-release-'));
    try {
      checkProject(directory, hasServiceFiles);
    } finally {
      fs.rmSync(directory, { recursive: true });
    }
    console.log(`The native projects are correct with hasServiceFiles=${hasServiceFiles}`);
  }
}

module.exports = { checkNativeProjects };
