import NetInfo from '@react-native-community/netinfo';

import { API_URL } from '../../api/config';

export const connectivity = {
  subscribe(listener) {
    // By default, NetInfo probes a Google address on iOS.
    NetInfo.configure({
      reachabilityUrl: `${API_URL}/ping`,
      reachabilityMethod: 'HEAD',
      // Any answer proves a connection; a failing server is reported by the request that meets it.
      reachabilityTest: async () => true,
    });
    // `null` means unknown, which counts as online.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
  },
};
