import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import {
  getLineConflict,
  type DaySchedule,
  type Job,
  type LineConflict,
  type Placement,
} from '../../models/schedule';
import { updateJob } from '../../services/scheduleService';
import { PRODUCTION_TOPICS } from '../orders/orderQueries';
import { getDayScheduleKey } from './scheduleQueries';
import { useIntervalFormatter } from './useIntervalFormatter';

export type JobMove = { job: Job; placement: Placement };

/** Saves a dragged job. `date` is the day that shows it. */
export function useJobMove(date: string) {
  const { t } = useTranslation();
  const formatInterval = useIntervalFormatter();
  const queryClient = useQueryClient();
  const [pendingMove, setPendingMove] = useState<JobMove>();
  const [rejectedMove, setRejectedMove] = useState<{
    job: Job;
    conflict: LineConflict;
  }>();

  const saving = useRemoteMutation({
    send: (api, { job, placement }: JobMove) =>
      updateJob(api, job.id, { ...placement, version: job.version }),
    invalidates: PRODUCTION_TOPICS,
    onSuccess(movedJob) {
      // Without this, the job would jump back until the day is refetched.
      queryClient.setQueryData<DaySchedule>(
        getDayScheduleKey(date),
        day =>
          day && {
            ...day,
            items: day.items.map(job =>
              job.id === movedJob.id ? movedJob : job,
            ),
          },
      );
      showBanner({
        tone: 'success',
        title: t('schedule.moved', { number: movedJob.orderNumber }),
        message: `${movedJob.line} · ${formatInterval(movedJob)}`,
      });
    },
    onError(error, { job }) {
      const conflict = getLineConflict(error);
      if (conflict) {
        setRejectedMove({ job, conflict });
      } else {
        showBanner({
          tone: 'danger',
          title: t('schedule.moveFailed'),
          message: getErrorMessage(error),
        });
      }
    },
  });

  async function moveJob(move: JobMove): Promise<void> {
    setRejectedMove(undefined);
    setPendingMove(move);
    await saving.submit(move);
    setPendingMove(undefined);
  }

  return {
    pendingMove,
    moveJob,
    conflict: rejectedMove?.conflict,
    acceptFreeInterval: () =>
      rejectedMove &&
      moveJob({
        job: rejectedMove.job,
        placement: rejectedMove.conflict.nextFreeInterval,
      }),
    dismissConflict: () => setRejectedMove(undefined),
  };
}
