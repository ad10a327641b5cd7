import { useTranslation } from '../../i18n';
import type { ProductionLine } from '../../models/schedule';
import type { Option } from '../../ui/option';
import { useDayScheduleQuery } from './scheduleQueries';
import { useIntervalFormatter } from './useIntervalFormatter';
import type { JobDraft } from './useJobDraft';

/** Returns the job form's lines, each described by its other unfinished jobs on `date`. */
export function useLineOptions(
  { lines, job: editedJob }: JobDraft,
  date: string,
): Option<string>[] {
  const { t } = useTranslation();
  const formatInterval = useIntervalFormatter();
  const otherJobs = useDayScheduleQuery(date).data?.items.filter(
    job => job.status !== 'finished' && job.id !== editedJob?.id,
  );

  function describeLine(line: ProductionLine): string | undefined {
    const intervals = otherJobs
      ?.filter(job => job.lineId === line.id)
      .map(job => formatInterval(job, date));
    if (!intervals) {
      return undefined;
    }
    return intervals.length > 0
      ? t('schedule.form.lineBooked', { intervals: intervals.join(' · ') })
      : t('schedule.form.lineFree');
  }

  return lines.map(line => ({
    value: line.name,
    label: line.name,
    description: describeLine(line),
  }));
}
