import { useMemo } from 'react';
import type {
  BiometricFailure,
  BiometricPrompt,
} from '../device/secureTokenStore';
import { i18next } from '../i18n';
import type { Session } from '../models/session';
import { useDependencies } from './DependenciesContext';
import { usePreferences } from './PreferencesProvider';

export type UnlockFailure = 'missing' | BiometricFailure;

type StoredSession = {
  save: (session: Session) => Promise<'saved' | BiometricFailure>;
  unlock: () => Promise<Session | UnlockFailure>;
  clear: () => Promise<void>;
};

function getPrompt(): BiometricPrompt {
  return {
    title: i18next.t('session.promptTitle'),
    cancel: i18next.t('common.cancel'),
  };
}

/** Accesses the session in the keystore and keeps `storedSessionExpiresAt` in step with it. */
export function useStoredSession(): StoredSession {
  const { secureTokenStore } = useDependencies();
  const { updatePreferences } = usePreferences();

  return useMemo(() => {
    async function clear(): Promise<void> {
      updatePreferences({ storedSessionExpiresAt: null });
      // A failing keystore must not block a password sign-in. Without an expiry, no entry is read.
      await secureTokenStore.clear().catch(() => undefined);
    }

    return {
      clear,

      async save(session) {
        const secret = JSON.stringify(session);
        const status = await secureTokenStore.save(secret, getPrompt());
        if (status === 'saved') {
          updatePreferences({ storedSessionExpiresAt: session.expiresAt });
        }
        return status;
      },

      async unlock() {
        const result = await secureTokenStore.unlock(getPrompt());
        if (result.status === 'unlocked') {
          return JSON.parse(result.secret) as Session;
        }
        if (result.status === 'missing') {
          await clear();
        }
        return result.status;
      },
    };
  }, [secureTokenStore, updatePreferences]);
}
