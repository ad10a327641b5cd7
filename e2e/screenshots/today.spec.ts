import {
  buildPunch,
  buildShift,
  confirmPunch,
  openClockConfirmation,
  overrideResponseFields,
  signInAt,
  toTaipeiTime,
} from '../support/attendance';
import {
  openTab,
  signIn,
  stallApiCalls,
  updatePhoneSettings,
} from '../support/phone';
import {
  captureLoadingAndError,
  captureScreen,
  expect,
  test,
  writeScreenshot,
} from '../support/screenshots';
import { getSeedLogin, setServerTime } from '../support/server';

test('supervisor and app browser', async ({ page }) => {
  await signIn(page, getSeedLogin('supervisor'));
  await expect(page.getByText('Team present')).toBeVisible();
  await captureScreen(page, 'today/today-supervisor');

  await page.getByRole('button', { name: 'Canteen' }).click();
  await writeScreenshot(page, 'today/browser-loading.light');
  await page.getByRole('button', { name: 'Open an HTTPS link' }).click();
  await captureScreen(page, 'today/browser-loaded');

  await updatePhoneSettings(page, { isOffline: true });
  await page.getByRole('button', { name: 'Reload' }).click();
  await captureScreen(page, 'today/browser-error');
});

test('clocking in', async ({ page }) => {
  await signInAt(page, '08:56');
  await openClockConfirmation(page);
  await captureScreen(page, 'today/clock-confirmation');

  await setServerTime(toTaipeiTime('09:07'));
  await confirmPunch(page);
  await expect(page.getByText('In 09:07, late')).toBeVisible();
  await captureScreen(page, 'today/today-recorded');

  await openClockConfirmation(page);
  await confirmPunch(page);
  await captureScreen(page, 'today/clock-rejected');

  await stallApiCalls(page, '/punches');
  await confirmPunch(page);
  await captureScreen(page, 'today/clock-submitting');
});

test('long names, then offline', async ({ page }) => {
  await signInAt(page, '11:15', {
    employees: [
      { account: 'ana', name: 'Anastasia-Wilhelmina Reyes de la Cruz' },
    ],
    shifts: [
      buildShift(undefined, {
        name: 'Weekday surface treatment and packing shift',
      }),
    ],
    punches: [buildPunch('in', '09:07')],
  });
  await expect(page.getByText('In 09:07, late')).toBeVisible();
  await captureScreen(page, 'today/today-long-names');

  await updatePhoneSettings(page, { isOffline: true });
  await openClockConfirmation(page);
  await captureScreen(page, 'today/today-offline');
});

test('loading and error', async ({ page }) => {
  await captureLoadingAndError(page, 'today/today', '/home/today', () =>
    signInAt(page, '08:56'),
  );
});

test('empty', async ({ page }) => {
  await overrideResponseFields(page, '/home/today', { apps: [] });
  await signInAt(page, '08:56', { shifts: [buildShift('2026-06-12')] });
  await captureScreen(page, 'today/today-empty');
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('tabs and the clock confirmation', async ({ page }) => {
    await signIn(page, getSeedLogin('supervisor'));
    await page.getByTestId('clockButton').waitFor();
    await captureScreen(page, 'today/today-chinese');

    await openTab(page, 'Attendance');
    await captureScreen(page, 'attendance/month-chinese');

    await openTab(page, 'Settings');
    await captureScreen(page, 'settings/settings-chinese');

    await openTab(page, 'Today');
    await page.getByTestId('clockButton').click();
    await captureScreen(page, 'today/clock-chinese');
  });
});
