import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { i18next } from '../i18n';
import { matchLanguage } from '../i18n/language';
import {
  loadPreferences,
  savePreferences,
  type Preferences,
} from '../services/preferenceService';
import { useDependencies } from './DependenciesContext';
import { createRequiredContext } from './createRequiredContext';
import { useIsInForeground } from './useForeground';

type PreferencesValue = {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
};

const [PreferencesContext, usePreferences] =
  createRequiredContext<PreferencesValue>('PreferencesContext');

export { usePreferences };

type Props = {
  /** Shown until the preferences are loaded. */
  fallback: ReactNode;
  children: ReactNode;
};

export function PreferencesProvider({ fallback, children }: Props) {
  const { keyValueStore, getLanguageTags } = useDependencies();
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const language = preferences?.language ?? 'system';
  // Android keeps the app running while the phone's language is changed.
  const isInForeground = useIsInForeground();

  useEffect(() => {
    loadPreferences(keyValueStore).then(setPreferences);
  }, [keyValueStore]);

  useEffect(() => {
    if (preferences) {
      savePreferences(keyValueStore, preferences);
    }
  }, [keyValueStore, preferences]);

  useEffect(() => {
    const newLanguage =
      language === 'system' ? matchLanguage(getLanguageTags()) : language;
    if (isInForeground && newLanguage !== i18next.language) {
      i18next.changeLanguage(newLanguage);
    }
  }, [language, getLanguageTags, isInForeground]);

  const updatePreferences = useCallback((changes: Partial<Preferences>) => {
    setPreferences(current => current && { ...current, ...changes });
  }, []);

  const value = useMemo(
    () => preferences && { preferences, updatePreferences },
    [preferences, updatePreferences],
  );

  if (!value) {
    return fallback;
  }
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}
