import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../i18n';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function PasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      icon="lock"
      secureTextEntry
      revealLabel={t('session.showPassword')}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
