import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { crashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

beforeEach(() => {
  jest.resetAllMocks();
  Constants.expoConfig.extra.hasCrashlytics = true;
});

test('a report leaves out the message, which can quote the member', () => {
  crashReporter.recordError(new TypeError('Cannot parse "Helena Prado"'));

  const [, report] = recordError.mock.lastCall;
  expect(`${report.message} ${report.stack}`).not.toContain('Helena');
});

test('nothing is reported without a Firebase configuration', () => {
  Constants.expoConfig.extra.hasCrashlytics = false;

  crashReporter.recordError(new Error('Crash'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a failure of Crashlytics does not reach the caller', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  getCrashlytics.mockImplementation(() => {
    throw new Error('No Firebase App');
  });

  expect(() => crashReporter.recordError(new Error('Crash'))).not.toThrow();
});
