import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToLiveUpdates } from '../services/liveUpdateService';
import { useSession } from './SessionProvider';
import { useIsOnline } from './useConnectivity';

/** Refetches what the server invalidates. A null `token` keeps the socket closed. */
export function useLiveUpdates(token: string | null): void {
  const { serverUrl } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === null || !isOnline) {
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
  }, [serverUrl, token, isOnline, queryClient]);
}
