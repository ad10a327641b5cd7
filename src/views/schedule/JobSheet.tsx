import type { Job } from '../../models/schedule';
import { Sheet } from '../../ui/Sheet';
import { useJobSheetViewModel } from '../../viewmodels/schedule/useJobSheetViewModel';
import { EarlyStartStep, RemovalStep } from './JobConfirmationSteps';
import { JobFinishStep } from './JobFinishStep';
import { JobSummaryStep, type LinkTarget } from './JobSummaryStep';

type Props = { job: Job; linkTarget: LinkTarget; onClose: () => void };

export function JobSheet({ job, linkTarget, onClose }: Props) {
  const viewModel = useJobSheetViewModel(job, onClose);
  const { step, starting, removal } = viewModel;

  return (
    <Sheet
      visible
      title={job.orderNumber}
      subtitle={job.product}
      dismissible={!starting.isSubmitting && !removal.isSubmitting}
      onClose={onClose}
    >
      {step === 'summary' && (
        <JobSummaryStep
          job={job}
          linkTarget={linkTarget}
          viewModel={viewModel}
        />
      )}
      {step === 'startEarly' && (
        <EarlyStartStep job={job} viewModel={viewModel} />
      )}
      {step === 'finish' && <JobFinishStep job={job} viewModel={viewModel} />}
      {step === 'remove' && <RemovalStep viewModel={viewModel} />}
    </Sheet>
  );
}
