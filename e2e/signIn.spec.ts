import { pressButton } from './support/buttons';
import {
  abortApiCalls,
  openApp,
  signIn,
  submitSignIn,
  updatePhoneSettings,
} from './support/phone';
import {
  createApiCaller,
  createCompany,
  setServerTime,
} from './support/server';
import {
  createEmployeeLogin,
  openChangePassword,
  readPhoneStorage,
  signInWithQuickSignInOn,
  submitNewPassword,
} from './support/session';
import { expect, test } from './support/test';

const SESSION_ENDED = 'Your session has ended. Sign in with your password.';

let login;

test.beforeEach(async () => {
  login = await createEmployeeLogin();
});

test('acceptance 1: the account is prefilled and the password is empty', async ({
  page,
}) => {
  await signIn(page, login);

  await page.reload();

  await expect(page.getByTestId('account')).toHaveValue('mei.lin');
  await expect(page.getByTestId('password')).toHaveValue('');
});

test('a wrong password is refused', async ({ page }) => {
  await openApp(page);

  await submitSignIn(page, { ...login, password: 'not-the-password' });

  await expect(page.getByText('Account or password incorrect')).toBeVisible();
});

test('an unreachable server gives a message and keeps the form', async ({
  page,
}) => {
  await openApp(page);
  await abortApiCalls(page, '/auth/login');

  await submitSignIn(page, login);

  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await expect(page.getByTestId('account')).toHaveValue('mei.lin');
});

test('the password reaches no storage or console output', async ({ page }) => {
  const consoleLines = [];
  page.on('console', message => consoleLines.push(message.text()));

  await signInWithQuickSignInOn(page, login);
  await expect
    .poll(async () => Object.keys(await readPhoneStorage(page)).join())
    .toContain('queries');

  const written = JSON.stringify([await readPhoneStorage(page), consoleLines]);
  expect(written).not.toContain(login.password);
});

test('the token is not stored while quick sign-in is off', async ({ page }) => {
  const response = page.waitForResponse(
    candidate =>
      candidate.url().endsWith('/auth/login') &&
      candidate.request().method() === 'POST',
  );
  await signIn(page, login, { biometricResult: 'success' });
  await pressButton(page, 'Not now');

  const { token } = await (await response).json();
  expect(JSON.stringify(await readPhoneStorage(page))).not.toContain(token);
});

test('quick sign-in is offered only once', async ({ page }) => {
  await signIn(page, login, { biometricResult: 'success' });
  await pressButton(page, 'Not now');

  await signIn(page, login, { biometricResult: 'success' });

  await expect(page.getByText('Sign in faster next time?')).toBeHidden();
});

test('a revoked session returns to sign-in at once', async ({ page }) => {
  await signIn(page, login);
  const callAsEmployee = await createApiCaller(login);

  await callAsEmployee('POST', '/auth/password', {
    currentPassword: login.password,
    newPassword: 'changed-on-another-phone',
  });

  await expect(page.getByText(SESSION_ENDED)).toBeVisible();
});

test.describe('with a temporary password', () => {
  test.beforeEach(async ({ page }) => {
    const company = await createCompany({
      employees: [
        { account: 'ana', name: 'Ana Reyes', mustChangePassword: true },
      ],
    });
    login = company.getLogin('ana');
    await openApp(page);
    await submitSignIn(page, login);
  });

  test('only the new password is asked for', async ({ page }) => {
    await submitNewPassword(page, 'my own password');

    await expect(page.getByText('No shift today')).toBeVisible();
  });

  test('it reaches no storage', async ({ page }) => {
    await expect(page.getByTestId('newPassword')).toBeVisible();

    expect(JSON.stringify(await readPhoneStorage(page))).not.toContain(
      login.password,
    );
  });

  test('a later password change is not prefilled with it', async ({ page }) => {
    await submitNewPassword(page, 'my own password');

    await openChangePassword(page);

    await expect(page.getByTestId('currentPassword')).toHaveValue('');
  });
});

test.describe('with quick sign-in on', () => {
  test.beforeEach(async ({ page }) => {
    await signInWithQuickSignInOn(page, login);
    await page.reload();
  });

  test('biometrics unlock the session offline', async ({ page }) => {
    await updatePhoneSettings(page, { isOffline: true });

    await pressButton(page, 'Use Face ID');

    await expect(page.getByTestId('tab-Settings')).toBeVisible();
  });

  test('a failed check stays on sign-in', async ({ page }) => {
    await updatePhoneSettings(page, { biometricResult: 'failed' });

    await pressButton(page, 'Use Face ID');

    await expect(page.getByText('We couldn’t recognise you')).toBeVisible();
  });

  test('an expired token is deleted and the password is asked for', async ({
    page,
  }) => {
    await setServerTime(new Date(Date.now() + 31 * 86_400_000).toISOString());

    await pressButton(page, 'Use Face ID');

    await expect(page.getByText(SESSION_ENDED)).toBeVisible();
    expect(await readPhoneStorage(page)).not.toHaveProperty('keystore');
  });

  test("a colleague's sign-in deletes the stored token", async ({ page }) => {
    await signIn(page, await createEmployeeLogin());

    expect(await readPhoneStorage(page)).not.toHaveProperty('keystore');
  });

  test('changing the server deletes the stored token', async ({ page }) => {
    await page.getByRole('button', { name: /^Server:/ }).click();
    await page.getByTestId('address').fill('127.0.0.1:8443');
    await pressButton(page, 'Save');

    await expect(page.getByText('Server: 127.0.0.1:8443')).toBeVisible();
    expect(await readPhoneStorage(page)).not.toHaveProperty('keystore');
  });
});
