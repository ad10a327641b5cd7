import { pressButton } from './support/buttons';
import { openTab, signIn } from './support/phone';
import {
  confirmSettingsAction,
  createEmployeeLogin,
  openChangePassword,
  readPhoneStorage,
  signInWithQuickSignInOn,
  submitPasswordChange,
} from './support/session';
import { expect, test } from './support/test';

const NEW_PASSWORD = 'a-new-password';

let login;

test.beforeEach(async ({ page }) => {
  login = await createEmployeeLogin();
  await signInWithQuickSignInOn(page, login);
});

test('signing out leaves only the preferences on the phone', async ({
  page,
}) => {
  await confirmSettingsAction(page, 'Sign out');

  await expect
    .poll(async () => Object.keys(await readPhoneStorage(page)).sort())
    .toEqual(['asyncStorage:preferences', 'phoneSettings']);
});

test('forgetting the account empties the sign-in form', async ({ page }) => {
  await confirmSettingsAction(page, 'Forget account');

  await expect(page.getByTestId('account')).toHaveValue('');
});

test('turning quick sign-in off deletes the stored token', async ({ page }) => {
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Quick sign-in' }).click();

  await expect(page.getByRole('switch')).not.toBeChecked();
  expect(await readPhoneStorage(page)).not.toHaveProperty('keystore');
});

test('a changed password signs in', async ({ page }) => {
  await openChangePassword(page);
  await submitPasswordChange(page, login.password, NEW_PASSWORD);
  await expect(page.getByText('Password changed')).toBeVisible();

  await signIn(page, { ...login, password: NEW_PASSWORD });
});

test('quick sign-in still works after a password change', async ({ page }) => {
  await openChangePassword(page);
  await submitPasswordChange(page, login.password, NEW_PASSWORD);
  await expect(page.getByTestId('newPassword')).toBeHidden();

  await page.reload();
  await pressButton(page, 'Use Face ID');

  await expect(page.getByText('No shift today')).toBeVisible();
});

test('a wrong current password is shown at its field', async ({ page }) => {
  await openChangePassword(page);

  await submitPasswordChange(page, 'not-the-password', NEW_PASSWORD);

  await expect(
    page.getByText('This is not your current password.'),
  ).toBeVisible();
});

test('leaving an edited form asks first', async ({ page }) => {
  await openChangePassword(page);
  await page.getByTestId('newPassword').fill(NEW_PASSWORD);

  await pressButton(page, 'Back');

  await expect(page.getByText('Discard changes?')).toBeVisible();
});

test('the chosen language outlives a restart', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: '繁體中文' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: '登入' })).toBeVisible();
});
