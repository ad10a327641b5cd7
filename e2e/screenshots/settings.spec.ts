import { signInAt } from '../support/attendance';
import { pressButton } from '../support/buttons';
import { openTab, signIn, stallApiCalls } from '../support/phone';
import { captureScreen, LONG_NAME, test } from '../support/screenshots';
import { getSeedLogin } from '../support/server';
import { openChangePassword, submitPasswordChange } from '../support/session';

const login = getSeedLogin('supervisor');

test('settings', async ({ page }) => {
  await signIn(page, login);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/settings-loaded');

  await page.getByRole('button', { name: /^Language/ }).click();
  await captureScreen(page, 'settings/language');
});

test('long names and sign-out', async ({ page }) => {
  await signInAt(page, '11:15', {
    employees: [{ account: 'ana', name: LONG_NAME }],
  });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/settings-long-names');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
});

test('changing the password', async ({ page }) => {
  await signIn(page, login);
  await openChangePassword(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings/change-password-error');

  await stallApiCalls(page, '/auth/password');
  await submitPasswordChange(page, login.password, 'a-new-long-password');
  await captureScreen(page, 'settings/change-password-submitting');
});
