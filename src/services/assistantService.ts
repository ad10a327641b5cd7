import type {
  AssistantMessage,
  AssistantQuestion,
  AssistantReply,
} from '../models/assistant';
import type { Page } from '../models/remoteState';
import { withIdempotencyKey, type ApiClient } from './apiClient';

export async function submitQuestion(
  api: ApiClient,
  question: AssistantQuestion,
  idempotencyKey: string,
): Promise<AssistantReply> {
  const options = withIdempotencyKey(idempotencyKey);
  return (await api.post<AssistantReply>('/assistant', question, options)).data;
}

/** Returns the newest message first. */
export async function listMessages(
  api: ApiClient,
  cursor?: string,
): Promise<Page<AssistantMessage>> {
  const options = { params: { cursor } };
  return (await api.get<Page<AssistantMessage>>('/assistant/messages', options))
    .data;
}
