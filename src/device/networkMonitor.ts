export type LocalNetwork = { ipAddress: string; subnetMask: string };

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change; returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
  /** Returns null when the phone is on neither Wi-Fi nor Ethernet. */
  getLocalNetwork(): Promise<LocalNetwork | null>;
}
