import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDependencies } from './DependenciesContext';
import { createRequiredContext } from './createRequiredContext';

type PendingLink = { url: string | null; clearUrl: () => void };

const [PendingLinkContext, usePendingLink] =
  createRequiredContext<PendingLink>('PendingLinkContext');

export { usePendingLink };

/**
 * Holds the last incoming link until a signed-in screen opens it. It must stay
 * above SignedInProviders, whose children remount when a session starts.
 */
export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { linkSource } = useDependencies();
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    linkSource
      .getInitialUrl()
      .then(initialUrl => setUrl(laterUrl => laterUrl ?? initialUrl));
    return linkSource.subscribe(setUrl);
  }, [linkSource]);

  const value = useMemo(() => ({ url, clearUrl: () => setUrl(null) }), [url]);

  return <PendingLinkContext value={value}>{children}</PendingLinkContext>;
}
