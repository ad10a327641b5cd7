import type { Schemas } from './schemas';

export type AssistantMessage = Schemas['AssistantMessage'];

export type AssistantReply = Schemas['AssistantReply'];

export type AssistantQuestion = Schemas['AssistantQuestion'];

export type AssistantLink = Schemas['AssistantLink'];

export type SubmitRequestAction = Schemas['SubmitRequestAction'];

/** The values of a request card. A null value is unresolved or belongs to another type. */
export type CardValues = Schemas['RequestDraft'];

export type CardRequest = Schemas['CardRequest'];

/** A question that is being sent, or that failed with `errorMessage`. */
export type UnsentQuestion = {
  key: number;
  question: AssistantQuestion;
  errorMessage?: string;
};

// The server enforces this limit. The app checks it to keep the text editable.
export const MAX_QUESTION_LENGTH = 500;
