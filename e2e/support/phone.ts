import { expect } from '@playwright/test';
import { API_URL, APP_PATH } from './environment';

export function updatePhoneSettings(page, changes) {
  return page.evaluate(
    settings => window.preview.updatePhoneSettings(settings),
    changes,
  );
}

/** Opens the app. By default the phone has no biometrics, so quick sign-in is not offered. */
export async function openApp(page, settings = {}) {
  await page.goto(APP_PATH);
  await updatePhoneSettings(page, {
    biometricResult: 'notEnrolled',
    ...settings,
  });
}

export async function submitSignIn(page, { companyCode, account, password }) {
  await page.getByTestId('companyCode').fill(companyCode);
  await page.getByTestId('account').fill(account);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('password').press('Enter');
}

/** Opens the app and signs in with a password, in either language. */
export async function signIn(page, login, settings = {}) {
  await openApp(page, settings);
  await submitSignIn(page, login);
  await expect(page.getByTestId('tab-Settings')).toBeVisible();
}

/** `routeName` is a key of `TabParams`. */
export function openTab(page, routeName) {
  return page.getByTestId(`tab-${routeName}`).click();
}

/** Opens a deep link, as the scan of a QR code does. */
export function openLink(page, url) {
  return page.evaluate(link => window.preview.openLink(link), url);
}

/** Leaves matching API calls unanswered, for loading and submitting states. */
export function stallApiCalls(page, pathPattern) {
  return page.route(API_URL + pathPattern, () => undefined);
}

/** Fails matching API calls as an unreachable server does. */
export function abortApiCalls(page, pathPattern) {
  return page.route(API_URL + pathPattern, route => route.abort());
}

export function restoreApiCalls(page) {
  return page.unrouteAll({ behavior: 'ignoreErrors' });
}

/** Sets a DateField to `YYYY-MM-DD` or a TimeField to `HH:mm`. */
export async function pickDateTime(page, label, value) {
  await page
    .getByRole('button', { name: new RegExp(`^${label}(,|$)`) })
    .click();
  const input = page.getByTestId('dateTimePickerInput');
  await input.fill(value);
  await input.press('Enter');
  await expect(input).toBeHidden();
}
