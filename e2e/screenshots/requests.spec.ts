import { buildPunch, toTaipeiTime } from '../support/attendance';
import { pressButton } from '../support/buttons';
import {
  abortApiCalls,
  openApp,
  openTab,
  pickDateTime,
  restoreApiCalls,
  signIn,
  stallApiCalls,
  updatePhoneSettings,
} from '../support/phone';
import {
  attachFiles,
  buildLeave,
  createTeam,
  expectRequestStatus,
  openFirstRequest,
  openRequestForm,
  OVERTIME,
  PDF_FILE,
} from '../support/requests';
import { captureScreen, writeScreenshot } from '../support/screenshots';
import { callApi, getSeedLogin } from '../support/server';
import { expect, test } from '../support/test';

const LONG_NAME = 'María Fernanda Villanueva-Santiago';

const SCREENS = [
  { name: 'list', path: '/requests*', open: page => openTab(page, 'Requests') },
  {
    name: 'team',
    path: '/team',
    open: page => page.getByRole('button', { name: /Team present/ }).click(),
  },
  {
    name: 'notifications',
    path: '/notifications*',
    open: page => page.getByRole('button', { name: /^Notifications/ }).click(),
  },
];

for (const { name, path, open } of SCREENS) {
  test(`${name}: loaded and offline`, async ({ page }) => {
    await signIn(page, getSeedLogin('supervisor'));
    await expect(page.getByText('Team present')).toBeVisible();
    await open(page);
    await captureScreen(page, `requests/${name}-loaded`);
    await updatePhoneSettings(page, { isOffline: true });
    await captureScreen(page, `requests/${name}-offline`);
  });

  test(`${name}: empty`, async ({ page }) => {
    const team = await createTeam({
      employees: [{ account: 'mei', name: 'Mei Lin', role: 'supervisor' }],
      shifts: [],
    });
    await signIn(page, team.getLogin('mei'));
    await open(page);
    await captureScreen(page, `requests/${name}-empty`);
  });

  for (const [state, interceptCalls] of Object.entries({
    loading: stallApiCalls,
    error: abortApiCalls,
  })) {
    test(`${name}: ${state}`, async ({ page }) => {
      await signIn(page, getSeedLogin('supervisor'));
      await interceptCalls(page, path);
      await open(page);
      await expect(
        state === 'error'
          ? page.getByText('Retry')
          : page.getByRole('progressbar', { name: 'Loading' }),
      ).toBeVisible();
      await captureScreen(page, `requests/${name}-${state}`);
    });
  }
}

test('own requests and search', async ({ page }) => {
  await signIn(page, getSeedLogin('employee'));
  await openTab(page, 'Requests');
  await captureScreen(page, 'requests/list-mine');
  await pressButton(page, 'Search');
  await page
    .getByPlaceholder('Type, leave kind or reason')
    .fill('holiday in Rome');
  await captureScreen(page, 'requests/list-no-match');
});

test('the form', async ({ page }) => {
  const team = await createTeam({
    punches: [buildPunch('in', '08:55', '2026-06-09')],
  });
  await signIn(page, team.getLogin('ana'));
  await openRequestForm(page);
  await pickDateTime(page, 'Last day', '2026-06-12');
  await captureScreen(page, 'requests/form-leave');
  await page.getByRole('radio', { name: 'Half shift' }).click();
  await captureScreen(page, 'requests/form-half-shift');
  await page.getByRole('radio', { name: 'Exact times' }).click();
  await pickDateTime(page, 'End date', '2026-07-10');
  await pressButton(page, 'Submit request');
  await captureScreen(page, 'requests/form-balance-exceeded');

  await page.getByRole('tab', { name: 'Missed punch' }).click();
  await page.getByRole('radio', { name: 'Clock out' }).click();
  await pickDateTime(page, 'Work day', '2026-06-09');
  await captureScreen(page, 'requests/form-missed-punch');

  await page.getByRole('tab', { name: 'Overtime' }).click();
  await attachFiles(page, [
    PDF_FILE,
    { ...PDF_FILE, name: 'notes.pdf', buffer: Buffer.from('text') },
  ]);
  await captureScreen(page, 'requests/form-overtime');
  await stallApiCalls(page, '/requests');
  await pressButton(page, 'Submit request');
  await captureScreen(page, 'requests/form-submitting');
});

test('the detail for an approver', async ({ page }) => {
  const team = await createTeam({
    employees: [
      { account: 'mei', name: 'Mei Lin', role: 'supervisor' },
      { account: 'ana', name: 'Daniel Wu', supervisor: 'mei' },
      { account: 'ben', name: LONG_NAME, supervisor: 'mei' },
    ],
    punches: [buildPunch('in', '08:55', '2026-06-09')],
  });
  await team.submitAs('ben', buildLeave('2026-06-12'));
  await team.submitAs('ana', {
    ...buildLeave('2026-06-11', '2026-06-12'),
    reason: 'Family trip, planned with the line lead.',
  });
  await signIn(page, team.getLogin('mei'));
  await openTab(page, 'Requests');
  await captureScreen(page, 'requests/list-long-name');
  await openFirstRequest(page);
  await captureScreen(page, 'requests/detail-leave');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'requests/detail-approve');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject request');
  await captureScreen(page, 'requests/detail-reject');
  await page
    .getByTestId('rejectReason')
    .fill('Two others are already off that day.');
  await pressButton(page, 'Reject request');
  await expectRequestStatus(page, 'Rejected');
  await captureScreen(page, 'requests/detail-rejected');

  await team.submitAs('ana', {
    type: 'missedPunch',
    punchKind: 'out',
    start: toTaipeiTime('18:05', '2026-06-09'),
    reason:
      'My phone’s battery was flat at the end of the shift, and the line lead saw me leave.',
  });
  const banner = page.getByText('Daniel Wu sent you a request');
  await expect(banner).toBeInViewport({ ratio: 1 });
  await writeScreenshot(page, 'requests/banner.light');
  await banner.click();
  await captureScreen(page, 'requests/detail-missed-punch');
});

test('the detail for a requester', async ({ page }) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('ana'));
  await stallApiCalls(page, '/requests/*');
  await openFirstRequest(page);
  await captureScreen(page, 'requests/detail-loading');

  await abortApiCalls(page, '/requests/*');
  await signIn(page, team.getLogin('ana'));
  await openFirstRequest(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'requests/detail-error');

  await restoreApiCalls(page);
  await signIn(page, team.getLogin('ana'));
  await openFirstRequest(page);
  await captureScreen(page, 'requests/detail-overtime');
  await updatePhoneSettings(page, { isOffline: true });
  await captureScreen(page, 'requests/detail-offline');
});

test('forgot password', async ({ page }) => {
  const { companyCode, account } = getSeedLogin('employee');
  await openApp(page);
  await page.getByTestId('companyCode').fill(companyCode);
  await page.getByTestId('account').fill(account);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'requests/forgot-password');
  await pressButton(page, 'Send link');
  await captureScreen(page, 'requests/forgot-password-sent');

  const { items } = await callApi('GET', '/dev/mail');
  await page.goto(items.at(-1).body.match(/http\S+/)[0]);
  await writeScreenshot(page, 'requests/reset-page.light');
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('list, detail and form', async ({ page }) => {
    await signIn(page, getSeedLogin('supervisor'));
    await openTab(page, 'Requests');
    await captureScreen(page, 'requests/list-chinese');
    await page.getByTestId('requestCard').first().click();
    await captureScreen(page, 'requests/detail-chinese');
    await pressButton(page, '返回');
    await pressButton(page, '新增');
    await captureScreen(page, 'requests/form-chinese');
  });
});
