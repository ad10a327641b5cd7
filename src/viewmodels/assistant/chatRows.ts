import type { AssistantMessage, UnsentQuestion } from '../../models/assistant';

export type ChatRow = { key: string } & (
  | { type: 'date'; date: string }
  | { type: 'question' | 'reply'; message: AssistantMessage }
  | { type: 'unsent'; unsent: UnsentQuestion }
);

/** Returns the rows oldest first, with a date row before each day's messages. */
export function createChatRows(
  newestFirst: AssistantMessage[],
  unsentQuestions: UnsentQuestion[],
  toIsoDate: (timestamp: string) => string,
): ChatRow[] {
  const rows: ChatRow[] = [];
  let previousDate: string | undefined;
  for (const message of [...newestFirst].reverse()) {
    const date = toIsoDate(message.createdAt);
    if (date !== previousDate) {
      // Keyed by its message: loading an older page can move a day's date row.
      rows.push({ key: `date-${message.id}`, type: 'date', date });
    }
    previousDate = date;
    const type = message.role === 'user' ? 'question' : 'reply';
    rows.push({ key: message.id, type, message });
  }
  for (const unsent of unsentQuestions) {
    rows.push({ key: `unsent-${unsent.key}`, type: 'unsent', unsent });
  }
  return rows;
}
