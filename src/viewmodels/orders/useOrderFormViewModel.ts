import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { showBanner } from '../../components/showBanner';
import { useSession } from '../../context/SessionProvider';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderDetail, OrderInput } from '../../models/order';
import type { RootNavigation } from '../../navigation/routes';
import { createOrder, updateOrder } from '../../services/orderService';
import { showFormErrors } from '../showFormErrors';
import { PRODUCTION_TOPICS } from './orderQueries';
import { buildQuantityRules } from './quantityRules';
import { useBaseVersion } from './useBaseVersion';

export type OrderFormValues = Record<keyof OrderInput, string>;

/** Edits `order`, or creates an order when it is omitted. */
export function useOrderFormViewModel(order?: OrderDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { serverClock } = useSession();
  const { toIsoDate, formatDate } = useFormatter();
  const today = toIsoDate(serverClock.getTime());
  const [savedOrderId, setSavedOrderId] = useState<string>();
  const isNew = order === undefined;
  const savedValues: OrderFormValues = {
    customer: order?.customer ?? '',
    product: order?.product ?? '',
    qty: String(order?.qty ?? ''),
    dueDate: order?.dueDate ?? '',
  };
  const form = useForm({
    // Another planner's change reaches the fields that this user has not edited.
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { errors, dirtyFields } = form.formState;
  const { baseVersion, conflictingFields, adoptReportedVersion } =
    useBaseVersion({
      version: order?.version ?? 0,
      savedValues,
      editedFields: dirtyFields,
    });

  const saving = useRemoteMutation({
    send: (api, input: OrderInput, idempotencyKey) =>
      order
        ? updateOrder(api, order.id, { ...input, version: baseVersion })
        : createOrder(api, input, idempotencyKey),
    invalidates: PRODUCTION_TOPICS,
    onSuccess({ id, number }) {
      const title = t(`orders.form.${isNew ? 'created' : 'saved'}`, { number });
      showBanner({ tone: 'success', title });
      setSavedOrderId(id);
    },
    onError(error) {
      adoptReportedVersion(error);
      showFormErrors(form, error);
    },
  });

  useEffect(() => {
    if (savedOrderId && isNew) {
      navigation.replace('OrderDetail', { orderId: savedOrderId });
    } else if (savedOrderId) {
      navigation.goBack();
    }
  }, [savedOrderId, isNew, navigation]);

  function describeSavedValue(name: keyof OrderFormValues): string {
    const value = savedValues[name];
    return t('orders.form.savedValue', {
      label: t(`orders.form.${name}`),
      value: name === 'dueDate' ? formatDate(value) : value,
    });
  }

  const requireText = (message: string) => ({
    validate: (text: string) => text.trim() !== '' || message,
  });
  const dueDate = form.watch('dueDate');

  return {
    control: form.control,
    focusField: form.setFocus,
    rules: {
      customer: requireText(t('orders.form.customerRequired')),
      product: requireText(t('orders.form.productRequired')),
      qty: buildQuantityRules(),
      dueDate: requireText(t('orders.form.dueDateRequired')),
    },
    isDueDatePast: dueDate !== '' && dueDate < today,
    /** Another planner's values for the fields that this user has edited. */
    conflictingValues: conflictingFields.map(describeSavedValue),
    errorMessage: errors.root?.message,
    hasChanges: Object.keys(dirtyFields).length > 0 && !savedOrderId,
    isSubmitting: saving.isSubmitting,
    submit: form.handleSubmit(values =>
      saving.submit({ ...values, qty: Number(values.qty) }),
    ),
  };
}
