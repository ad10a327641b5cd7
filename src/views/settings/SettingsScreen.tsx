import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { APP_VERSION } from '../../config/app';
import { useTranslation } from '../../i18n';
import type { LanguagePreference } from '../../i18n/language';
import { Card } from '../../ui/Card';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { ListRow } from '../../ui/ListRow';
import { OptionDialog } from '../../ui/OptionDialog';
import { SectionTitle } from '../../ui/SectionTitle';
import { SwitchRow } from '../../ui/SwitchRow';
import { Typography } from '../../ui/Typography';
import { useQuickSignInViewModel } from '../../viewmodels/session/useQuickSignInViewModel';
import { useSettingsViewModel } from '../../viewmodels/settings/useSettingsViewModel';
import { ProfileSummary } from './ProfileSummary';

const LANGUAGES: LanguagePreference[] = ['system', 'en', 'zh-Hant'];

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useSettingsViewModel();
  const { biometryName, isEnabled, setEnabled } = useQuickSignInViewModel();
  const { visibleDialog, showDialog, closeDialog } = settings;

  return (
    <Screen>
      <ScreenHeader variant="list" title={t('settings.title')}>
        <ProfileSummary profile={settings.profile} />
      </ScreenHeader>
      <ScrollContent>
        <SectionTitle title={t('settings.security')} />
        <Card>
          <SwitchRow
            icon="smile"
            title={t('settings.quickSignIn')}
            subtitle={
              biometryName
                ? t('settings.quickSignInHint', { biometry: biometryName })
                : t('settings.quickSignInUnavailable')
            }
            value={isEnabled}
            disabled={!biometryName && !isEnabled}
            onValueChange={setEnabled}
          />
          <ListRow
            icon="key"
            title={t('settings.password.title')}
            onPress={settings.openChangePassword}
          />
        </Card>
        <SectionTitle title={t('settings.preferences')} />
        <Card>
          <ListRow
            icon="globe"
            title={t('settings.language')}
            subtitle={t(`settings.languages.${settings.language}`)}
            onPress={() => showDialog('language')}
          />
          <ListRow
            icon="printer"
            title={t('settings.printers')}
            subtitle={t('settings.printersHint')}
            onPress={settings.openPrinters}
          />
        </Card>
        <SectionTitle title={t('settings.accountSection')} />
        <Card>
          <ListRow
            icon="log-out"
            title={t('settings.signOut')}
            onPress={() => showDialog('signOut')}
          />
          <ListRow
            icon="user-x"
            title={t('settings.forgetAccount')}
            subtitle={t('settings.forgetAccountHint')}
            destructive
            onPress={() => showDialog('forgetAccount')}
          />
        </Card>
        <Typography variant="caption" align="center">
          {t('settings.version', { version: APP_VERSION })}
        </Typography>
      </ScrollContent>

      <OptionDialog
        visible={visibleDialog === 'language'}
        title={t('settings.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
        selectedValue={settings.language}
        onSelect={settings.setLanguage}
        onClose={closeDialog}
      />
      <ConfirmationDialog
        visible={visibleDialog === 'signOut'}
        icon="log-out"
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        cancelLabel={t('common.cancel')}
        onConfirm={settings.signOut}
        onCancel={closeDialog}
      />
      <ConfirmationDialog
        visible={visibleDialog === 'forgetAccount'}
        icon="user-x"
        title={t('settings.forgetAccountTitle')}
        message={t('settings.forgetAccountMessage')}
        confirmLabel={t('settings.forgetAccount')}
        cancelLabel={t('common.cancel')}
        destructive
        onConfirm={settings.forgetAccount}
        onCancel={closeDialog}
      />
    </Screen>
  );
}
