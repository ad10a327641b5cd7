import { useRef, useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import type { Coordinates } from '../../device/locationProvider';

export const LOCATION_TIMEOUT_MS = 3000;

export type LocationStatus = 'locating' | 'attached' | 'unavailable';

type Lookup = { result: Promise<Coordinates | null> };

export function useLocationLookup() {
  const { locationProvider } = useDependencies();
  const [status, setStatus] = useState<LocationStatus>('unavailable');
  const lookupRef = useRef<Lookup | null>(null);

  function startLookup(): void {
    const position = locationProvider.getCoordinates().catch(() => null);
    const timeout = new Promise<null>(resolve =>
      setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS),
    );
    const lookup = { result: Promise.race([position, timeout]) };

    function applyResult(coordinates: Coordinates | null) {
      lookup.result = Promise.resolve(coordinates);
      if (lookupRef.current === lookup) {
        setStatus(coordinates ? 'attached' : 'unavailable');
      }
    }

    lookupRef.current = lookup;
    setStatus('locating');
    lookup.result.then(applyResult);
    // A position can follow the timeout, after the permission prompt or a slow fix.
    position.then(applyResult);
  }

  return {
    status,
    startLookup,
    /** Resolves at most `LOCATION_TIMEOUT_MS` after `startLookup`, and never rejects. */
    waitForCoordinates: async () => lookupRef.current?.result ?? null,
  };
}
