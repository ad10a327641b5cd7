import {
  buildPunch,
  buildShift,
  confirmPunch,
  interceptPunchResponse,
  openClockConfirmation,
  signInAt,
  submitPunch,
  toTaipeiTime,
} from './support/attendance';
import { getButton } from './support/buttons';
import { API_URL } from './support/environment';
import {
  abortApiCalls,
  restoreApiCalls,
  stallApiCalls,
  updatePhoneSettings,
} from './support/phone';
import { setServerTime } from './support/server';
import { expect, test } from './support/test';

const OFFLINE_MESSAGE = 'No connection, punch not recorded';

async function getSubmittedPunch(page) {
  const request = page.waitForRequest(`${API_URL}/punches`);
  await submitPunch(page);
  return (await request).postDataJSON();
}

test('acceptance 2: clocking in at 09:07 shows "In 09:07, late"', async ({
  page,
}) => {
  await signInAt(page, '09:06');
  await openClockConfirmation(page);
  await setServerTime(toTaipeiTime('09:07'));

  await confirmPunch(page);

  await expect(page.getByText('In 09:07, late')).toBeVisible();
});

test('acceptance 3: a second Clock in within 30 seconds is rejected', async ({
  page,
}) => {
  const { listPunches } = await signInAt(page, '08:55');
  await openClockConfirmation(page);
  await setServerTime(toTaipeiTime('08:56'));
  await confirmPunch(page);
  await expect(page.getByTestId('clockButton')).toContainText(
    'Recorded at 08:56',
  );

  await submitPunch(page);

  await expect(
    page.getByText('Punch rejected: you already clocked in at 08:56.'),
  ).toBeVisible();
  expect(await listPunches()).toMatchObject([{ kind: 'in' }]);
});

test('acceptance 12: Clock is refused offline', async ({ page }) => {
  await signInAt(page, '08:56');
  await expect(page.getByText('Not in')).toBeVisible();
  await updatePhoneSettings(page, { isOffline: true });

  await openClockConfirmation(page);

  await expect(page.getByTestId('clockButton')).toContainText(OFFLINE_MESSAGE);
});

test('a punch refused offline is not sent on reconnect', async ({ page }) => {
  const { listPunches } = await signInAt(page, '08:56');
  await openClockConfirmation(page);
  await updatePhoneSettings(page, { isOffline: true });
  await confirmPunch(page);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  const refetch = page.waitForResponse(`${API_URL}/home/today`);
  await updatePhoneSettings(page, { isOffline: false });
  await refetch;

  expect(await listPunches()).toEqual([]);
});

test('the confirmation shows the server time in the company time zone', async ({
  page,
}) => {
  await signInAt(page, '08:50');

  await openClockConfirmation(page);

  await expect(page.getByRole('timer')).toHaveText(
    /^08:5\d:\d\dServer time · Taipei \(UTC\+08:00\)$/,
  );
});

test('the user can switch the kind', async ({ page }) => {
  await signInAt(page, '18:02');
  await openClockConfirmation(page);

  await page.getByRole('tab', { name: 'Clock out' }).click();
  await confirmPunch(page);

  await expect(page.getByText(/^Out 18:0\d$/)).toBeVisible();
});

test('the button offers Clock out when the cooldown ends', async ({ page }) => {
  const punches = [
    { account: 'ana', kind: 'in', time: '2026-06-10T08:55:10+08:00' },
  ];

  await signInAt(page, '08:56', { punches });

  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
});

test('a night shift offers Clock out after midnight', async ({ page }) => {
  await signInAt(page, '02:00', {
    shifts: [
      buildShift('2026-06-09', {
        name: 'Night shift',
        start: '22:00',
        end: '06:00',
      }),
    ],
    punches: [buildPunch('in', '21:55', '2026-06-09')],
  });

  await expect(page.getByText('In 21:55')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
});

test('Clock and Confirm are disabled while a punch is in flight', async ({
  page,
}) => {
  await signInAt(page, '08:56');
  await stallApiCalls(page, '/punches');

  await submitPunch(page);

  await expect(page.getByTestId('clockButton')).toBeDisabled();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
});

test.describe('location', () => {
  test('is sent when permitted', async ({ page }) => {
    await signInAt(page, '08:56');

    expect(await getSubmittedPunch(page)).toMatchObject({
      lat: expect.any(Number),
      lng: expect.any(Number),
    });
  });

  for (const locationPermission of ['denied', 'noResponse']) {
    test(`is null when the lookup result is ${locationPermission}`, async ({
      page,
    }) => {
      await signInAt(page, '08:56', {}, { locationPermission });

      expect(await getSubmittedPunch(page)).toMatchObject({
        lat: null,
        lng: null,
      });
    });
  }
});

test.describe('without a response', () => {
  test('a stored punch is reported as recorded after the timeout', async ({
    page,
  }) => {
    await signInAt(page, '08:50');
    await interceptPunchResponse(page, () => undefined);

    await submitPunch(page);

    await expect(page.getByText(/^Clocked in at 08:5\d$/)).toBeVisible({
      timeout: 40_000,
    });
  });

  test('a punch that Today lacks is reported as not stored', async ({
    page,
  }) => {
    await signInAt(page, '08:56');
    await abortApiCalls(page, '/punches');

    await submitPunch(page);

    await expect(page.getByText(/did not reach the server/)).toBeVisible();
  });

  async function submitUnconfirmedPunch(page) {
    await openClockConfirmation(page);
    await abortApiCalls(page, '/home/today');
    await interceptPunchResponse(page, route => route.abort());
    await confirmPunch(page);
    await expect(page.getByText(/could not be confirmed/)).toBeVisible();
  }

  test('an unconfirmed punch is never reported as not recorded', async ({
    page,
  }) => {
    await signInAt(page, '08:56');
    await submitUnconfirmedPunch(page);
    await updatePhoneSettings(page, { isOffline: true });

    await confirmPunch(page);

    await expect(page.getByText(/could not be confirmed/)).toBeVisible();
    await expect(page.getByText(OFFLINE_MESSAGE)).toBeHidden();
  });

  test('confirming an unconfirmed punch later stores it once', async ({
    page,
  }) => {
    const { listPunches } = await signInAt(page, '08:50');
    await submitUnconfirmedPunch(page);
    await restoreApiCalls(page);
    await setServerTime(toTaipeiTime('09:10'));

    await confirmPunch(page);

    await expect(page.getByText(/^Clocked in at 08:5\d$/)).toBeVisible();
    expect(await listPunches()).toHaveLength(1);
  });
});
