import { buildShift, signInAt } from './attendance';
import { getButton } from './buttons';
import { openTab, signIn } from './phone';
import { createApiCaller } from './server';
import { expect } from './test';

const ROSTERED_DATES = ['09', '10', '11', '12', '15', '16'].map(
  day => `2026-06-${day}`,
);

export const FRIDAY_LEAVE = {
  type: 'leave',
  leaveKind: 'Annual leave',
  leaveSpan: 'wholeShifts',
  workDate: '2026-06-12',
};

/** Signs in on Wednesday 10 June as Ana, who works day shifts and reports to Grace. */
export async function signInWithRoster(page, supervisorName = 'Grace Ho') {
  const { company } = await signInAt(page, '08:55', {
    employees: [
      { account: 'grace', name: supervisorName, role: 'supervisor' },
      { account: 'ana', name: 'Ana Reyes', supervisor: 'grace' },
    ],
    shifts: ROSTERED_DATES.map(date =>
      buildShift(date, { breakStart: '12:00', breakEnd: '13:00' }),
    ),
  });
  const callAsEmployee = await createApiCaller(company.getLogin('ana'));
  return {
    company,
    callAsEmployee,
    listRequests: async () => (await callAsEmployee('GET', '/requests')).items,
  };
}

export async function openAssistant(page, supervisorName?) {
  const session = await signInWithRoster(page, supervisorName);
  await openTab(page, 'Assistant');
  return session;
}

export async function reopenAssistant(page, company) {
  await signIn(page, company.getLogin('ana'));
  await openTab(page, 'Assistant');
}

export async function sendQuestion(page, text) {
  await page.getByTestId('question').fill(text);
  await page.getByTestId('question').press('Enter');
}

/** Sends a question and waits for its reply. */
export async function askQuestion(page, text) {
  const response = page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/assistant') &&
      candidate.request().method() === 'POST',
  );
  await page.getByTestId('question').fill(text);
  // The click waits while the button is disabled by the previous question.
  await getButton(page, /^(Send|傳送)$/).click();
  await response;
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}
