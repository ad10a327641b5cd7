import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { Job } from '../../models/schedule';
import type { RootNavigation } from '../../navigation/routes';
import { deleteJob, updateJob } from '../../services/scheduleService';
import {
  PRODUCTION_TOPICS,
  useCanPlan,
  useOrderQuery,
} from '../orders/orderQueries';

/** Each action that succeeds calls `closeSheet`. */
export function useJobSheetViewModel(job: Job, closeSheet: () => void) {
  const { t } = useTranslation();
  const { toIsoDate } = useFormatter();
  const navigation = useNavigation<RootNavigation>();
  const canPlan = useCanPlan();
  const orderQuery = useOrderQuery(job.orderId);
  const [step, setStep] = useState<'summary' | 'finish' | 'remove'>('summary');
  const { id: jobId, orderId } = job;

  function reportSuccess(title: string): void {
    closeSheet();
    showBanner({ tone: 'success', title });
  }

  const starting = useRemoteMutation({
    send: api => updateJob(api, jobId, { status: 'running' }),
    invalidates: PRODUCTION_TOPICS,
    onSuccess: () => reportSuccess(t('schedule.job.started')),
  });
  const removal = useRemoteMutation({
    send: api => deleteJob(api, jobId),
    invalidates: PRODUCTION_TOPICS,
    onSuccess: () => reportSuccess(t('schedule.job.removed')),
  });

  return {
    canStart: canPlan && job.status === 'planned',
    canFinish: canPlan && job.status === 'running',
    canMove:
      canPlan && job.status !== 'finished' && orderQuery.data?.isOpen !== false,
    orderQuery,
    step,
    setStep,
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
