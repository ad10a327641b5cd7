import type { AssistantMessage } from '../../models/assistant';
import { createChatRows } from './chatRows';

const toIsoDate = (timestamp: string) => timestamp.slice(0, 10);

function buildMessage(role: string, createdAt: string) {
  return { id: `${role}-${createdAt}`, role, createdAt } as AssistantMessage;
}

test('starts each day with a date row, oldest first', () => {
  const newestFirst = [
    buildMessage('user', '2026-06-11T08:00'),
    buildMessage('assistant', '2026-06-10T09:00'),
    buildMessage('user', '2026-06-10T09:00'),
  ];

  const rows = createChatRows(newestFirst, [], toIsoDate);

  expect(rows.map(row => row.type)).toEqual([
    'date',
    'question',
    'reply',
    'date',
    'question',
  ]);
});

test('puts unsent questions after the history', () => {
  const unsent = { key: 1, question: { text: 'leave balance' } };

  const rows = createChatRows(
    [buildMessage('user', '2026-06-10T09:00')],
    [unsent],
    toIsoDate,
  );

  expect(rows[rows.length - 1]).toMatchObject({ type: 'unsent', unsent });
});
