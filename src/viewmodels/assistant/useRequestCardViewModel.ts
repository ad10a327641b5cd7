import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import type {
  AssistantMessage,
  CardRequest,
  CardValues,
} from '../../models/assistant';
import type { RequestDetail, RequestInput } from '../../models/employeeRequest';
import type { RootNavigation } from '../../navigation/routes';
import { submitRequest, withdrawRequest } from '../../services/requestService';
import { useRequestErrorMessage } from '../requests/useRequestErrorMessage';

function toRequestInput(
  draft: CardValues,
  assistantMessageId: string,
): RequestInput {
  const {
    type,
    leaveKind,
    punchKind,
    workDate,
    lastWorkDate,
    start,
    end,
    reason,
  } = draft;
  const leaveSpan = draft.leaveSpan ?? undefined;
  return {
    type,
    leaveKind,
    leaveSpan,
    punchKind,
    workDate,
    lastWorkDate,
    start,
    end,
    reason,
    assistantMessageId,
  };
}

/** Submits a card's draft, or withdraws its request, through the ordinary request calls. */
export function useRequestCardViewModel(message: AssistantMessage) {
  const { navigate } = useNavigation<RootNavigation>();
  const getRequestErrorMessage = useRequestErrorMessage();
  // Shown from the call's response until the history is refetched.
  const [result, setResult] = useState<CardRequest>();

  function storeResult(request: RequestDetail): void {
    setResult({ ...request, approverName: request.approver.displayName });
  }

  const submission = useRemoteMutation({
    send: submitRequest,
    invalidates: ['requests'],
    onSuccess: storeResult,
  });
  const withdrawal = useRemoteMutation({
    send: withdrawRequest,
    invalidates: ['requests'],
    onSuccess: storeResult,
  });

  const request =
    result?.status === 'withdrawn' ? result : (message.request ?? result);
  // A submission whose response was lost may still have been stored.
  const error = request ? withdrawal.error : submission.error;

  return {
    request,
    isSubmitting: submission.isSubmitting || withdrawal.isSubmitting,
    errorMessage: error ? getRequestErrorMessage(error) : undefined,
    submitDraft: (draft: CardValues) =>
      submission.submit(toRequestInput(draft, message.id)),
    withdrawRequest: withdrawal.submit,
    editDraft: () =>
      navigate('RequestForm', { assistantMessageId: message.id }),
    openRequest: (requestId: string) =>
      navigate('RequestDetail', { requestId }),
  };
}
