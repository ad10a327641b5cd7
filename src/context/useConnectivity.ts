import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../device/networkMonitor';

/** Reports the connection and the foreground state to React Query, which refetches when either returns. */
export function useConnectivityTracking(networkMonitor: NetworkMonitor): void {
  useEffect(() => {
    const unsubscribe = networkMonitor.subscribe(isConnected =>
      onlineManager.setOnline(isConnected),
    );
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [networkMonitor]);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}
