import { useState } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { useTranslation } from '../../i18n';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';

type Props = { onRetry: () => void; onReset: () => void };

export function UnreadablePrinters({ onRetry, onReset }: Props) {
  const { t } = useTranslation();
  const [isResetRequested, setIsResetRequested] = useState(false);

  return (
    <>
      <ErrorState
        title={t('printers.list.unreadableTitle')}
        message={t('printers.list.unreadableMessage')}
        onRetry={onRetry}
      />
      <Button
        variant="danger"
        label={t('printers.list.reset')}
        onPress={() => setIsResetRequested(true)}
      />
      <ConfirmationDialog
        visible={isResetRequested}
        icon="trash-2"
        title={t('printers.list.resetTitle')}
        message={t('printers.list.resetMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        destructive
        onConfirm={onReset}
        onCancel={() => setIsResetRequested(false)}
      />
    </>
  );
}
