import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from '../services';

export function createConnectivityService(): ConnectivityService {
  // By default NetInfo probes a third party's server. The sync engine finds out whether ours answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToNetwork: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
