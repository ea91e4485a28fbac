import NetInfo from '@react-native-community/netinfo';

import { API_URL } from '../../api/config';

export const connectivity = {
  subscribe(listener) {
    // By default, NetInfo probes a Google address on iOS.
    NetInfo.configure({
      reachabilityUrl: `${API_URL}/ping`,
      reachabilityMethod: 'HEAD',
      // Android's own result is about the internet, and our server can be on the local network.
      useNativeReachability: false,
      // Any response proves a connection; each request reports a server error itself.
      reachabilityTest: async () => true,
    });
    // `null` means unknown, which counts as online.
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
  },
};
