import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { NetworkMonitor } from '../device/networkMonitor';

/** Reports the connection to React Query, which refetches when it returns. */
export function useConnectivityTracking(networkMonitor: NetworkMonitor): void {
  useEffect(
    () =>
      networkMonitor.subscribe(isConnected =>
        onlineManager.setOnline(isConnected),
      ),
    [networkMonitor],
  );
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
