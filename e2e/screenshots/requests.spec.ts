import { buildPunch, toTaipeiTime } from '../support/attendance';
import { pressButton } from '../support/buttons';
import { openTab, pickDateTime, signIn, stallApiCalls } from '../support/phone';
import {
  attachFiles,
  buildLeave,
  confirmAction,
  createTeam,
  expectRequestStatus,
  openFirstRequest,
  openRequestForm,
  OVERTIME,
  PDF_FILE,
} from '../support/requests';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  LONG_NAME,
  writeScreenshot,
  expect,
  test,
} from '../support/screenshots';
import { getSeedLogin } from '../support/server';

test('requests to approve', async ({ page }) => {
  await signIn(page, getSeedLogin('supervisor'));
  await captureLoadingAndError(page, 'requests/list', '/requests*', () =>
    openTab(page, 'Requests'),
  );
  await captureScreen(page, 'requests/list-loaded');
  await captureOffline(page, 'requests/list');
});

test('no requests', async ({ page }) => {
  await signIn(page, (await createTeam()).getLogin('mei'));
  await openTab(page, 'Requests');
  await page.getByRole('tab', { name: 'Mine' }).click();
  await captureScreen(page, 'requests/list-empty');
  await page.getByRole('tab', { name: 'To approve' }).click();
  await captureScreen(page, 'requests/list-empty-to-approve');
});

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

test('the form while its leave kinds load, and offline', async ({ page }) => {
  await stallApiCalls(page, '/leave-balances*');
  await signIn(page, (await createTeam()).getLogin('ana'));
  await openRequestForm(page);
  await captureScreen(page, 'requests/form-loading');
  await captureOffline(page, 'requests/form');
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
  await captureLoadingAndError(page, 'requests/detail', '/requests/*', () =>
    openFirstRequest(page),
  );
  await captureScreen(page, 'requests/detail-overtime');
  await captureOffline(page, 'requests/detail');
});

test('deciding', async ({ page }) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('mei'));
  await openFirstRequest(page);
  await stallApiCalls(page, '/requests/*/decision');
  await confirmAction(page, 'Approve');
  await captureScreen(page, 'requests/detail-submitting');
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
