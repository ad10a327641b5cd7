import { useEffect, useId, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let sheetIds: string[] = [];

function setSheetIds(newSheetIds: string[]): void {
  sheetIds = newSheetIds;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Keeps the calling sheet on the stack while it is mounted. Returns true while a later sheet covers it. */
export function useSheetStackEntry(): boolean {
  const sheetId = useId();

  useEffect(() => {
    setSheetIds([...sheetIds, sheetId]);
    return () => setSheetIds(sheetIds.filter(id => id !== sheetId));
  }, [sheetId]);

  return useSyncExternalStore(subscribe, () =>
    sheetIds.slice(0, -1).includes(sheetId),
  );
}

export function useHasOpenSheet(): boolean {
  return useSyncExternalStore(subscribe, () => sheetIds.length > 0);
}
