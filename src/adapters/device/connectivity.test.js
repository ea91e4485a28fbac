import NetInfo from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j means online is %s', (state, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the probe goes to our own server', () => {
  connectivity.subscribe(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.test/ping');
});

test('the probe decides instead of the system’s internet check', () => {
  connectivity.subscribe(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].useNativeReachability).toBe(false);
});
