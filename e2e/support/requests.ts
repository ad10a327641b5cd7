import { expect } from '@playwright/test';
import { buildShift, toTaipeiTime } from './attendance';
import { pressButton } from './buttons';
import { openTab } from './phone';
import { createApiCaller, createCompany, setServerTime } from './server';

const UNPAID_BREAK = { breakStart: '12:00', breakEnd: '13:00' };
const SHIFT_DATES = ['2026-06-09', '2026-06-10', '2026-06-11', '2026-06-12'];

export const OVERTIME = {
  type: 'overtime',
  start: toTaipeiTime('18:00'),
  end: toTaipeiTime('21:00'),
};

export const buildLeave = (workDate, lastWorkDate = workDate) => ({
  type: 'leave',
  leaveKind: 'Annual leave',
  leaveSpan: 'wholeShifts',
  workDate,
  lastWorkDate,
});

export const PDF_FILE = {
  name: 'Clinic note.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7 clinic note'),
};

/**
 * Sets the time to Wednesday 2026-06-10 11:15. `ana` and `ben` report to `mei`,
 * and `ana` has day shifts from Tuesday to Friday.
 */
export async function createTeam(description = {}) {
  await setServerTime(toTaipeiTime('11:15'));
  const company = await createCompany({
    employees: [
      { account: 'mei', name: 'Mei Lin', role: 'supervisor' },
      { account: 'ana', name: 'Ana Reyes', supervisor: 'mei' },
      { account: 'ben', name: 'Ben Wu', supervisor: 'mei' },
    ],
    shifts: SHIFT_DATES.map(date => buildShift(date, UNPAID_BREAK)),
    ...description,
  });

  async function callAs(account, method, path, body?) {
    const callApi = await createApiCaller(company.getLogin(account));
    return callApi(method, path, body);
  }

  return {
    ...company,
    callAs,
    submitAs: (account, body) => callAs(account, 'POST', '/requests', body),
  };
}

export async function openRequestForm(page, typeLabel = 'Leave') {
  await openTab(page, 'Requests');
  await page.getByRole('button', { name: /^New( request)?$/ }).click();
  await page.getByRole('tab', { name: typeLabel, exact: true }).click();
}

export async function openFirstRequest(page) {
  await openTab(page, 'Requests');
  await page.getByTestId('requestCard').first().click();
}

export async function attachFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Files');
  await (await fileChooser).setFiles(files);
}

/** Presses a button of the request detail, then the one of that name in its dialog. */
export async function confirmAction(page, name) {
  await pressButton(page, name);
  await pressButton(page.getByRole('dialog').last(), name);
}

export function expectRequestStatus(page, statusLabel) {
  return expect(page.getByTestId('requestSummary')).toContainText(statusLabel);
}
