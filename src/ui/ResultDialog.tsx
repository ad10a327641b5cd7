import { Button } from './Button';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { toneIcons } from './Notice';
import type { Tone } from './tokens';

type Props = {
  visible: boolean;
  tone: Tone;
  icon?: IconName;
  title: string;
  message: string;
  closeLabel: string;
  onClose: () => void;
  /** The next step, such as Retry. */
  action?: { label: string; onPress: () => void };
};

export function ResultDialog({
  tone,
  icon = toneIcons[tone],
  closeLabel,
  onClose,
  action,
  ...dialogProps
}: Props) {
  return (
    <Dialog {...dialogProps} tone={tone} icon={icon} onRequestClose={onClose}>
      {action && <Button {...action} />}
      <Button
        label={closeLabel}
        variant={action ? 'secondary' : 'primary'}
        onPress={onClose}
      />
    </Dialog>
  );
}
