import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

const ERROR = new TypeError('Cannot parse "Helena Prado"');
const crashlyticsHandler = jest.fn();

function describeReport({ message, stack }) {
  return `${message} ${stack}`;
}

beforeEach(() => {
  jest.resetAllMocks();
  Constants.expoConfig.extra.hasCrashlytics = true;
  global.ErrorUtils = { getGlobalHandler: () => crashlyticsHandler, setGlobalHandler: jest.fn() };
});

test('a caught error is reported without its message', () => {
  createCrashReporter().recordError(ERROR);

  expect(describeReport(recordError.mock.lastCall[1])).not.toContain('Helena');
});

test('an uncaught error is reported without its message', () => {
  createCrashReporter();

  global.ErrorUtils.setGlobalHandler.mock.lastCall[0](ERROR, true);

  expect(describeReport(crashlyticsHandler.mock.lastCall[0])).not.toContain('Helena');
});

test('nothing is reported without a Firebase configuration', () => {
  Constants.expoConfig.extra.hasCrashlytics = false;

  createCrashReporter().recordError(ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a failure to start Crashlytics does not reach the app', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  getCrashlytics.mockImplementation(() => {
    throw new Error('No Firebase App');
  });

  expect(() => createCrashReporter().recordError(ERROR)).not.toThrow();
});
