import type { NetworkMonitor } from '../../../src/device/networkMonitor';
import { getPhoneSettings, subscribeToPhoneSettings } from '../phoneSettings';

export const simulatedNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(!getPhoneSettings().isOffline);
    notifyListener();
    return subscribeToPhoneSettings(notifyListener);
  },

  getLocalNetwork: async () => ({
    ipAddress: '192.0.2.10',
    subnetMask: '255.255.255.0',
  }),
};
