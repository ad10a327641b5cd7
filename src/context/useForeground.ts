import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports the app's state to React Query, which refetches on a return to the foreground. */
export function useForegroundTracking(): void {
  useEffect(() => {
    // iOS is `inactive` during a Face ID or permission prompt, which needs no refetch.
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
}
