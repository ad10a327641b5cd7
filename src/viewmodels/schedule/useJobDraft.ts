import { useId, useState } from 'react';
import { MINUTE_MS } from '../../config/time';
import { useSession } from '../../context/SessionProvider';
import { useRemoteQuery } from '../../context/useRemoteQuery';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderSummary } from '../../models/order';
import type { RemoteState } from '../../models/remoteState';
import type { Job, Placement, ProductionLine } from '../../models/schedule';
import {
  buildPlacement,
  DEFAULT_JOB_DURATION_MS,
  roundUpToStep,
} from '../../models/timeline';
import type { RouteParams } from '../../navigation/routes';
import { findFreeInterval, listLines } from '../../services/scheduleService';
import { useOrderQuery } from '../orders/orderQueries';

const FUTURE_DAY_START_TIME = '08:00';

/** What the job form starts from. It edits `job` if there is one. */
export type JobDraft = {
  lines: ProductionLine[];
  placement: Placement;
  order?: OrderSummary;
  job?: Job;
};

type JobDraftState =
  | { state: 'pending'; query: RemoteState<unknown> }
  | { state: 'noLines' | 'jobRemoved' }
  | { state: 'ready'; draft: JobDraft };

function useEarliestStart(date: string | undefined): number {
  const { serverClock } = useSession();
  const { toIsoDate, toTimestamp } = useFormatter();
  const [now] = useState(serverClock.getTime);
  return date && date > toIsoDate(now)
    ? Date.parse(toTimestamp(date, FUTURE_DAY_START_TIME))
    : roundUpToStep(now);
}

export function useJobDraft(params: RouteParams['JobForm']): JobDraftState {
  const { orderId, jobId, date, line, start, end } = params;
  const tappedPlacement = line && start && end ? { line, start, end } : null;
  const needsFreeInterval = !jobId && !tappedPlacement;
  const earliestStart = useEarliestStart(date);
  const orderQuery = useOrderQuery(orderId);
  const linesQuery = useRemoteQuery({
    queryKey: ['schedule', 'lines'],
    load: listLines,
  });
  // Keyed by `formId`, because an interval cached for an earlier form may be occupied now.
  const formId = useId();
  const freeIntervalQuery = useRemoteQuery({
    queryKey: ['schedule', 'freeInterval', formId],
    load: api =>
      findFreeInterval(api, {
        earliestStart: new Date(earliestStart).toISOString(),
        durationMinutes: DEFAULT_JOB_DURATION_MS / MINUTE_MS,
      }),
    enabled: needsFreeInterval,
    isTransient: true,
  });
  // A refetch after an error or a reconnection must not unmount the form.
  const [hasAwaitedFreeInterval, setHasAwaitedFreeInterval] =
    useState(!needsFreeInterval);
  if (!hasAwaitedFreeInterval && !freeIntervalQuery.isLoading) {
    setHasAwaitedFreeInterval(true);
  }

  const lines = linesQuery.data;
  const order = orderQuery.data;
  if (!lines) {
    return { state: 'pending', query: linesQuery };
  }
  if (lines.length === 0) {
    return { state: 'noLines' };
  }
  if (orderId && !order) {
    return { state: 'pending', query: orderQuery };
  }
  if (!hasAwaitedFreeInterval) {
    return { state: 'pending', query: freeIntervalQuery };
  }
  const job = order?.jobs.find(orderJob => orderJob.id === jobId);
  if (jobId && !job) {
    return { state: 'jobRemoved' };
  }
  const placement =
    job ??
    tappedPlacement ??
    freeIntervalQuery.data ??
    buildPlacement(lines[0].name, earliestStart, DEFAULT_JOB_DURATION_MS);
  return { state: 'ready', draft: { lines, placement, order, job } };
}
