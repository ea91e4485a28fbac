const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod, withEntitlementsPlist } = require('expo/config-plugins');

const { version } = require('./package.json');
const { PALETTES } = require('./src/ui/tokens');

const VARIANTS = {
  development: { name: 'Ourela Dev', identifier: 'com.ourela.app.dev' },
  preview: { name: 'Ourela Preview', identifier: 'com.ourela.app.preview' },
  production: { name: 'Ourela', identifier: 'com.ourela.app' },
};

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const { name, identifier } = VARIANTS[process.env.APP_VARIANT ?? 'production'];
// The Firebase plugins throw without their service files.
const hasCrashlytics = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);

const LANGUAGES = fs
  .readdirSync(path.join(__dirname, 'src/i18n'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);
const PERMISSION_TEXTS = Object.fromEntries(
  LANGUAGES.map((language) => [language, require(`./src/i18n/${language}/permissions.json`)]),
);

function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** expo-notifications asks for remote push, but Ourela's notifications are local. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Crashlytics' build phase reads the service file from `ios/`; Expo puts it in `ios/<App>/`. */
function copyServiceFileForCrashlytics(config) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      fs.copyFileSync(
        path.resolve(projectRoot, GOOGLE_SERVICES_PLIST),
        path.join(platformProjectRoot, 'GoogleService-Info.plist'),
      );
      return modConfig;
    },
  ]);
}

const CRASHLYTICS_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  copyServiceFileForCrashlytics,
];

module.exports = {
  name,
  slug: 'ourela',
  version,
  scheme: 'ourela',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: PERMISSION_TEXTS[language] }]),
  ),
  ios: {
    bundleIdentifier: identifier,
    googleServicesFile: hasCrashlytics ? GOOGLE_SERVICES_PLIST : undefined,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // For "Save Image" in the share sheet.
      NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.en.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: identifier,
    googleServicesFile: hasCrashlytics ? GOOGLE_SERVICES_JSON : undefined,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: PALETTES.light.inverse,
    },
    // WRITE_EXTERNAL_STORAGE stays: before Android 10, the image picker needs it for the camera.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // First in the list, so that it runs last.
    removePushEntitlement,
    'expo-router',
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-calendar',
      {
        calendarPermission: PERMISSION_TEXTS.en.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        // For "Take Video" in a web form's file input.
        microphonePermission: PERMISSION_TEXTS.en.NSMicrophoneUsageDescription,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: PERMISSION_TEXTS.en.NSMicrophoneUsageDescription,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-notifications',
      { icon: getAssetPath('notification-icon.png'), color: PALETTES.light.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ...(hasCrashlytics ? CRASHLYTICS_PLUGINS : []),
  ],
  extra: { hasCrashlytics, eas: { projectId: process.env.EAS_PROJECT_ID } },
};
