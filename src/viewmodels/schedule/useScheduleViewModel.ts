import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { MINUTE_MS } from '../../config/time';
import { useServerTime } from '../../context/useServerTime';
import { useFormatter } from '../../i18n/useFormatter';
import type { Placement } from '../../models/schedule';
import type { RootNavigation, RouteParams } from '../../navigation/routes';
import { useCanPlan, useOrderCountsQuery } from '../orders/orderQueries';
import { useDayScheduleQuery } from './scheduleQueries';
import { useJobMove } from './useJobMove';

export function useScheduleViewModel(params: RouteParams['Schedule']) {
  const navigation = useNavigation<RootNavigation>();
  const { toIsoDate } = useFormatter();
  const now = useServerTime(MINUTE_MS);
  const today = toIsoDate(now);
  const [initialDate] = useState(today);
  const date = params?.date ?? initialDate;
  const query = useDayScheduleQuery(date);
  const counts = useOrderCountsQuery().data;
  const canPlan = useCanPlan();
  const jobMove = useJobMove(date);
  const [selectedJobId, selectJob] = useState<string>();
  const { items = [], overrunningJob } = query.data ?? {};
  const jobs = overrunningJob ? [...items, overrunningJob] : items;
  const hasActiveLine = query.data?.lines.some(line => line.active) ?? true;
  // Stable, so that a drag does not render the memoized hour cells.
  const addJobAt = useCallback(
    (placement: Placement) => navigation.navigate('JobForm', placement),
    [navigation],
  );

  return {
    query,
    counts,
    canPlan: canPlan && hasActiveLine,
    now,
    today,
    date,
    selectDate(nextDate: string) {
      // A job that another planner moved to that day must not reopen its sheet.
      selectJob(undefined);
      navigation.setParams({ date: nextDate, jobId: undefined });
    },
    selectedJob: jobs.find(job => job.id === selectedJobId),
    selectJob,
    overrunningJob,
    jobMove,
    addJob: (orderId?: string) =>
      navigation.navigate('JobForm', { orderId, date }),
    addJobAt,
    goBack: navigation.goBack,
  };
}
