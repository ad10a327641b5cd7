import { useForm } from 'react-hook-form';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import type { OrderDetail } from '../../models/order';
import { updateJob } from '../../services/scheduleService';
import { PRODUCTION_TOPICS } from '../orders/orderQueries';
import { buildQuantityRules } from '../orders/quantityRules';
import { useBaseVersion } from '../orders/useBaseVersion';
import { showFormErrors } from '../showFormErrors';

export function useJobFinishForm(
  order: OrderDetail,
  jobId: string,
  onFinished: () => void,
) {
  const unreportedQty = order.jobs.find(job => job.id === jobId)?.unreportedQty;
  const form = useForm({
    // Output that someone else reports meanwhile lowers the suggestion.
    values: { outputQty: String(unreportedQty ?? 0) },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { errors, dirtyFields } = form.formState;
  const { baseVersion, adoptReportedVersion } = useBaseVersion({
    version: order.version,
    savedValues: { doneQty: order.doneQty },
    editedFields: { doneQty: dirtyFields.outputQty },
  });

  const finishing = useRemoteMutation({
    send: (api, outputQty: number) =>
      updateJob(api, jobId, {
        status: 'finished',
        outputQty,
        orderVersion: baseVersion,
      }),
    invalidates: PRODUCTION_TOPICS,
    onSuccess: onFinished,
    onError(error) {
      adoptReportedVersion(error);
      showFormErrors(form, error);
    },
  });

  return {
    control: form.control,
    rules: buildQuantityRules({ allowsZero: true }),
    errorMessage: errors.root?.message,
    isSubmitting: finishing.isSubmitting,
    submit: form.handleSubmit(({ outputQty }) =>
      finishing.submit(Number(outputQty)),
    ),
  };
}
