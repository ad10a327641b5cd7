import { useTranslation } from '../../i18n';
import { getLineConflict, type Job } from '../../models/schedule';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { useIntervalFormatter } from '../../viewmodels/schedule/useIntervalFormatter';
import type { JobSheetViewModel } from '../../viewmodels/schedule/useJobSheetViewModel';

type Props = { viewModel: JobSheetViewModel };

export function EarlyStartStep({ job, viewModel }: Props & { job: Job }) {
  const { t } = useTranslation();
  const formatInterval = useIntervalFormatter();
  const { starting, earlyStartPlacement } = viewModel;
  const conflictingJob = getLineConflict(starting.error)?.conflictingJob;

  return (
    <>
      <Notice
        tone="warning"
        title={t('schedule.job.startEarlyTitle')}
        text={t('schedule.job.startEarlyMessage', {
          plannedInterval: formatInterval(job),
          interval: formatInterval(earlyStartPlacement ?? job),
        })}
      />
      {conflictingJob ? (
        <Notice
          tone="danger"
          title={t('errors.lineBusy')}
          text={t('schedule.job.startEarlyConflict', {
            line: conflictingJob.line,
            number: conflictingJob.orderNumber,
            interval: formatInterval(conflictingJob),
          })}
        />
      ) : (
        starting.errorMessage && (
          <Notice tone="danger" text={starting.errorMessage} />
        )
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => viewModel.showStep('summary')}
        />
        <Button
          label={t('schedule.job.startNow')}
          busy={starting.isSubmitting}
          onPress={() => starting.submit(undefined)}
        />
      </ButtonRow>
    </>
  );
}

export function RemovalStep({ viewModel }: Props) {
  const { t } = useTranslation();
  const { removal } = viewModel;

  return (
    <>
      <Notice
        tone="warning"
        title={t('schedule.job.removeTitle')}
        text={t('schedule.job.removeMessage')}
      />
      {removal.errorMessage && (
        <Notice tone="danger" text={removal.errorMessage} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={() => viewModel.showStep('summary')}
        />
        <Button
          variant="destructive"
          label={t('schedule.job.remove')}
          busy={removal.isSubmitting}
          onPress={() => removal.submit(undefined)}
        />
      </ButtonRow>
    </>
  );
}
