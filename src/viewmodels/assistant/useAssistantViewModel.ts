import { useEffect, useMemo, useRef, useState } from 'react';
import { useProfile } from '../../context/ProfileProvider';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useFormatter } from '../../i18n/useFormatter';
import type {
  AssistantQuestion,
  AssistantReply,
  UnsentQuestion,
} from '../../models/assistant';
import { submitQuestion } from '../../services/assistantService';
import { useClockViewModel } from '../clock/useClockViewModel';
import { createChatRows } from './chatRows';
import { useMessageHistory } from './useMessageHistory';

export type AssistantViewModel = ReturnType<typeof useAssistantViewModel>;

export function useAssistantViewModel() {
  const { t } = useTranslation();
  const { toIsoDate } = useFormatter();
  const { isSupervisor } = useProfile();
  const { history, addReply, refetch } = useMessageHistory();
  const clock = useClockViewModel();
  const [unsentQuestions, setUnsentQuestions] = useState<UnsentQuestion[]>([]);
  const lastKeyRef = useRef(0);
  // State updates too late to block the second press of a double tap.
  const isSendingRef = useRef(false);

  function discardQuestion({ key }: UnsentQuestion): void {
    setUnsentQuestions(current => current.filter(other => other.key !== key));
  }

  function moveQuestionToEnd(unsent: UnsentQuestion): void {
    discardQuestion(unsent);
    setUnsentQuestions(current => [...current, unsent]);
  }

  const mutation = useRemoteMutation<UnsentQuestion, AssistantReply>({
    send: (api, { question }, idempotencyKey) =>
      submitQuestion(api, question, idempotencyKey),
    invalidates: [],
    onSuccess(reply, unsent) {
      addReply(reply);
      discardQuestion(unsent);
    },
    onError(error, unsent) {
      moveQuestionToEnd({ ...unsent, errorMessage: getErrorMessage(error) });
    },
  });

  async function sendUnsentQuestion({
    key,
    question,
  }: UnsentQuestion): Promise<void> {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      moveQuestionToEnd({ key, question });
      await mutation.submit({ key, question });
      isSendingRef.current = false;
    }
  }

  function askQuestion(question: AssistantQuestion): void {
    lastKeyRef.current += 1;
    sendUnsentQuestion({ key: lastKeyRef.current, question });
  }

  // A new punch can be the outcome of a punch card.
  const recentPunchId = clock.recentPunch?.id;
  useEffect(() => {
    if (recentPunchId) {
      refetch();
    }
  }, [recentPunchId, refetch]);

  const rows = useMemo(
    () => createChatRows(history.data ?? [], unsentQuestions, toIsoDate),
    [history.data, unsentQuestions, toIsoDate],
  );
  const suggestions = [
    ...(isSupervisor ? [t('assistant.approvalSuggestion')] : []),
    ...Object.values(t('assistant.suggestions', { returnObjects: true })),
  ];

  return {
    history,
    rows,
    suggestions,
    clock,
    isSending: mutation.isSubmitting,
    askQuestion,
    retryQuestion: sendUnsentQuestion,
    discardQuestion,
  };
}
