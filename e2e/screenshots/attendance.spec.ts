import { buildPunch, buildShift, signInAt } from '../support/attendance';
import { openTab, signIn } from '../support/phone';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  expect,
  test,
} from '../support/screenshots';
import { getSeedLogin } from '../support/server';

const UNPAID_BREAK = { breakStart: '12:00', breakEnd: '13:00' };

test('a seeded month', async ({ page }) => {
  await signIn(page, getSeedLogin('employee'));
  await openTab(page, 'Attendance');
  await expect(page.getByText('History')).toBeVisible();
  await captureScreen(page, 'attendance/month-loaded');

  await captureOffline(page, 'attendance/month');
});

test('anomalies and other months', async ({ page }) => {
  const dates = [
    '06-03',
    '06-04',
    '06-05',
    '06-08',
    '06-09',
    '06-10',
    '07-01',
    '07-02',
  ];
  await signInAt(page, '11:15', {
    shifts: dates.map(date => buildShift(`2026-${date}`, UNPAID_BREAK)),
    punches: [
      buildPunch('in', '08:49', '2026-06-04'),
      buildPunch('out', '18:04', '2026-06-04'),
      buildPunch('in', '08:52', '2026-06-05'),
      buildPunch('out', '16:45', '2026-06-05'),
      buildPunch('in', '09:22', '2026-06-08'),
      buildPunch('out', '12:02', '2026-06-08'),
      buildPunch('in', '12:55', '2026-06-08'),
      buildPunch('in', '08:52', '2026-06-09'),
      buildPunch('in', '09:07'),
    ],
  });
  await openTab(page, 'Attendance');
  await page.getByTestId('day-2026-06-03').scrollIntoViewIfNeeded();
  await captureScreen(page, 'attendance/month-anomalies');

  await page.getByTestId('day-2026-06-08').click();
  await captureScreen(page, 'attendance/day-sheet');
  await page.mouse.click(195, 20);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'Next month' }).click();
  await captureScreen(page, 'attendance/month-future');
  await page
    .getByRole('button', { name: 'Next month' })
    .click({ clickCount: 2 });
  await captureScreen(page, 'attendance/month-empty');
});

test('loading and error', async ({ page }) => {
  await signInAt(page, '11:15');
  await captureLoadingAndError(page, 'attendance/month', '/attendance*', () =>
    openTab(page, 'Attendance'),
  );
});
