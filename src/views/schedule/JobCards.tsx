import { useState } from 'react';
import { MINUTE_MS } from '../../config/time';
import { useServerTime } from '../../context/useServerTime';
import { useFormatter } from '../../i18n/useFormatter';
import { getJobDisplayStatus } from '../../models/jobTiming';
import type { Job } from '../../models/schedule';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useIntervalFormatter } from '../../viewmodels/schedule/useIntervalFormatter';
import { JobSheet } from './JobSheet';
import { JobStatusPill, jobTones } from './JobStatusPill';

/** Jobs of one order. Each card opens the job's sheet. */
export function JobCards({ jobs }: { jobs: Job[] }) {
  const { formatNumber } = useFormatter();
  const formatInterval = useIntervalFormatter();
  const now = useServerTime(MINUTE_MS);
  const [selectedJobId, setSelectedJobId] = useState<string>();
  const selectedJob = jobs.find(job => job.id === selectedJobId);

  return (
    <>
      {jobs.map(job => (
        <Card
          key={job.id}
          tone={jobTones[getJobDisplayStatus(job, now)]}
          onPress={() => setSelectedJobId(job.id)}
        >
          <ListRow
            title={`${job.line} · ${formatNumber(job.qty)}`}
            subtitle={formatInterval(job)}
            trailing={<JobStatusPill status={getJobDisplayStatus(job, now)} />}
          />
        </Card>
      ))}
      {selectedJob && (
        <JobSheet
          job={selectedJob}
          linkTarget="schedule"
          onClose={() => setSelectedJobId(undefined)}
        />
      )}
    </>
  );
}
