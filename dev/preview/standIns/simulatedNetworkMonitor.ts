import type { NetworkMonitor } from '../../../src/device/networkMonitor';
import { getPhoneSettings, subscribeToPhoneSettings } from '../phoneSettings';
import { getSimulatedLocalNetwork } from './simulatedLan';

export const simulatedNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(!getPhoneSettings().isOffline);
    notifyListener();
    return subscribeToPhoneSettings(notifyListener);
  },

  getLocalNetwork: getSimulatedLocalNetwork,
};
