import type { KeyValueStore } from '../device/keyValueStore';
import type { LanguagePreference } from '../i18n/language';
import type { AccountName } from '../models/session';

/** Settings of this phone. They outlive a session. */
export type Preferences = {
  language: LanguagePreference;
  /** Null selects the build's default. */
  serverUrl: string | null;
  rememberedAccount: AccountName | null;
  /** By employee ID. An employee without an entry has not been asked yet. */
  quickSignInChoices: Record<string, boolean>;
  /** The expiry of the session in the keystore, or null when it holds none. */
  storedSessionExpiresAt: string | null;
  /** The last print template's ID, by document type. */
  lastTemplateIds: Record<string, string>;
};

const STORAGE_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  serverUrl: null,
  rememberedAccount: null,
  quickSignInChoices: {},
  storedSessionExpiresAt: null,
  lastTemplateIds: {},
};

/** Resolves to the defaults when the stored value is unreadable, so that the app still starts. */
export async function loadPreferences(
  store: KeyValueStore,
): Promise<Preferences> {
  try {
    const json = await store.getItem(STORAGE_KEY);
    return { ...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}') };
  } catch {
    return DEFAULT_PREFERENCES;
  }
}

export function savePreferences(
  store: KeyValueStore,
  preferences: Preferences,
): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
