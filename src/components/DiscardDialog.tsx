import { useTranslation } from '../i18n';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

type Props = {
  visible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
};

export function DiscardDialog({ visible, onDiscard, onKeepEditing }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      visible={visible}
      icon="trash-2"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      destructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
