import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { hasErrorCode } from '../models/apiError';
import type { Credentials, PasswordChange, Session } from '../models/session';
import { createApiClient, type ApiClient } from '../services/apiClient';
import { createServerClock, type ServerClock } from '../services/serverClock';
import {
  clearSessionCaches,
  openSessionCache,
  type SessionCache,
} from '../services/sessionCache';
import {
  createSession,
  revokeSession,
  updatePassword,
} from '../services/sessionService';
import { useDependencies } from './DependenciesContext';
import { usePreferences } from './PreferencesProvider';
import { createRequiredContext } from './createRequiredContext';
import { useStoredSession, type UnlockFailure } from './useStoredSession';

type SessionValue = {
  session: Session | null;
  /** Null while signed out. */
  cache: SessionCache | null;
  /** True when the last session ended by expiry or revocation. */
  hasExpired: boolean;
  /** The password of a sign-in that must replace it. Held in memory only, until then. */
  temporaryPassword: string | null;
  serverUrl: string;
  serverClock: ServerClock;
  api: ApiClient;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Resolves to the reason when the biometric check does not release the session. */
  signInWithBiometrics: () => Promise<UnlockFailure | null>;
  signOut: () => Promise<void>;
  changePassword: (change: PasswordChange) => Promise<void>;
  changeServer: (serverUrl: string) => Promise<void>;
};

const [SessionContext, useSession] =
  createRequiredContext<SessionValue>('SessionContext');

export { useSession };

type Props = { children: ReactNode };

export function SessionProvider({ children }: Props) {
  const { keyValueStore, defaultServerUrl } = useDependencies();
  const { preferences, updatePreferences } = usePreferences();
  const storedSession = useStoredSession();
  const [serverClock] = useState(createServerClock);
  const [session, setSession] = useState<Session | null>(null);
  const [cache, setCache] = useState<SessionCache | null>(null);
  const [hasExpired, setHasExpired] = useState(false);
  const [temporaryPassword, setTemporaryPassword] = useState<string | null>(
    null,
  );
  // A 401 ends the session only if it answers this token. A late response to
  // a token that sign-out or a password change revoked is expected.
  const currentToken = useRef<string | null>(null);
  // Increases whenever a session starts or ends, or the server changes. A sign-in
  // or password change that began before that must not start its session.
  const generation = useRef(0);

  const serverUrl = preferences.serverUrl ?? defaultServerUrl;
  const token = session?.token;

  const endSession = useCallback(
    async (reason: 'expired' | 'requested') => {
      generation.current++;
      currentToken.current = null;
      cache?.close();
      setSession(null);
      setCache(null);
      setTemporaryPassword(null);
      setHasExpired(reason === 'expired');
      await Promise.all([
        storedSession.clear(),
        clearSessionCaches(keyValueStore),
      ]);
    },
    [cache, keyValueStore, storedSession],
  );

  const api = useMemo(
    () =>
      createApiClient({
        serverUrl,
        serverClock,
        token,
        onUnauthenticated() {
          if (token === currentToken.current) {
            endSession('expired');
          }
        },
      }),
    [serverUrl, serverClock, token, endSession],
  );

  /** Returns a function that tells whether `generation` has changed since this call. */
  function watchGeneration(): () => boolean {
    const initialGeneration = generation.current;
    return () => generation.current !== initialGeneration;
  }

  function startSession(newSession: Session): void {
    const newCache =
      cache ?? openSessionCache(keyValueStore, serverUrl, newSession.profile);
    generation.current++;
    currentToken.current = newSession.token;
    setSession(newSession);
    setCache(newCache);
    setHasExpired(false);
    clearSessionCaches(keyValueStore, newCache);
  }

  /** Starts a session that a password has created, in place of the one in the keystore. */
  async function storeAndStartSession(
    newSession: Session,
    isSuperseded: () => boolean,
  ): Promise<void> {
    const { id, mustChangePassword, company, account } = newSession.profile;
    if (!isSuperseded()) {
      updatePreferences({
        rememberedAccount: { companyCode: company.code, account },
      });
      await storedSession.clear();
    }
    if (
      !isSuperseded() &&
      preferences.quickSignInChoices[id] &&
      !mustChangePassword
    ) {
      await storedSession.save(newSession);
    }
    if (isSuperseded()) {
      const newApi = createApiClient({
        serverUrl,
        serverClock,
        token: newSession.token,
      });
      revokeSession(newApi).catch(() => undefined);
    } else {
      startSession(newSession);
    }
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const isSuperseded = watchGeneration();
    const newSession = await createSession(api, credentials);
    if (newSession.profile.mustChangePassword && !isSuperseded()) {
      setTemporaryPassword(credentials.password);
    }
    await storeAndStartSession(newSession, isSuperseded);
  }

  async function signInWithBiometrics(): Promise<UnlockFailure | null> {
    const isSuperseded = watchGeneration();
    const result = await storedSession.unlock();
    if (typeof result === 'string') {
      return result;
    }
    if (isSuperseded()) {
      return 'cancelled';
    }
    if (Date.parse(result.expiresAt) <= serverClock.getTime()) {
      await endSession('expired');
    } else {
      startSession(result);
    }
    return null;
  }

  async function signOut(): Promise<void> {
    // Sign-out must work offline. The token is deleted in either case.
    revokeSession(api).catch(() => undefined);
    await endSession('requested');
  }

  async function changePassword(change: PasswordChange): Promise<void> {
    const isSuperseded = watchGeneration();
    const previousToken = currentToken.current;
    currentToken.current = null;
    try {
      await storeAndStartSession(
        await updatePassword(api, change),
        isSuperseded,
      );
      setTemporaryPassword(null);
    } catch (error) {
      if (!isSuperseded()) {
        currentToken.current = previousToken;
        if (hasErrorCode(error, 'unauthenticated')) {
          await endSession('expired');
        }
      }
      throw error;
    }
  }

  async function changeServer(newServerUrl: string): Promise<void> {
    if (newServerUrl !== serverUrl) {
      updatePreferences({ serverUrl: newServerUrl });
      await endSession('requested');
    }
  }

  const value: SessionValue = {
    session,
    cache,
    hasExpired,
    temporaryPassword,
    serverUrl,
    serverClock,
    api,
    signIn,
    signInWithBiometrics,
    signOut,
    changePassword,
    changeServer,
  };
  return <SessionContext value={value}>{children}</SessionContext>;
}
