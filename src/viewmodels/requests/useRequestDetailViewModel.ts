import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useProfile } from '../../context/ProfileProvider';
import { useSession } from '../../context/SessionProvider';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useRemoteQuery } from '../../context/useRemoteQuery';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../models/apiError';
import type {
  Attachment,
  RequestDecision,
  RequestDetail,
} from '../../models/employeeRequest';
import type { RootNavigation } from '../../navigation/routes';
import type { ApiClient } from '../../services/apiClient';
import { downloadAttachment } from '../../services/attachmentService';
import {
  decideRequest,
  getRequest,
  markRequestRead,
  withdrawRequest,
} from '../../services/requestService';
import { getRequestKey } from './requestKeys';
import { useRequestList } from './useRequestList';

export type RequestDetailViewModel = ReturnType<
  typeof useRequestDetailViewModel
>;

type Transition = RequestDecision | { status: 'withdrawn' };

type Prompt = 'approve' | 'reject' | 'withdraw';

type Failure = { title: string; message: string };

/** Marks the request read while it is on screen, and again when its status changes there. */
function useReadReceipt(
  requestId: string,
  status: string | undefined,
  isOffline: boolean,
): void {
  const { api } = useSession();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (status && isFocused && !isOffline) {
      // After a failure the mark stays, and the next visit tries again.
      markRequestRead(api, requestId).catch(() => undefined);
    }
  }, [api, requestId, status, isFocused, isOffline]);
}

/** Returns another request to approve. Undefined unless the user is the approver of `request`. */
function useNextRequestId(
  request: RequestDetail | undefined,
): string | undefined {
  const profile = useProfile();
  const isApprover = request?.approverId === profile.id;
  const { data } = useRequestList(
    { scope: 'toApprove', status: 'pending' },
    isApprover,
  );
  return isApprover ? data?.find(({ id }) => id !== request.id)?.id : undefined;
}

export function useRequestDetailViewModel(requestId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();
  const { fileViewer } = useDependencies();
  const [prompt, setPrompt] = useState<Prompt>();
  const [failure, setFailure] = useState<Failure>();
  const [openingAttachmentId, setOpeningAttachmentId] = useState<string>();
  const request = useRemoteQuery({
    queryKey: getRequestKey(requestId),
    load: api => getRequest(api, requestId),
  });
  useReadReceipt(requestId, request.data?.status, request.isOffline);
  const nextRequestId = useNextRequestId(request.data);

  const transition = useRemoteMutation<Transition, RequestDetail>({
    send: (api, change) =>
      change.status === 'withdrawn'
        ? withdrawRequest(api, requestId)
        : decideRequest(api, requestId, change),
    invalidates: ['requests', 'today', 'notifications'],
    onSuccess(changedRequest) {
      queryClient.setQueryData(getRequestKey(requestId), changedRequest);
      setPrompt(undefined);
    },
    onError(error, { status }) {
      // The reject sheet shows its own error, and keeps the typed reason.
      if (status !== 'rejected') {
        setPrompt(undefined);
        setFailure({
          title: t('requests.detail.notChanged'),
          message: getErrorMessage(error),
        });
      }
    },
  });

  const viewing = useRemoteMutation({
    async send(api: ApiClient, attachment: Attachment) {
      setOpeningAttachmentId(attachment.id);
      await fileViewer.viewFile(await downloadAttachment(api, attachment));
    },
    invalidates: [],
    onError: error =>
      setFailure({
        title: t('requests.attachments.cannotOpen'),
        message:
          error instanceof ApiError
            ? getErrorMessage(error)
            : t('requests.attachments.noViewer'),
      }),
  });

  function openPrompt(newPrompt: Prompt): void {
    transition.clearError();
    setPrompt(newPrompt);
  }

  return {
    request,
    nextRequestId,
    prompt,
    failure,
    transitionErrorMessage: transition.errorMessage,
    clearTransitionError: transition.clearError,
    isSubmitting: transition.isSubmitting,
    openingAttachmentId: viewing.isSubmitting ? openingAttachmentId : undefined,
    openPrompt,
    closePrompt: () => setPrompt(undefined),
    closeFailure: () => setFailure(undefined),
    approveRequest: () => transition.submit({ status: 'approved' }),
    rejectRequest: (rejectReason: string) =>
      transition.submit({ status: 'rejected', rejectReason }),
    withdrawRequest: () => transition.submit({ status: 'withdrawn' }),
    openAttachment: viewing.submit,
    printRequest: () =>
      navigation.navigate('Print', {
        documentType: 'request',
        documentId: requestId,
      }),
    showRequest: (otherRequestId: string) =>
      navigation.replace('RequestDetail', { requestId: otherRequestId }),
    goBack: () => navigation.goBack(),
  };
}
