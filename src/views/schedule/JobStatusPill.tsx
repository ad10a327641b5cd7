import { useTranslation } from '../../i18n';
import type { JobStatus } from '../../models/schedule';
import { StatusPill } from '../../ui/StatusPill';
import type { Tone } from '../../ui/tokens';

export const jobTones: Record<JobStatus, Tone> = {
  planned: 'planned',
  running: 'active',
  finished: 'success',
};

export function JobStatusPill({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`schedule.statuses.${status}`)}
      tone={jobTones[status]}
      icon={status === 'finished' ? 'lock' : undefined}
    />
  );
}
