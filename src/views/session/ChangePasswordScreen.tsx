import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormScreen } from '../../components/FormScreen';
import { PasswordField } from '../../components/PasswordField';
import { MIN_PASSWORD_LENGTH } from '../../config/app';
import { useTranslation } from '../../i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { useChangePasswordViewModel } from '../../viewmodels/session/useChangePasswordViewModel';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useChangePasswordViewModel();
  const { control, rules, isTemporary, errorMessage } = form;

  return (
    <FormScreen
      title={t('settings.password.title')}
      onBack={isTemporary ? undefined : form.goBack}
    >
      {isTemporary && (
        <Notice tone="active" text={t('settings.password.temporaryNotice')} />
      )}
      <Card>
        {!isTemporary && (
          <PasswordField
            control={control}
            name="currentPassword"
            rules={rules.currentPassword}
            label={t('settings.password.current')}
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.focusField('newPassword')}
          />
        )}
        <PasswordField
          control={control}
          name="newPassword"
          rules={rules.newPassword}
          label={t('settings.password.new')}
          hint={t('settings.password.lengthHint', {
            length: MIN_PASSWORD_LENGTH,
          })}
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField('repeatedPassword')}
        />
        <PasswordField
          control={control}
          name="repeatedPassword"
          rules={rules.repeatedPassword}
          label={t('settings.password.repeat')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </Card>
      {errorMessage && <Notice tone="danger" text={errorMessage} />}
      <Button
        label={t('common.save')}
        icon="check"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {isTemporary && (
        <Button
          variant="text"
          label={t('settings.signOut')}
          onPress={form.signOut}
        />
      )}
      <DiscardChangesDialog hasChanges={form.hasChanges} />
    </FormScreen>
  );
}
