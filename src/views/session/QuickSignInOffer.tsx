import { useTranslation } from '../../i18n';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { useQuickSignInViewModel } from '../../viewmodels/session/useQuickSignInViewModel';

export function QuickSignInOffer() {
  const { t } = useTranslation();
  const { isOffered, biometryName, setEnabled } = useQuickSignInViewModel();

  return (
    <ConfirmationDialog
      visible={isOffered}
      icon="smile"
      title={t('session.offer.title')}
      message={t('session.offer.message', { biometry: biometryName })}
      confirmLabel={t('session.offer.accept')}
      cancelLabel={t('session.offer.decline')}
      onConfirm={() => setEnabled(true)}
      onCancel={() => setEnabled(false)}
    />
  );
}
