import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { showBanner } from '../../components/showBanner';
import { useSession } from '../../context/SessionProvider';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { ApiError, hasErrorCode } from '../../models/apiError';
import type {
  LeaveSpan,
  RequestDetail,
  RequestType,
} from '../../models/employeeRequest';
import type { RootNavigation } from '../../navigation/routes';
import { submitRequest } from '../../services/requestService';
import { listMissingKinds } from '../attendance/describeDay';
import { showFormErrors } from '../showFormErrors';
import { useToday } from '../today/useToday';
import {
  countMinutes,
  createFormValues,
  getDefaultTimes,
  getFormDefaults,
  listMissingFields,
  moveEndDate,
  resolveOvertimeEnd,
  resolvePunchTime,
  toRequestInput,
  type RequestDraft,
  type RequestFormValues,
} from './requestFormValues';
import { getRequestKey } from './requestKeys';
import { useAttachmentUploads } from './useAttachmentUploads';
import { useLeaveBalances } from './useLeaveBalances';
import { useRequestErrorMessage } from './useRequestErrorMessage';
import { useLeavePreview, useMissedPunchDay } from './useRequestFormQueries';

export type RequestFormViewModel = ReturnType<typeof useRequestFormViewModel>;

type FieldName = keyof RequestFormValues;

export function useRequestFormViewModel(draft: RequestDraft) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  const getRequestErrorMessage = useRequestErrorMessage();
  const today = formatter.toIsoDate(useSession().serverClock.getTime());
  const currentDay = useToday().data ?? { workDate: today };
  const form = useForm({
    defaultValues: createFormValues(
      draft,
      getFormDefaults(draft.type ?? 'leave', currentDay),
      formatter,
    ),
  });
  const { errors, dirtyFields } = form.formState;
  const uploads = useAttachmentUploads();
  const balances = useLeaveBalances();
  const [submitted, setSubmitted] = useState<RequestDetail>();

  const entered = form.watch();
  const { day, isDayLoading } = useMissedPunchDay(entered);
  const punchKind =
    entered.punchKind || ((day && listMissingKinds(day)[0]) ?? 'in');
  const values: RequestFormValues = {
    ...entered,
    punchKind,
    leaveKind: entered.leaveKind || (balances.data?.[0]?.leaveKind ?? ''),
    start:
      entered.type === 'missedPunch'
        ? resolvePunchTime({ ...entered, punchKind }, day, formatter)
        : entered.start,
    attachmentIds: uploads.attachments.map(({ id }) => id),
  };
  const preview = useLeavePreview(values);

  const submission = useRemoteMutation({
    send: submitRequest,
    invalidates: ['requests'],
    onSuccess(request) {
      queryClient.setQueryData(getRequestKey(request.id), request);
      showBanner({ tone: 'success', title: t('requests.form.submitted') });
      setSubmitted(request);
    },
    onError(error) {
      if (
        error instanceof ApiError &&
        hasErrorCode(error, 'requestOverlap', 'balanceExceeded')
      ) {
        form.setError(error.fields[0].field as FieldName, {
          message: getRequestErrorMessage(error),
        });
      } else {
        showFormErrors(form, error);
      }
    },
  });

  // Navigates in an effect, after `hasChanges` has turned off the discard dialog.
  useEffect(() => {
    if (submitted && draft.assistantMessageId) {
      navigation.goBack();
    } else if (submitted) {
      navigation.replace('RequestDetail', { requestId: submitted.id });
    }
  }, [submitted, draft.assistantMessageId, navigation]);

  /** A rule can involve several fields, so any change clears every error. */
  function changeValues(
    changes: Partial<RequestFormValues>,
    shouldDirty = true,
  ): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as FieldName, value, { shouldDirty });
    }
    form.clearErrors();
  }

  function changeType(type: RequestType): void {
    if (type === values.type) {
      return;
    }
    const defaults = getFormDefaults(type, currentDay);
    const { workDate } = defaults;
    const hasChosenDate =
      draft.workDate || dirtyFields.workDate || dirtyFields.lastWorkDate;
    changeValues(
      {
        type,
        ...getDefaultTimes(type, defaults, formatter),
        ...(!hasChosenDate && { workDate, lastWorkDate: workDate }),
      },
      false,
    );
  }

  function changeWorkDate(workDate: string): void {
    const isSingleDay = values.lastWorkDate === values.workDate;
    const keepsLastDate = !isSingleDay && values.lastWorkDate >= workDate;
    changeValues({
      workDate,
      lastWorkDate: keepsLastDate ? values.lastWorkDate : workDate,
    });
  }

  function changeDate(name: 'start' | 'end', date: string): void {
    changeValues({
      ...(name === 'start' && { end: moveEndDate(values, date, formatter) }),
      [name]: { ...values[name], date },
    });
  }

  function changeLeaveSpan(leaveSpan: LeaveSpan): void {
    // Exact times start on the day that the other spans show.
    if (
      leaveSpan === 'exactTimes' &&
      leaveSpan !== values.leaveSpan &&
      values.workDate
    ) {
      changeDate('start', values.workDate);
    }
    changeValues({ leaveSpan });
  }

  function changeTime(name: 'start' | 'end', time: string): void {
    const changes = { [name]: { ...values[name], time } };
    if (values.type === 'overtime') {
      changes.end = resolveOvertimeEnd({ ...values, ...changes }, formatter);
    }
    changeValues(changes);
    // The time was entered for the displayed kind, so the day no longer selects one.
    if (values.type === 'missedPunch') {
      changeValues({ punchKind });
    }
  }

  async function submit(): Promise<void> {
    form.clearErrors();
    const input = toRequestInput(values, formatter);
    const missingFields = listMissingFields(input);
    missingFields.forEach(name =>
      form.setError(name, { message: t('errors.missing') }),
    );
    if (missingFields.length === 0) {
      await submission.submit({
        ...input,
        assistantMessageId: draft.assistantMessageId,
      });
    }
  }

  const isEdited = Object.keys(dirtyFields).some(name => name !== 'type');
  const hasErrors = Object.keys(errors).length > 0;

  return {
    control: form.control,
    values,
    today,
    balances,
    preview,
    day,
    overtimeMinutes: countMinutes(values, formatter),
    uploads,
    hasError: (name: FieldName) => errors[name] !== undefined,
    getError: (name: FieldName) => errors[name]?.message,
    errorMessage:
      errors.root?.message ??
      (hasErrors ? t('errors.validationFailed') : undefined),
    hasChanges: !submitted && (isEdited || uploads.attachments.length > 0),
    // The date of a missed punch depends on the shift of `day`.
    canSubmit: uploads.uploadingName === undefined && !isDayLoading,
    isSubmitting: submission.isSubmitting,
    changeValues,
    changeType,
    changeWorkDate,
    changeDate,
    changeLeaveSpan,
    changeTime,
    submit,
    goBack: () => navigation.goBack(),
  };
}
