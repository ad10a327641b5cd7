import { showBanner } from '../../components/showBanner';
import { useQuickSignIn } from '../../context/useQuickSignIn';
import { useTranslation } from '../../i18n';

/** Serves the one-time offer and the switch in Settings. */
export function useQuickSignInViewModel() {
  const { t } = useTranslation();
  const { biometryKind, isEnabled, hasChosen, enable, disable } =
    useQuickSignIn();

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable) {
      await disable();
    } else if (!(await enable())) {
      showBanner({ tone: 'danger', title: t('settings.quickSignInFailed') });
    }
  }

  return {
    /** Null when the phone has no enrolled biometrics. */
    biometryName: biometryKind && t(`session.biometry.${biometryKind}`),
    isOffered: biometryKind !== null && !hasChosen,
    isEnabled,
    setEnabled,
  };
}
