import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePreferences } from '../../context/PreferencesProvider';
import { useProfile } from '../../context/ProfileProvider';
import { useSession } from '../../context/SessionProvider';
import type { LanguagePreference } from '../../i18n/language';
import type { RootNavigation } from '../../navigation/routes';

type DialogName = 'language' | 'signOut' | 'forgetAccount';

export function useSettingsViewModel() {
  const navigation = useNavigation<RootNavigation>();
  const profile = useProfile();
  const { signOut } = useSession();
  const { preferences, updatePreferences } = usePreferences();
  const [visibleDialog, setVisibleDialog] = useState<DialogName | null>(null);

  async function forgetAccount(): Promise<void> {
    const quickSignInChoices = { ...preferences.quickSignInChoices };
    delete quickSignInChoices[profile.id];
    updatePreferences({ rememberedAccount: null, quickSignInChoices });
    await signOut();
  }

  return {
    profile,
    language: preferences.language,
    setLanguage: (language: LanguagePreference) =>
      updatePreferences({ language }),
    visibleDialog,
    showDialog: (name: DialogName) => setVisibleDialog(name),
    closeDialog: () => setVisibleDialog(null),
    openChangePassword: () => navigation.navigate('ChangePassword'),
    openPrinters: () => navigation.navigate('Printers'),
    signOut,
    forgetAccount,
  };
}
