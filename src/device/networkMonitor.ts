import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services/device';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    subscribe(listener) {
      let previousNetworkKey: string | null = null;
      const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) => {
        const networkKey = `${type}:${isConnected}`;
        if (networkKey === previousNetworkKey) return;
        previousNetworkKey = networkKey;
        // Reachability is ignored: it lags behind a returning signal, and it is false on a local
        // network that reaches the server but not the internet. Unknown counts as connected.
        listener(isConnected !== false);
      });
      // iOS delivers no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
