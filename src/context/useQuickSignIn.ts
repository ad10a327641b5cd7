import { useEffect, useState } from 'react';
import type { BiometryKind } from '../device/secureTokenStore';
import { useDependencies } from './DependenciesContext';
import { usePreferences } from './PreferencesProvider';
import { useSession } from './SessionProvider';
import { useIsInForeground } from './useForeground';
import { useStoredSession } from './useStoredSession';

type QuickSignIn = {
  /** Null when the phone has no enrolled biometrics. */
  biometryKind: BiometryKind | null;
  /** True while the keystore holds a session. */
  isEnabled: boolean;
  /** True once the signed-in employee has accepted or declined it on this phone. */
  hasChosen: boolean;
  /** Resolves to false when storing fails for a reason other than a cancelled prompt. */
  enable: () => Promise<boolean>;
  disable: () => Promise<void>;
};

export function useQuickSignIn(): QuickSignIn {
  const { secureTokenStore } = useDependencies();
  const { preferences, updatePreferences } = usePreferences();
  const { session } = useSession();
  const storedSession = useStoredSession();
  const [biometryKind, setBiometryKind] = useState<BiometryKind | null>(null);
  const { quickSignInChoices, storedSessionExpiresAt } = preferences;
  // Biometrics are enrolled in the phone's settings, while the app is in the background.
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (isInForeground) {
      secureTokenStore.getBiometryKind().then(setBiometryKind);
    }
  }, [secureTokenStore, isInForeground]);

  function recordChoice(isChosen: boolean): void {
    if (session) {
      updatePreferences({
        quickSignInChoices: {
          ...quickSignInChoices,
          [session.profile.id]: isChosen,
        },
      });
    }
  }

  return {
    biometryKind,
    isEnabled: storedSessionExpiresAt !== null,
    hasChosen: session !== null && session.profile.id in quickSignInChoices,

    async enable() {
      const status = session && (await storedSession.save(session));
      recordChoice(status === 'saved');
      return status === 'saved' || status === 'cancelled';
    },

    async disable() {
      recordChoice(false);
      await storedSession.clear();
    },
  };
}
