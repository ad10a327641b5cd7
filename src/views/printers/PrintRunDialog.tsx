import { useTranslation } from '../../i18n';
import type { PrintProgress } from '../../printing/jobs/printJob';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ProgressBar } from '../../ui/ProgressBar';
import type { PrintRun } from '../../viewmodels/printers/usePrintRun';

/** The part of the progress bar that each stage fills, as a start and an end. */
const STAGE_RANGES: Record<PrintProgress['stage'], [number, number]> = {
  connecting: [0.05, 0.05],
  searching: [0.1, 0.1],
  rendering: [0.15, 0.35],
  sending: [0.35, 0.9],
};

type Props = {
  run: PrintRun;
  /** Offered in place of Retry when the printer takes none of the app's formats. */
  exportAction?: { label: string; onPress: () => void };
};

/** Shows a job's progress, and then its failure. */
export function PrintRunDialog({ run, exportAction }: Props) {
  const { t } = useTranslation();
  const { state } = run;
  if (!state) {
    return null;
  }
  const { name } = state.job.printer;

  if (state.status === 'running') {
    const { stage, fraction } = state.progress;
    const [start, end] = STAGE_RANGES[stage];
    const isWaiting = stage === 'sending' && fraction === 1;
    return (
      <Dialog
        visible
        icon="printer"
        title={t('printers.job.title', { name })}
        message={t(
          isWaiting ? 'printers.job.waiting' : `printers.job.stages.${stage}`,
        )}
        onRequestClose={run.cancel}
      >
        <ProgressBar
          label={t('printers.job.progress')}
          fraction={start + (end - start) * fraction}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={run.cancel}
        />
      </Dialog>
    );
  }

  const remedy = t(`printers.job.remedies.${state.reason}`, { name });
  return (
    <Dialog
      visible
      icon="alert-circle"
      tone="danger"
      title={t('printers.job.failed', {
        reason: t(`printers.job.reasons.${state.reason}`),
      })}
      message={
        state.mayHavePrinted
          ? `${remedy} ${t('printers.job.mayHavePrinted')}`
          : remedy
      }
      onRequestClose={run.dismissFailure}
    >
      {state.reason === 'unsupportedFormat' && exportAction ? (
        <Button
          icon="share"
          label={exportAction.label}
          onPress={() => {
            run.dismissFailure();
            exportAction.onPress();
          }}
        />
      ) : (
        <Button
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={run.retry}
        />
      )}
      <Button
        variant="secondary"
        label={t('common.close')}
        onPress={run.dismissFailure}
      />
    </Dialog>
  );
}
