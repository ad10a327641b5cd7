import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { usePreferences } from '../../context/PreferencesProvider';
import { useSession } from '../../context/SessionProvider';
import { useQuickSignIn } from '../../context/useQuickSignIn';
import { useTranslation } from '../../i18n';
import { ApiError } from '../../models/apiError';
import type { Credentials } from '../../models/session';
import { showFormErrors } from '../showFormErrors';

export function useSignInViewModel() {
  const { t } = useTranslation();
  const { rememberedAccount, storedSessionExpiresAt } =
    usePreferences().preferences;
  const { signIn, signInWithBiometrics, hasExpired, serverClock } =
    useSession();
  const { biometryKind } = useQuickSignIn();
  const [isUnlocking, setIsUnlocking] = useState(false);
  const form = useForm<Credentials>({
    defaultValues: {
      companyCode: '',
      account: '',
      ...rememberedAccount,
      password: '',
    },
  });
  const { errors, isSubmitting } = form.formState;

  const hasStoredSession = storedSessionExpiresAt !== null;
  const hasStoredSessionExpired =
    hasStoredSession &&
    Date.parse(storedSessionExpiresAt) <= serverClock.getTime();
  const canUnlock = hasStoredSession && !hasStoredSessionExpired;

  async function submitCredentials(credentials: Credentials): Promise<void> {
    try {
      await signIn(credentials);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'signInLocked') {
        const minutes = Math.ceil(Number(error.params.retryAfterSeconds) / 60);
        form.setError('root', { message: t('session.locked', { minutes }) });
      } else {
        showFormErrors(form, error);
      }
    }
  }

  async function submit(): Promise<void> {
    if (!isSubmitting) {
      await form.handleSubmit(submitCredentials)();
    }
  }

  async function unlock(): Promise<void> {
    form.clearErrors();
    setIsUnlocking(true);
    const failure = await signInWithBiometrics();
    setIsUnlocking(false);
    if (failure && failure !== 'cancelled') {
      form.setError('root', { message: t(`session.unlockFailure.${failure}`) });
    }
  }

  return {
    control: form.control,
    focusField: form.setFocus,
    getTypedAccount: () => ({
      companyCode: form.getValues('companyCode'),
      account: form.getValues('account'),
    }),
    errorMessage: errors.root?.message,
    hasSessionExpired: hasExpired || hasStoredSessionExpired,
    /** Null hides the biometric button. */
    biometryKind: canUnlock ? biometryKind : null,
    isSubmitting,
    isUnlocking,
    submit,
    unlock,
  };
}
