import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { MINUTE_MS } from '../../config/time';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useServerTime } from '../../context/useServerTime';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import {
  findEarlyStartPlacement,
  getJobDisplayStatus,
} from '../../models/jobTiming';
import type { Job } from '../../models/schedule';
import type { RootNavigation } from '../../navigation/routes';
import { deleteJob, updateJob } from '../../services/scheduleService';
import {
  PRODUCTION_TOPICS,
  useCanPlan,
  useOrderQuery,
} from '../orders/orderQueries';
import { useIntervalFormatter } from './useIntervalFormatter';

type Step = 'summary' | 'startEarly' | 'finish' | 'remove';

export type JobSheetViewModel = ReturnType<typeof useJobSheetViewModel>;

/** Each action that succeeds calls `closeSheet`. */
export function useJobSheetViewModel(job: Job, closeSheet: () => void) {
  const { t } = useTranslation();
  const { toIsoDate } = useFormatter();
  const formatInterval = useIntervalFormatter();
  const navigation = useNavigation<RootNavigation>();
  const canPlan = useCanPlan();
  const orderQuery = useOrderQuery(job.orderId);
  const [requestedStep, setStep] = useState<Step>('summary');
  const { id: jobId, orderId } = job;
  const now = useServerTime(MINUTE_MS);
  const earlyStartPlacement = findEarlyStartPlacement(job, now);
  const isPlanned = canPlan && job.status === 'planned';
  const canMove =
    canPlan && job.status !== 'finished' && orderQuery.data?.isOpen !== false;
  const canFinish = canPlan && job.status === 'running';
  // Another planner may change the job's status while a step is open.
  const isStepAvailable = requestedStep === 'finish' ? canFinish : isPlanned;

  function reportSuccess(title: string, message?: string): void {
    closeSheet();
    showBanner({ tone: 'success', title, message });
  }

  const starting = useRemoteMutation({
    send: api =>
      updateJob(api, jobId, {
        status: 'running',
        ...earlyStartPlacement,
        version: job.version,
      }),
    invalidates: PRODUCTION_TOPICS,
    onSuccess: startedJob =>
      reportSuccess(
        t('schedule.job.started'),
        `${startedJob.line} · ${formatInterval(startedJob)}`,
      ),
  });
  const removal = useRemoteMutation({
    send: api => deleteJob(api, jobId),
    invalidates: PRODUCTION_TOPICS,
    onSuccess: () => reportSuccess(t('schedule.job.removed')),
  });

  return {
    status: getJobDisplayStatus(job, now),
    canStart: isPlanned && (canMove || !earlyStartPlacement),
    canFinish,
    canMove,
    canRemove: isPlanned,
    orderQuery,
    step: isStepAvailable ? requestedStep : 'summary',
    showStep(nextStep: Step) {
      starting.clearError();
      removal.clearError();
      setStep(nextStep);
    },
    earlyStartPlacement,
    startJob: () =>
      earlyStartPlacement ? setStep('startEarly') : starting.submit(undefined),
    starting,
    removal,
    reportFinished: () => reportSuccess(t('schedule.job.finished')),
    openJobForm() {
      closeSheet();
      navigation.navigate('JobForm', { orderId, jobId });
    },
    openOrder() {
      closeSheet();
      navigation.navigate('OrderDetail', { orderId });
    },
    openSchedule() {
      closeSheet();
      navigation.navigate('Schedule', { date: toIsoDate(job.start), jobId });
    },
  };
}
