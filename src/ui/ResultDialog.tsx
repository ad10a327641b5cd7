import { Button } from './Button';
import { Dialog } from './Dialog';
import type { Tone } from './tokens';
import { TONE_ICONS } from './toneIcons';

type Props = {
  visible: boolean;
  tone: Tone;
  title: string;
  message: string;
  closeLabel: string;
  onClose: () => void;
};

export function ResultDialog({ closeLabel, onClose, ...dialogProps }: Props) {
  return (
    <Dialog
      {...dialogProps}
      icon={TONE_ICONS[dialogProps.tone]}
      onRequestClose={onClose}
    >
      <Button label={closeLabel} onPress={onClose} />
    </Dialog>
  );
}
