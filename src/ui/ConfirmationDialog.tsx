import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

type Props = {
  visible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmationDialog({
  confirmLabel,
  cancelLabel,
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: Props) {
  function requestClose() {
    if (!busy) {
      onCancel();
    }
  }

  return (
    <Dialog
      {...dialogProps}
      tone={destructive ? 'danger' : undefined}
      onRequestClose={requestClose}
    >
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        disabled={busy}
        onPress={onCancel}
      />
    </Dialog>
  );
}
