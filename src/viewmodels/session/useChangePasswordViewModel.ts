import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { showBanner } from '../../components/showBanner';
import { MIN_PASSWORD_LENGTH } from '../../config/app';
import { useProfile } from '../../context/ProfileProvider';
import { useSession } from '../../context/SessionProvider';
import { useTranslation } from '../../i18n';
import type { PasswordChange } from '../../models/session';
import type { RootNavigation } from '../../navigation/routes';
import { showFormErrors } from '../showFormErrors';

type FormValues = PasswordChange & { repeatedPassword: string };

export function useChangePasswordViewModel() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { changePassword, signOut, temporaryPassword } = useSession();
  const isTemporary = useProfile().mustChangePassword;
  const form = useForm<FormValues>({
    defaultValues: {
      currentPassword: temporaryPassword ?? '',
      newPassword: '',
      repeatedPassword: '',
    },
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  useEffect(() => {
    if (isSubmitSuccessful && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  async function savePassword({ currentPassword, newPassword }: FormValues) {
    try {
      await changePassword({ currentPassword, newPassword });
      showBanner({
        tone: 'success',
        title: t('settings.password.changed'),
        message: isTemporary
          ? undefined
          : t('settings.password.changedMessage'),
      });
    } catch (error) {
      showFormErrors(form, error);
    }
  }

  async function submit(): Promise<void> {
    if (!isSubmitting) {
      await form.handleSubmit(savePassword)();
    }
  }

  const rules = {
    currentPassword: { required: t('session.passwordRequired') },
    newPassword: {
      validate(value: string, { currentPassword }: FormValues) {
        if (value.length < MIN_PASSWORD_LENGTH) {
          return t('settings.password.tooShort', {
            length: MIN_PASSWORD_LENGTH,
          });
        }
        return value !== currentPassword || t('settings.password.unchanged');
      },
    },
    repeatedPassword: {
      validate: (value: string, { newPassword }: FormValues) =>
        value === newPassword || t('settings.password.mismatch'),
    },
  };

  return {
    control: form.control,
    focusField: form.setFocus,
    rules,
    errorMessage: errors.root?.message,
    hasChanges: isDirty && !isSubmitSuccessful && !isTemporary,
    isTemporary,
    isSubmitting,
    submit,
    signOut,
    goBack: navigation.goBack,
  };
}
