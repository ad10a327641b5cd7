import { useEffect, useReducer } from 'react';
import { useSession } from './SessionProvider';

/** Returns the server's time in milliseconds, and renders again at each multiple of `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const { serverClock } = useSession();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const delayMs = intervalMs - (serverClock.getTime() % intervalMs);
    const timer = setTimeout(requestRender, delayMs);
    return () => clearTimeout(timer);
  });

  return serverClock.getTime();
}
