import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Profile } from '../models/session';
import { subscribeToLiveUpdates } from '../services/liveUpdateService';
import { useSession } from './SessionProvider';
import { useIsOnline } from './useConnectivity';
import { useIsInForeground } from './useForeground';

/** Refetches what the server invalidates. A null `token` keeps the socket closed. */
export function useLiveUpdates(token: string | null, profile: Profile): void {
  const { serverUrl } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  // A suspended app's socket dies without an event, and would look open until its ping times out.
  const isInForeground = useIsInForeground();
  // The server assigns a socket's rooms when it connects, so a promotion needs a new socket.
  const isManager = profile.role !== 'employee' || profile.isSupervisor;

  useEffect(() => {
    if (token === null || !isOnline || !isInForeground) {
      return;
    }
    return subscribeToLiveUpdates({
      serverUrl,
      token,
      onInvalidate: topic =>
        queryClient.invalidateQueries({ queryKey: [topic] }),
      onConnect: () =>
        queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    });
  }, [serverUrl, token, isOnline, isInForeground, isManager, queryClient]);
}
