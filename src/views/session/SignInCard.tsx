import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { PasswordField } from '../../components/PasswordField';
import { useTranslation } from '../../i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Typography } from '../../ui/Typography';
import { cornerRadii, elevations, spacingScale } from '../../ui/tokens';
import { useSignInViewModel } from '../../viewmodels/session/useSignInViewModel';
import { AccountFields } from './AccountFields';
import { ForgotPasswordButton } from './ForgotPasswordButton';

type Props = { style: StyleProp<ViewStyle> };

export function SignInCard({ style }: Props) {
  const { t } = useTranslation();
  const signIn = useSignInViewModel();
  const { control, biometryKind, errorMessage } = signIn;

  return (
    <Card style={[styles.card, style]}>
      <Typography role="heading" variant="heading">
        {t('session.signIn')}
      </Typography>
      {signIn.hasSessionExpired && !errorMessage && (
        <Notice tone="active" text={t('errors.unauthenticated')} />
      )}
      <AccountFields
        control={control}
        returnKeyType="next"
        onSubmitCompanyCode={() => signIn.focusField('account')}
        onSubmitAccount={() => signIn.focusField('password')}
      />
      <PasswordField
        control={control}
        name="password"
        rules={{ required: t('session.passwordRequired') }}
        label={t('session.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={signIn.submit}
      />
      {errorMessage && <Notice tone="danger" text={errorMessage} />}
      <Button
        label={t('session.signIn')}
        trailingIcon="arrow-right"
        busy={signIn.isSubmitting}
        onPress={signIn.submit}
      />
      {biometryKind && (
        <Button
          variant="secondary"
          icon={biometryKind.startsWith('face') ? 'smile' : 'target'}
          label={t('session.useBiometry', {
            biometry: t(`session.biometry.${biometryKind}`),
          })}
          busy={signIn.isUnlocking}
          onPress={signIn.unlock}
        />
      )}
      <ForgotPasswordButton getTypedAccount={signIn.getTypedAccount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 14,
    padding: spacingScale.xl,
    borderRadius: cornerRadii.header,
    ...elevations.raised,
  },
});
