import { useState } from 'react';
import { useFormatter } from '../../i18n/useFormatter';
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
  const [selectedJobId, setSelectedJobId] = useState<string>();
  const selectedJob = jobs.find(job => job.id === selectedJobId);

  return (
    <>
      {jobs.map(job => (
        <Card
          key={job.id}
          tone={jobTones[job.status]}
          onPress={() => setSelectedJobId(job.id)}
        >
          <ListRow
            title={`${job.line} · ${formatNumber(job.qty)}`}
            subtitle={formatInterval(job)}
            trailing={<JobStatusPill status={job.status} />}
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
