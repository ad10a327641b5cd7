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
    // iOS is `inactive` during a Face ID or permission prompt, which needs no refetch.
    const appStateSubscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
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

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}
