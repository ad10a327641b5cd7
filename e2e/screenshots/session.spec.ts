import { listAccessibilityViolations } from '../support/accessibility';
import { overrideResponseFields } from '../support/attendance';
import { getButton, pressButton } from '../support/buttons';
import { API_URL } from '../support/environment';
import {
  openApp,
  restoreApiCalls,
  signIn,
  stallApiCalls,
  submitSignIn,
  updatePhoneSettings,
} from '../support/phone';
import {
  captureScreen,
  writeScreenshot,
  expect,
  test,
} from '../support/screenshots';
import { callApi, getSeedLogin } from '../support/server';
import { signInWithQuickSignInOn } from '../support/session';

const login = getSeedLogin('supervisor');

test('startup', async ({ page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrStall(key) {
      return key.startsWith('asyncStorage:')
        ? new Promise(() => undefined)
        : getItem.call(this, key);
    };
  });
  await openApp(page);
  await captureScreen(page, 'session/startup');
});

test('sign-in', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'session/sign-in-empty');

  await submitSignIn(page, { ...login, password: 'not-the-password' });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'session/sign-in-error');

  await stallApiCalls(page, '/auth/login');
  await submitSignIn(page, login);
  await captureScreen(page, 'session/sign-in-submitting');
  await restoreApiCalls(page);

  await openApp(page, { isOffline: true });
  await submitSignIn(page, login);
  await captureScreen(page, 'session/sign-in-offline');

  await page.getByRole('button', { name: /^Server:/ }).click();
  await captureScreen(page, 'session/server-address');
});

test('quick sign-in', async ({ page }) => {
  await signIn(page, login, { biometricResult: 'success' });
  await captureScreen(page, 'session/quick-sign-in-offer');
});

test('sign-in with biometrics', async ({ page }) => {
  await signInWithQuickSignInOn(page, login);
  await updatePhoneSettings(page, { biometricResult: 'cancelled' });
  await page.reload();
  await getButton(page, 'Use Face ID').waitFor();
  await captureScreen(page, 'session/sign-in-loaded');
});

test('forgot password', async ({ page }) => {
  const { companyCode, account } = getSeedLogin('employee');
  await openApp(page);
  await page.getByTestId('companyCode').fill(companyCode);
  await page.getByTestId('account').fill(account);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'session/forgot-password');
  await pressButton(page, 'Send link');
  await captureScreen(page, 'session/forgot-password-sent');

  const { items } = await callApi('GET', '/dev/mail');
  await page.goto(items.at(-1).body.match(/http\S+/)[0]);
  await writeScreenshot(page, 'session/reset-page.light');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('a temporary password', async ({ page }) => {
  await page.route(`${API_URL}/auth/login`, async route => {
    const response = await route.fetch();
    const session = await response.json();
    session.profile.mustChangePassword = true;
    await route.fulfill({ response, json: session });
  });
  await overrideResponseFields(page, '/me', { mustChangePassword: true });
  await openApp(page);
  await submitSignIn(page, login);
  await page.getByTestId('newPassword').waitFor();
  await captureScreen(page, 'session/temporary-password');
});
