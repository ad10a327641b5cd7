import { buildPunch, toTaipeiTime } from './support/attendance';
import { pressButton } from './support/buttons';
import { openTab, signIn, updatePhoneSettings } from './support/phone';
import {
  buildLeave,
  confirmAction,
  createTeam,
  expectRequestStatus,
  openFirstRequest,
  openRequestForm,
  OVERTIME,
} from './support/requests';
import { createApiCaller } from './support/server';
import { expect, test } from './support/test';

const PAGE_SIZE = 30;

/** The preview's `AppState` follows the document's visibility. */
function setVisibilityState(page, state) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

async function openEmptyApprovalList(page) {
  const team = await createTeam();
  await signIn(page, team.getLogin('mei'));
  await openTab(page, 'Requests');
  await page.getByRole('tab', { name: 'To approve' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();
  return team;
}

test('acceptance 4: an approved missed out completes yesterday', async ({
  page,
  browser,
}) => {
  const team = await createTeam({
    punches: [buildPunch('in', '08:55', '2026-06-09')],
  });
  await signIn(page, team.getLogin('ana'));
  await openTab(page, 'Attendance');
  const yesterday = page.getByTestId('day-2026-06-09');
  await expect(yesterday).toContainText('Missing out');
  await yesterday.click();
  await pressButton(page, 'File missed-punch request');
  await expect(page.getByRole('button', { name: 'Time, 18:00' })).toBeVisible();
  await pressButton(page, 'Submit request');
  await expectRequestStatus(page, 'Pending');

  const supervisorPage = await browser.newPage();
  await signIn(supervisorPage, team.getLogin('mei'));
  await openFirstRequest(supervisorPage);
  await confirmAction(supervisorPage, 'Approve');
  await expectRequestStatus(supervisorPage, 'Approved');
  await supervisorPage.close();

  await pressButton(page, 'Back');
  await expect(yesterday).toContainText('08:55 – 18:00');
  await expect(yesterday).toContainText('On time');
});

test('a request arrives and its decision returns with no reload', async ({
  page,
  browser,
}) => {
  const team = await createTeam();
  const supervisorPage = await browser.newPage();
  await signIn(supervisorPage, team.getLogin('mei'));
  await signIn(page, team.getLogin('ana'));

  await openRequestForm(page, 'Overtime');
  await pressButton(page, 'Submit request');
  await supervisorPage.getByText('Ana Reyes sent you a request').click();
  await expect(page.getByText('Seen by Mei Lin')).toBeVisible();
  await confirmAction(supervisorPage, 'Approve');

  await expect(page.getByText('Mei Lin approved your request')).toBeVisible();
  await expectRequestStatus(page, 'Approved');
  await supervisorPage.close();
});

test('the list and the tab badge catch up after a reconnect', async ({
  page,
}) => {
  const team = await openEmptyApprovalList(page);

  await updatePhoneSettings(page, { isOffline: true });
  await team.submitAs('ana', OVERTIME);
  await updatePhoneSettings(page, { isOffline: false });

  await expect(page.getByTestId('requestCard')).toContainText('New');
  await expect(page.getByTestId('tab-Requests')).toContainText('1');
});

test('rejecting needs a reason, which the detail then shows', async ({
  page,
}) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('mei'));
  await openFirstRequest(page);
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject request');
  await expect(page.getByText('Give a reason for rejecting it.')).toBeVisible();

  await page.getByTestId('rejectReason').fill('The order was cancelled');
  await pressButton(page, 'Reject request');

  await expectRequestStatus(page, 'Rejected');
  await expect(
    page.getByRole('alert').getByText('The order was cancelled'),
  ).toBeVisible();
});

test('a decided request leads to the next one to approve', async ({ page }) => {
  const team = await createTeam();
  await team.submitAs('ben', OVERTIME);
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('mei'));
  await openFirstRequest(page);
  await confirmAction(page, 'Approve');

  await pressButton(page, 'Next to approve');

  await expect(page.getByTestId('requestSummary')).toContainText(
    /Ben Wu.*Pending/,
  );
});

test('a day in the attendance history opens its pending request', async ({
  page,
}) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('ana'));
  await openTab(page, 'Attendance');
  await page.getByTestId('day-2026-06-10').click();

  await pressButton(page, 'Overtime Pending · 3 h');

  await expectRequestStatus(page, 'Pending');
});

test('a withdrawn request shows as withdrawn in the list', async ({ page }) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('ana'));
  await openFirstRequest(page);

  await confirmAction(page, 'Withdraw');
  await expectRequestStatus(page, 'Withdrawn');
  await pressButton(page, 'Back');

  await expect(page.getByTestId('requestCard')).toContainText('Withdrawn');
});

test('the approver sees the balance after approval and who else is away', async ({
  page,
}) => {
  const team = await createTeam();
  await team.submitAs('ben', buildLeave('2026-06-12'));
  await team.submitAs('ana', buildLeave('2026-06-11', '2026-06-12'));
  await signIn(page, team.getLogin('mei'));

  await openFirstRequest(page);

  await expect(page.getByText('12 of 14 days')).toBeVisible();
  await expect(page.getByText('Ben Wu').filter({ visible: true })).toHaveCount(
    1,
  );
});

test('search narrows the approval list', async ({ page }) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await team.submitAs('ben', OVERTIME);
  await signIn(page, team.getLogin('mei'));
  await openTab(page, 'Requests');
  await expect(page.getByTestId('requestCard')).toHaveCount(2);

  await pressButton(page, 'Search');
  await page.getByPlaceholder('Name, type or reason').fill('ana');

  await expect(page.getByTestId('requestCard')).toHaveText([/Ana Reyes/]);
});

test('an employee has no approval list', async ({ page }) => {
  await signIn(page, (await createTeam()).getLogin('ana'));
  await openTab(page, 'Requests');

  await expect(page.getByText('No requests yet')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'To approve' })).toHaveCount(0);
});

test('the bell lists a notification that opens its request', async ({
  page,
}) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('mei'));

  await pressButton(page, 'Notifications, 1 unread');
  await page.getByTestId('notificationCard').click();

  await expect(page.getByText('Waiting for your decision')).toBeVisible();
});

test('the list catches up after a return to the foreground', async ({
  page,
}) => {
  const team = await openEmptyApprovalList(page);

  await setVisibilityState(page, 'hidden');
  await team.submitAs('ana', OVERTIME);
  await setVisibilityState(page, 'visible');

  await expect(page.getByTestId('requestCard')).toContainText('Ana Reyes');
});

test('scrolling to the end loads the next page', async ({ page }) => {
  const team = await createTeam();
  const callApi = await createApiCaller(team.getLogin('ana'));
  for (let day = 1; day <= PAGE_SIZE + 1; day++) {
    const date = new Date(Date.UTC(2026, 6, day)).toISOString().slice(0, 10);
    await callApi('POST', '/requests', {
      type: 'overtime',
      start: toTaipeiTime('18:00', date),
      end: toTaipeiTime('20:00', date),
    });
  }
  await signIn(page, team.getLogin('ana'));
  await openTab(page, 'Requests');
  await page.getByTestId('requestCard').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Wed 1 Jul')).toBeVisible({
      timeout: 500,
    });
  }).toPass();
});
