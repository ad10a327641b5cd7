import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { showBanner } from '../../components/showBanner';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderSummary } from '../../models/order';
import {
  getLineConflict,
  type Job,
  type JobInput,
} from '../../models/schedule';
import { buildPlacement, getDurationMs } from '../../models/timeline';
import type { RootNavigation } from '../../navigation/routes';
import { createJob, updateJob } from '../../services/scheduleService';
import { PRODUCTION_TOPICS } from '../orders/orderQueries';
import { buildQuantityRules } from '../orders/quantityRules';
import { useBaseVersion } from '../orders/useBaseVersion';
import { showFormErrors } from '../showFormErrors';
import { useIntervalFormatter } from './useIntervalFormatter';
import type { JobDraft } from './useJobDraft';
import { useLineOptions } from './useLineOptions';

type FormValues = Record<keyof JobInput, string>;

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

function suggestQty(order: OrderSummary | undefined): string {
  return String(order?.unscheduledQty || '');
}

/** Leaves the form once `savedJob` is set. The schedule then shows the job's day. */
function useLeaveAfterSave(savedJob: Job | undefined): void {
  const navigation = useNavigation<RootNavigation>();
  const { toIsoDate } = useFormatter();
  const date = savedJob && toIsoDate(savedJob.start);
  const jobId = savedJob?.id;

  useEffect(() => {
    if (!jobId) {
      return;
    }
    const { routes, index } = navigation.getState();
    if (routes[index - 1]?.name === 'Schedule') {
      navigation.popTo('Schedule', { date, jobId });
    } else {
      navigation.goBack();
    }
  }, [date, jobId, navigation]);
}

export function useJobFormViewModel(draft: JobDraft) {
  const { t } = useTranslation();
  const { toIsoDate } = useFormatter();
  const formatInterval = useIntervalFormatter();
  const { job } = draft;
  const [chosenOrder, setChosenOrder] = useState<OrderSummary>();
  const [savedJob, setSavedJob] = useState<Job>();
  const draftValues: FormValues = {
    orderId: draft.order?.id ?? '',
    line: draft.placement.line,
    start: draft.placement.start,
    end: draft.placement.end,
    qty: job ? String(job.qty) : suggestQty(draft.order),
  };
  const form = useForm({
    defaultValues: draftValues,
    // Another planner's change to `job` reaches the fields that this user has not edited.
    values: job && draftValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const { errors, dirtyFields } = form.formState;
  const { baseVersion, conflictingFields, adoptReportedVersion } =
    useBaseVersion({
      version: job?.version ?? 0,
      savedValues: draftValues,
      editedFields: job ? dirtyFields : {},
    });
  const values = form.watch();
  const lineOptions = useLineOptions(draft, toIsoDate(values.start));
  const order = draft.order ?? chosenOrder;
  useController({
    control,
    name: 'orderId',
    rules: { required: t('schedule.form.orderRequired') },
  });
  useController({
    control,
    name: 'end',
    rules: {
      validate: (_, placement) =>
        getDurationMs(placement) > 0 || t('errors.endNotAfterStart'),
    },
  });
  useLeaveAfterSave(savedJob);

  const saving = useRemoteMutation({
    send: (api, { orderId, ...changes }: JobInput, idempotencyKey) =>
      job
        ? updateJob(api, job.id, { ...changes, version: baseVersion })
        : createJob(api, { orderId, ...changes }, idempotencyKey),
    invalidates: PRODUCTION_TOPICS,
    onSuccess(result) {
      const { orderNumber: number, line } = result;
      showBanner({
        tone: 'success',
        title: t('schedule.form.saved', { number, line }),
        message: formatInterval(result),
      });
      setSavedJob(result);
    },
    onError(error) {
      adoptReportedVersion(error);
      if (!getLineConflict(error)) {
        showFormErrors(form, error);
      }
    },
  });
  const conflict = getLineConflict(saving.error);
  const submit = form.handleSubmit(input =>
    saving.submit({ ...input, qty: Number(input.qty) }),
  );

  function setField(name: keyof FormValues, value: string): void {
    saving.clearError();
    form.clearErrors(name);
    form.setValue(name, value, CHANGE_OPTIONS);
  }

  /** Moves the end too, so that the job keeps its length. */
  function setStart(start: string): void {
    const durationMs = getDurationMs(values);
    const { end } = buildPlacement(values.line, Date.parse(start), durationMs);
    setField('start', start);
    setField('end', durationMs > 0 ? end : values.end);
  }

  function selectOrder(nextOrder: OrderSummary): void {
    setChosenOrder(nextOrder);
    setField('orderId', nextOrder.id);
    setField('qty', suggestQty(nextOrder));
  }

  function acceptFreeInterval(): void {
    if (conflict) {
      setField('start', conflict.nextFreeInterval.start);
      setField('end', conflict.nextFreeInterval.end);
      submit();
    }
  }

  // The end is exclusive, so a job that ends at midnight ends on the day before.
  const lastDate = toIsoDate(Date.parse(values.end) - 1);
  const excessQty = order
    ? Number(values.qty) - order.unscheduledQty - (job?.qty ?? 0)
    : 0;

  return {
    control,
    values,
    errors,
    qtyRules: buildQuantityRules(),
    order,
    selectOrder,
    lineOptions,
    setLine: (line: string) => setField('line', line),
    setStart,
    setEnd: (end: string) => setField('end', end),
    endsAfterDueDate: order !== undefined && lastDate > order.dueDate,
    /** The quantity that the order's output and other jobs already cover. */
    excessQty: excessQty > 0 && !errors.qty ? excessQty : undefined,
    /** The job as another planner saved it, if that changed an edited field. */
    concurrentChange: conflictingFields.length > 0 ? job : undefined,
    conflict,
    acceptFreeInterval,
    dismissConflict: saving.clearError,
    hasChanges: Object.keys(dirtyFields).length > 0 && !savedJob,
    isSubmitting: saving.isSubmitting,
    submit,
  };
}
