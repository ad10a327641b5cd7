import { useTranslation } from '../../i18n';
import type { JobDisplayStatus } from '../../models/jobTiming';
import { StatusPill } from '../../ui/StatusPill';
import type { Tone } from '../../ui/tokens';

export const jobTones: Record<JobDisplayStatus, Tone> = {
  planned: 'planned',
  notStarted: 'warning',
  running: 'active',
  overrunning: 'warning',
  finished: 'success',
};

export function JobStatusPill({ status }: { status: JobDisplayStatus }) {
  const { t } = useTranslation();
  return (
    <StatusPill
      label={t(`schedule.statuses.${status}`)}
      tone={jobTones[status]}
      icon={status === 'finished' ? 'lock' : undefined}
    />
  );
}
