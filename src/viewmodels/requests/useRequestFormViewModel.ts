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
import type { RequestDetail, RequestType } from '../../models/employeeRequest';
import type { RootNavigation } from '../../navigation/routes';
import { submitRequest } from '../../services/requestService';
import { showFormErrors } from '../showFormErrors';
import { useToday } from '../today/useToday';
import {
  countMinutes,
  createFormValues,
  getDefaultTimes,
  listMissingFields,
  moveEndDate,
  resolvePunchTime,
  toRequestInput,
  type LocalTime,
  type RequestDraft,
  type RequestFormValues,
} from './requestFormValues';
import { useAttachmentUploads } from './useAttachmentUploads';
import { useLeaveBalances } from './useLeaveBalances';
import { useRefusalText } from './useRefusalText';
import { getRequestKey } from './useRequestDetailViewModel';
import { useLeavePreview, useMissedPunchDay } from './useRequestFormQueries';

export type RequestFormViewModel = ReturnType<typeof useRequestFormViewModel>;

type FieldName = keyof RequestFormValues;

export function useRequestFormViewModel(draft: RequestDraft) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  const getRefusalText = useRefusalText();
  const today = formatter.toIsoDate(useSession().serverClock.getTime());
  const current = useToday().data;
  const defaults = {
    workDate: current?.workDate ?? today,
    shift: current?.shift,
  };
  const form = useForm({
    defaultValues: createFormValues(draft, defaults, formatter),
  });
  const { errors, dirtyFields } = form.formState;
  const uploads = useAttachmentUploads();
  const balances = useLeaveBalances();
  const [submitted, setSubmitted] = useState<RequestDetail>();

  const entered = form.watch();
  const day = useMissedPunchDay(entered);
  const values: RequestFormValues = {
    ...entered,
    leaveKind: entered.leaveKind || (balances.data?.[0]?.leaveKind ?? ''),
    start:
      entered.type === 'missedPunch'
        ? resolvePunchTime(entered, day?.shift, formatter)
        : entered.start,
    attachmentIds: uploads.attachments.map(({ id }) => id),
  };
  const preview = useLeavePreview(values);

  const submission = useRemoteMutation({
    send: submitRequest,
    invalidates: ['requests'],
    onSuccess(request) {
      queryClient.setQueryData(getRequestKey(request.id), request);
      showBanner({
        tone: 'success',
        title: t('requests.form.submitted'),
        message: t('requests.form.submittedTo', {
          name: request.approver.displayName,
        }),
      });
      setSubmitted(request);
    },
    onError(error) {
      if (
        error instanceof ApiError &&
        hasErrorCode(error, 'requestOverlap', 'balanceExceeded')
      ) {
        form.setError(error.fields[0].field as FieldName, {
          message: getRefusalText(error),
        });
      } else {
        showFormErrors(form, error);
      }
    },
  });

  // An effect, so that the discard dialog has stopped guarding the screen.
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
    if (type !== values.type) {
      changeValues(
        { type, ...getDefaultTimes(type, defaults, formatter) },
        false,
      );
    }
  }

  function changeWorkDate(workDate: string): void {
    const isSingleDay = values.lastWorkDate === values.workDate;
    const keepsLastDate = !isSingleDay && values.lastWorkDate >= workDate;
    changeValues({
      workDate,
      lastWorkDate: keepsLastDate ? values.lastWorkDate : workDate,
    });
  }

  function changeStart(start: LocalTime): void {
    const hasMoved = start.date !== values.start.date;
    changeValues({
      start,
      end: hasMoved ? moveEndDate(values, start.date, formatter) : values.end,
    });
  }

  async function submit(): Promise<void> {
    form.clearErrors();
    const input = toRequestInput(values, formatter);
    const missingFields = listMissingFields(input);
    missingFields.forEach(name =>
      form.setError(name, { message: t('errors.required') }),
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
    isSubmitting: submission.isSubmitting,
    changeValues,
    changeType,
    changeWorkDate,
    changeStart,
    submit,
    goBack: () => navigation.goBack(),
  };
}
