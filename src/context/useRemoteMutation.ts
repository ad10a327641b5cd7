import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { getErrorMessage } from '../i18n/errorMessages';
import type { Topic } from '../models/remoteState';
import type { ApiClient } from '../services/apiClient';
import { createUniqueId } from '../services/createUniqueId';
import { useSession } from './SessionProvider';

type Options<Input, Result> = {
  /** A create passes `idempotencyKey` to `withIdempotencyKey`. */
  send: (
    api: ApiClient,
    input: Input,
    idempotencyKey: string,
  ) => Promise<Result>;
  /** Refetched after the call, and after a refusal, which may mean that they are stale. */
  invalidates: Topic[];
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: unknown, input: Input) => void;
};

export type RemoteMutation<Input> = {
  /** Never rejects. Does nothing while a call is in flight. */
  submit: (input: Input) => Promise<void>;
  isSubmitting: boolean;
  error: unknown;
  errorMessage?: string;
  clearError: () => void;
};

/** Sends a write once. Offline it is refused, never queued. */
export function useRemoteMutation<Input = void, Result = unknown>({
  send,
  invalidates,
  onSuccess,
  onError,
}: Options<Input, Result>): RemoteMutation<Input> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // State updates too late to block the second press of a double tap.
  const isInFlight = useRef(false);
  // An input keeps its key until it succeeds, so that a retry after a lost
  // response returns the first record.
  const keysByInput = useRef(new Map<string, string>());

  async function submit(input: Input): Promise<void> {
    if (isInFlight.current) {
      return;
    }
    const inputJson = JSON.stringify(input);
    const idempotencyKey =
      keysByInput.current.get(inputJson) ?? createUniqueId();
    keysByInput.current.set(inputJson, idempotencyKey);
    isInFlight.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      const result = await send(api, input, idempotencyKey);
      keysByInput.current.clear();
      onSuccess?.(result, input);
    } catch (sendError) {
      setError(sendError);
      onError?.(sendError, input);
    } finally {
      isInFlight.current = false;
      setIsSubmitting(false);
      invalidates.forEach(topic =>
        queryClient.invalidateQueries({ queryKey: [topic] }),
      );
    }
  }

  return {
    submit,
    isSubmitting,
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
    clearError: () => setError(null),
  };
}
