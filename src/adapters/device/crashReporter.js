import Constants from 'expo-constants';

function loadCrashlytics() {
  // Loaded on demand: without Firebase's service files the native module has no default app.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

/** A message can quote what the member typed, so only the type and the stack frames are kept. */
function removeMessage(error) {
  const report = new Error(error.name);
  report.stack = error.stack?.replace(error.message, '');
  return report;
}

export const crashReporter = {
  recordError(error) {
    if (!Constants.expoConfig.extra.hasCrashlytics) return;
    try {
      loadCrashlytics()(removeMessage(error));
    } catch (reportError) {
      console.warn('Crashlytics recordError failed', reportError);
    }
  },
};
