import type { LocalNetwork } from '../../../src/device/networkMonitor';
import { InMemoryNetwork } from '../../printerSimulator/inMemoryNetwork';
import { createFactoryPrinters } from '../../printerSimulator/printers';

const PHONE_IP = '192.0.2.10';

const LOCAL_NETWORKS = {
  connected: { ipAddress: PHONE_IP, subnetMask: '255.255.255.0' },
  largeSubnet: { ipAddress: PHONE_IP, subnetMask: '255.255.0.0' },
  permissionDenied: { ipAddress: PHONE_IP, subnetMask: '255.255.255.0' },
  disconnected: null,
};

export type WifiState = keyof typeof LOCAL_NETWORKS;

export const simulatedPrinters = createFactoryPrinters();
export const simulatedLan = new InMemoryNetwork(
  Object.values(simulatedPrinters),
);

let wifiState: WifiState = 'connected';

export function setWifiState(state: WifiState): void {
  wifiState = state;
  simulatedLan.isPermissionDenied = state === 'permissionDenied';
}

export async function getSimulatedLocalNetwork(): Promise<LocalNetwork | null> {
  return LOCAL_NETWORKS[wifiState];
}
