import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { TimeZoneContext } from '../i18n/useFormatter';
import type { Profile, Session } from '../models/session';
import { getProfile } from '../services/sessionService';
import { useSession } from './SessionProvider';
import { createRequiredContext } from './createRequiredContext';
import { useLiveUpdates } from './useLiveUpdates';

const [ProfileContext, useProfile] =
  createRequiredContext<Profile>('ProfileContext');

export { useProfile };

type Props = { session: Session; children: ReactNode };

/** Provides the signed-in employee, kept current so that a role change applies at once. */
export function ProfileProvider({ session, children }: Props) {
  const { api } = useSession();
  const { data: profile } = useQuery({
    // A password change starts a new session, whose profile replaces this one.
    queryKey: ['profile', session.expiresAt],
    queryFn: () => getProfile(api),
    initialData: session.profile,
    refetchOnMount: false,
    meta: { isPersisted: false },
  });
  useLiveUpdates(profile.mustChangePassword ? null : session.token, profile);

  return (
    <ProfileContext value={profile}>
      <TimeZoneContext value={profile.company.timezone}>
        {children}
      </TimeZoneContext>
    </ProfileContext>
  );
}
