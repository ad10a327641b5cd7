import { pressButton } from '../support/buttons';
import {
  openApp,
  openTab,
  restoreApiCalls,
  signIn,
  stallApiCalls,
  submitSignIn,
} from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { getSeedLogin } from '../support/server';
import { openChangePassword } from '../support/session';
import { test } from '../support/test';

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

  await openApp(page);
  await page.getByRole('button', { name: /^Server:/ }).click();
  await captureScreen(page, 'session/server-address');
});

test('quick sign-in', async ({ page }) => {
  await signIn(page, login, { biometricResult: 'success' });
  await captureScreen(page, 'session/quick-sign-in-offer');

  await pressButton(page, 'Turn on');
  await page.reload();
  await captureScreen(page, 'session/sign-in-loaded');
});

test('settings', async ({ page }) => {
  await signIn(page, login);
  await openTab(page, 'Settings');
  await captureScreen(page, 'session/settings');

  await openChangePassword(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'session/change-password-error');
});
