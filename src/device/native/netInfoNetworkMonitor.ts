import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../networkMonitor';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  // The default reachability check sends requests to a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS sends no network events to an app in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown, which must not block a punch.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),

    async getLocalNetwork() {
      const { type, details } = await NetInfo.refresh();
      if (type !== 'wifi' && type !== 'ethernet') {
        return null;
      }
      return details?.ipAddress && details.subnet
        ? { ipAddress: details.ipAddress, subnetMask: details.subnet }
        : null;
    },
  };
}
