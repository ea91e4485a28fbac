const { extra } = require('./app.config');

const UNLINKED = { platforms: { android: null, ios: null } };

// Crashlytics' iOS build phase fails without a service file, and runs whenever it is linked.
module.exports = {
  dependencies: extra.hasCrashlytics
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
