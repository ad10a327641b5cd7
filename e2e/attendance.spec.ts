import {
  buildPunch,
  buildShift,
  signInAt,
  submitPunch,
  toTaipeiTime,
} from './support/attendance';
import { openTab, signIn, updatePhoneSettings } from './support/phone';
import { createCompany, setServerTime } from './support/server';
import { expect, test } from './support/test';

const HISTORY = {
  shifts: [
    buildShift('2026-05-29'),
    buildShift('2026-06-04', {
      name: 'Night shift',
      start: '22:00',
      end: '06:00',
    }),
    buildShift('2026-06-08'),
    buildShift('2026-06-09'),
    buildShift('2026-06-12', {
      name: 'Evening shift',
      start: '14:00',
      end: '22:00',
    }),
  ],
  punches: [
    buildPunch('in', '08:45', '2026-05-29'),
    buildPunch('out', '18:01', '2026-05-29'),
    buildPunch('in', '22:00', '2026-06-04'),
    buildPunch('out', '06:00', '2026-06-05'),
    buildPunch('in', '09:12', '2026-06-08'),
    buildPunch('out', '12:00', '2026-06-08'),
    buildPunch('in', '12:40', '2026-06-08'),
    buildPunch('out', '18:03', '2026-06-08'),
    buildPunch('in', '08:52', '2026-06-09'),
  ],
};

test('a punch appears in the history', async ({ page }) => {
  await signInAt(page, '08:50');
  await submitPunch(page);

  await openTab(page, 'Attendance');

  await expect(page.getByTestId('day-2026-06-10')).toContainText(
    /08:5\d – now/,
  );
});

test('a night shift across the end of a month opens that month', async ({
  page,
}) => {
  await setServerTime(toTaipeiTime('01:00', '2026-07-01'));
  const company = await createCompany({
    employees: [{ account: 'ana', name: 'Ana Reyes' }],
    shifts: [buildShift('2026-06-30', { start: '22:00', end: '06:00' })],
    punches: [buildPunch('in', '21:55', '2026-06-30')],
  });
  await signIn(page, company.getLogin('ana'));

  await openTab(page, 'Attendance');

  await expect(page.getByTestId('day-2026-06-30')).toContainText('21:55 – now');
});

test.describe('with history', () => {
  test.beforeEach(async ({ page }) => {
    await signInAt(page, '10:00', HISTORY);
    await openTab(page, 'Attendance');
  });

  test('the summary counts days, hours and anomalies', async ({ page }) => {
    await expect(page.getByTestId('monthSummary')).toHaveText(
      '3Days16 hWorked1Late1Missing',
    );
  });

  test('a day shows its times, shift and anomaly', async ({ page }) => {
    await expect(page.getByTestId('day-2026-06-08')).toHaveText(
      'Mon809:12 – 18:03Day shift 09:00 – 18:00Late 12 min',
    );
  });

  test('a night shift is listed under its start date', async ({ page }) => {
    await expect(page.getByTestId('day-2026-06-04')).toContainText(
      '22:00 – 06:00Night shift',
    );
  });

  test('an upcoming shift is listed', async ({ page }) => {
    await expect(
      page.getByRole('button', {
        name: 'Fri 12 Jun Evening shift 14:00 – 22:00',
      }),
    ).toBeVisible();
  });

  test('a calendar date opens every punch of that day', async ({ page }) => {
    await page.getByRole('button', { name: 'Monday, 8 June, Late' }).click();

    await expect(page.getByRole('dialog')).toContainText(
      /09:12.*12:00.*12:40.*18:03/,
    );
  });

  test('a day opens a missed-punch request for its date', async ({ page }) => {
    await page.getByTestId('day-2026-06-09').click();

    await page
      .getByRole('button', { name: 'File missed-punch request' })
      .click();

    await expect(
      page.getByRole('button', { name: /, Tue 9 Jun$/ }).first(),
    ).toBeVisible();
  });

  test('an upcoming shift opens a leave request for its date', async ({
    page,
  }) => {
    await page.getByRole('button', { name: /^Fri 12 Jun/ }).click();

    await page.getByRole('button', { name: 'Request leave' }).click();

    await expect(
      page.getByRole('button', { name: 'First day, Fri 12 Jun' }),
    ).toBeVisible();
  });

  test('Previous month shows that month', async ({ page }) => {
    await page.getByRole('button', { name: 'Previous month' }).click();

    await expect(page.getByTestId('day-2026-05-29')).toContainText('On time');
  });

  test('a loaded month stays readable offline', async ({ page }) => {
    await expect(page.getByTestId('day-2026-06-09')).toBeVisible();

    await updatePhoneSettings(page, { isOffline: true });

    await expect(
      page.getByRole('status').filter({ hasText: 'Offline' }),
    ).toBeVisible();
    await expect(page.getByTestId('day-2026-06-09')).toBeVisible();
  });
});

test("a supervisor opens a team member's month", async ({ page }) => {
  await signInAt(page, '10:00', {
    employees: [
      { account: 'ana', name: 'Ana Reyes', role: 'supervisor' },
      { account: 'tom', name: 'Tom Chen', supervisor: 'ana' },
    ],
    shifts: [buildShift('2026-06-10', { account: 'tom' })],
    punches: [buildPunch('in', '08:41', '2026-06-10', 'tom')],
  });
  await page.getByText('Team present').click();

  await page.getByRole('button', { name: 'Tom Chen' }).click();

  await expect(page.getByTestId('day-2026-06-10')).toContainText('08:41 – now');
});
