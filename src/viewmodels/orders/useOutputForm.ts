import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { showBanner } from '../../components/showBanner';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import type { OrderDetail } from '../../models/order';
import { findQuantityError } from '../../models/quantity';
import { addBatch, updateOrder } from '../../services/orderService';
import { showFormErrors } from '../showFormErrors';
import { PRODUCTION_TOPICS } from './orderQueries';
import { buildQuantityRules } from './quantityRules';
import { useBaseVersion } from './useBaseVersion';

export type OutputMode = 'batch' | 'total';

const FIELD_NAMES = { batch: 'qty', total: 'doneQty' } as const;

export function useOutputForm(order: OrderDetail, onSaved: () => void) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<OutputMode>(
    order.isOpen ? 'batch' : 'total',
  );
  const { baseVersion, adoptReportedVersion } = useBaseVersion({
    version: order.version,
    savedValues: { doneQty: order.doneQty },
    // A total replaces any output that is reported while the form is open.
    editedFields: { doneQty: true },
  });
  const form = useForm({
    defaultValues: { qty: '', doneQty: String(order.doneQty) },
  });
  const isBatch = mode === 'batch';
  const fieldName = FIELD_NAMES[mode];

  const saving = useRemoteMutation({
    send: (api, qty: number, idempotencyKey) =>
      isBatch
        ? addBatch(api, order.id, qty, idempotencyKey)
        : updateOrder(api, order.id, { doneQty: qty, version: baseVersion }),
    invalidates: PRODUCTION_TOPICS,
    onSuccess({ status, number }) {
      const title =
        status === 'done'
          ? t('orders.output.orderDone', { number })
          : t('orders.output.saved');
      showBanner({ tone: 'success', title });
      onSaved();
    },
    onError(error) {
      adoptReportedVersion(error);
      showFormErrors(form, error);
    },
  });

  function selectMode(nextMode: OutputMode): void {
    form.clearErrors();
    setMode(nextMode);
  }

  const text = form.watch(fieldName);
  const total = Number(text) + (isBatch ? order.doneQty : 0);
  const isValid = !findQuantityError(text, !isBatch) && total <= order.qty;
  const remainingQty = order.qty - order.doneQty;

  return {
    control: form.control,
    fieldName,
    rules: buildQuantityRules({ allowsZero: !isBatch }),
    mode,
    selectMode,
    /** The order's total after saving, or undefined while the input is invalid. */
    nextTotal: isValid ? total : undefined,
    remainingQty,
    fillRemainingQty: () =>
      form.setValue('qty', String(remainingQty), { shouldValidate: true }),
    errorMessage: form.formState.errors.root?.message,
    isSubmitting: saving.isSubmitting,
    submit: form.handleSubmit(values =>
      saving.submit(Number(values[fieldName])),
    ),
  };
}
