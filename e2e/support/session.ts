import { pressButton } from './buttons';
import { openTab, signIn } from './phone';
import { createCompany, setServerTime } from './server';

export async function createEmployeeLogin() {
  const company = await createCompany({
    employees: [{ account: 'mei.lin', name: 'Mei Lin', role: 'employee' }],
  });
  return company.getLogin('mei.lin');
}

export async function signInWithQuickSignInOn(page, login) {
  // Offline, the app compares the token's expiry with the phone's clock.
  await setServerTime(null);
  await signIn(page, login, { biometricResult: 'success' });
  await pressButton(page, 'Turn on');
}

/** Presses a row of Settings and the button of the same name in its dialog. */
export async function confirmSettingsAction(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await pressButton(page.getByRole('dialog'), name);
}

export async function openChangePassword(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Change password');
}

export async function submitNewPassword(page, newPassword) {
  await page.getByTestId('newPassword').fill(newPassword);
  await page.getByTestId('repeatedPassword').fill(newPassword);
  await pressButton(page, 'Save');
}

export async function submitPasswordChange(page, currentPassword, newPassword) {
  await page.getByTestId('currentPassword').fill(currentPassword);
  await submitNewPassword(page, newPassword);
}

/** Returns everything in the stand-ins for AsyncStorage and the keystore. */
export function readPhoneStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}
