import type { ReactNode } from 'react';
import { ProfileProvider } from './ProfileProvider';
import { QueryProvider } from './QueryProvider';
import { useSession } from './SessionProvider';

type Props = { children: ReactNode };

/** Adds the providers that exist only during a session. `children` remount when one starts or ends. */
export function SignedInProviders({ children }: Props) {
  const { session, cache } = useSession();
  if (!session || !cache) {
    return children;
  }
  return (
    <QueryProvider cache={cache}>
      <ProfileProvider session={session}>{children}</ProfileProvider>
    </QueryProvider>
  );
}
