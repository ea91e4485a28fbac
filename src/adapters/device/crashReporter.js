import Constants from 'expo-constants';

const DISABLED_REPORTER = { recordError() {} };

/** A message can quote what the member typed, so only the type and the stack frames are kept. */
function removeMessage(error) {
  const report = new Error(error?.name);
  report.stack = error?.stack?.replace(error.message, '');
  return report;
}

function startCrashlytics() {
  // Loaded on demand: without Firebase's service files the native module has no default app.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // Crashlytics has now installed its handler of uncaught errors.
  const reportUncaughtError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(removeMessage(error), isFatal),
  );
  return { recordError: (error) => recordError(crashlytics, removeMessage(error)) };
}

export function createCrashReporter() {
  if (!Constants.expoConfig.extra.hasCrashlytics) return DISABLED_REPORTER;
  try {
    return startCrashlytics();
  } catch (error) {
    console.warn('Crashlytics failed to start', error);
    return DISABLED_REPORTER;
  }
}
