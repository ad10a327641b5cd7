import {
  buildShift,
  overrideResponseFields,
  signInAt,
} from './support/attendance';
import {
  abortApiCalls,
  restoreApiCalls,
  signIn,
  updatePhoneSettings,
} from './support/phone';
import { createApiCaller, getSeedLogin } from './support/server';
import { expect, test } from './support/test';

const getTile = (page, name) =>
  page.getByTestId('appGrid').getByRole('button', { name });

test('a rest day names the next shift', async ({ page }) => {
  await signInAt(page, '10:00', { shifts: [buildShift('2026-06-12')] });

  await expect(page.getByText('Next: Fri 12 Jun, 09:00')).toBeVisible();
});

test('a punch from another phone appears without a refresh', async ({
  page,
}) => {
  const { company } = await signInAt(page, '08:50');
  await expect(page.getByText('Not in')).toBeVisible();
  const callApi = await createApiCaller(company.getLogin('ana'));

  await callApi('POST', '/punches', { kind: 'in', deviceTime: new Date() });

  await expect(page.getByText(/^In 08:5\d$/)).toBeVisible();
});

test('Retry loads Today after a failure', async ({ page }) => {
  await abortApiCalls(page, '/home/today');
  await signInAt(page, '08:50');
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await restoreApiCalls(page);

  await retryButton.dispatchEvent('click');

  await expect(page.getByText('Day shift')).toBeVisible();
});

test.describe('the app grid', () => {
  test('omits the apps of other roles', async ({ page }) => {
    await signInAt(page, '08:50');

    await expect(getTile(page, 'Attendance')).toBeVisible();
    await expect(getTile(page, 'Orders')).toBeHidden();
  });

  test('says "No apps assigned" when empty', async ({ page }) => {
    await overrideResponseFields(page, '/home/today', { apps: [] });

    await signInAt(page, '08:50');

    await expect(page.getByText('No apps assigned')).toBeVisible();
  });

  test('keeps every tile after one is opened', async ({ page }) => {
    await signIn(page, getSeedLogin('employee'));
    await expect(getTile(page, 'Canteen')).toBeVisible();
    const tiles = page.getByTestId('appGrid').getByRole('button');
    const expectedTitles = await tiles.allTextContents();

    await getTile(page, 'Canteen').click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(tiles).toHaveText(expectedTitles);
  });
});

test.describe('the app browser', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, getSeedLogin('employee'));
    await getTile(page, 'Canteen').click();
    await expect(page.getByText('https://example.com/canteen')).toBeVisible();
  });

  test('goes back through its own history first', async ({ page }) => {
    await page.getByRole('button', { name: 'Open an HTTPS link' }).click();
    await expect(page.getByText('https://example.com/next')).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByText('https://example.com/canteen')).toBeVisible();
  });

  test('refuses an HTTP link', async ({ page }) => {
    await page.getByRole('button', { name: 'Open an HTTP link' }).click();

    await expect(page.getByText('Link not opened')).toBeVisible();
    await expect(page.getByText('https://example.com/canteen')).toBeVisible();
  });

  test('loads the page again after a failure', async ({ page }) => {
    await updatePhoneSettings(page, { isOffline: true });
    await page.getByRole('button', { name: 'Reload' }).click();
    await expect(page.getByText('This page didn’t open')).toBeVisible();
    await updatePhoneSettings(page, { isOffline: false });

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText('https://example.com/canteen')).toBeVisible();
  });
});
