import { buildPunch, buildShift, toTaipeiTime } from './support/attendance';
import {
  openTab,
  pickDateTime,
  signIn,
  updatePhoneSettings,
} from './support/phone';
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
} from './support/requests';
import { pressButton } from './support/session';
import { expect, test } from './support/test';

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
  const team = await createTeam();
  await signIn(page, team.getLogin('mei'));
  await openTab(page, 'Requests');
  await page.getByRole('tab', { name: 'To approve' }).click();
  await expect(page.getByText('All caught up')).toBeVisible();

  await updatePhoneSettings(page, { isOffline: true });
  await team.submitAs('ana', OVERTIME);
  await updatePhoneSettings(page, { isOffline: false });

  await expect(page.getByTestId('request-card')).toContainText('New');
  await expect(page.getByTestId('tab-Requests')).toContainText('1');
});

test.describe('the form', () => {
  let team;

  test.beforeEach(async ({ page }) => {
    team = await createTeam();
    await signIn(page, team.getLogin('ana'));
  });

  test('shows the time charged and the balance before submitting', async ({
    page,
  }) => {
    await openRequestForm(page);
    await pickDateTime(page, 'Last day', '2026-06-12');

    await expect(page.getByTestId('leave-preview')).toContainText(
      'Time charged3 days',
    );
    await expect(page.getByTestId('leave-preview')).toContainText(
      '11 of 14 days',
    );
  });

  test('files half a shift of the chosen leave kind', async ({ page }) => {
    await openRequestForm(page);
    await page
      .getByRole('combobox', { name: 'Leave kind' })
      .selectOption('Sick leave');
    await page.getByRole('radio', { name: 'Half shift' }).click();
    await page.getByRole('tab', { name: 'Second half' }).click();
    await pressButton(page, 'Submit request');

    await expect(page.getByTestId('request-summary')).toContainText(
      /4 h.*Sick leave.*14:00.*18:00/,
    );
  });

  test('keeps its content when overtime is too long', async ({ page }) => {
    await openRequestForm(page, 'Overtime');
    await page.getByTestId('reason').fill('Rush order');
    await pickDateTime(page, 'End date', '2026-06-11');
    await pressButton(page, 'Submit request');

    await expect(
      page.getByText('Overtime is limited to 12 hours per request.'),
    ).toBeVisible();
    await expect(page.getByTestId('reason')).toHaveValue('Rush order');
  });

  test('refuses an end before the start', async ({ page }) => {
    await openRequestForm(page, 'Overtime');
    await pickDateTime(page, 'End time', '17:00');
    await pressButton(page, 'Submit request');

    await expect(
      page.getByText('The end must be after the start.'),
    ).toBeVisible();
  });

  test('refuses a future missed punch', async ({ page }) => {
    await openRequestForm(page, 'Missed punch');
    await pickDateTime(page, 'Time', '12:00');
    await pressButton(page, 'Submit request');

    await expect(
      page.getByText('A missed punch cannot be in the future.'),
    ).toBeVisible();
  });

  test('names the request that it overlaps', async ({ page }) => {
    await team.submitAs('ana', OVERTIME);
    await openRequestForm(page, 'Overtime');
    await pressButton(page, 'Submit request');

    await expect(
      page.getByText('Overtime, Wed 10 Jun, 18:00 – 21:00 (Pending)'),
    ).toBeVisible();
  });

  test('gives the remaining balance when leave exceeds it', async ({
    page,
  }) => {
    await openRequestForm(page);
    await pickDateTime(page, 'Last day', '2026-06-30');
    await pressButton(page, 'Submit request');

    await expect(
      page.getByText(
        'Only 14 days of Annual leave left in 2026; this needs 15 days.',
      ),
    ).toBeVisible();
  });

  test('names each refused attachment and keeps the others', async ({
    page,
  }) => {
    await openRequestForm(page);
    await attachFiles(page, [
      { ...PDF_FILE, name: 'big.pdf', buffer: Buffer.alloc(11 * 1024 * 1024) },
      { ...PDF_FILE, name: 'text.pdf', buffer: Buffer.from('plain text') },
      PDF_FILE,
    ]);

    await expect(
      page.getByText('big.pdf: The file is larger than 10 MB.'),
    ).toBeVisible();
    await expect(
      page.getByText('text.pdf: Only images and PDFs can be attached.'),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Remove Clinic note.pdf' }),
    ).toBeVisible();
  });

  test('explains that nothing is sent offline', async ({ page }) => {
    await openRequestForm(page, 'Overtime');
    await updatePhoneSettings(page, { isOffline: true });
    await pressButton(page, 'Submit request');

    await expect(
      page.getByText('No connection. Nothing was sent.'),
    ).toBeVisible();
  });

  test('asks before discarding a typed reason', async ({ page }) => {
    await openRequestForm(page);
    await page.getByTestId('reason').fill('Family trip');
    await pressButton(page, 'Back');

    await expect(page.getByText('Discard changes?')).toBeVisible();
  });

  test('sends an attachment that the approver can open', async ({ page }) => {
    await openRequestForm(page);
    await attachFiles(page, [PDF_FILE]);
    await expect(
      page.getByRole('button', { name: 'Remove Clinic note.pdf' }),
    ).toBeVisible();
    await pressButton(page, 'Submit request');
    await expectRequestStatus(page, 'Pending');
    await signIn(page, team.getLogin('mei'));
    await openFirstRequest(page);
    const viewedUrl = page.evaluate(
      () => new Promise(resolve => (window.open = resolve)),
    );

    await page.getByRole('button', { name: /Clinic note\.pdf/ }).click();

    const viewedText = await page.evaluate(
      async url => (await fetch(url)).text(),
      await viewedUrl,
    );
    expect(viewedText).toBe(PDF_FILE.buffer.toString());
  });
});

test('a missed out after a night shift is filed for the next morning', async ({
  page,
}) => {
  const team = await createTeam({
    shifts: [buildShift('2026-06-09', { start: '22:00', end: '06:00' })],
  });
  await signIn(page, team.getLogin('ana'));
  await openRequestForm(page, 'Missed punch');
  await page.getByRole('radio', { name: 'Clock out' }).click();
  await pickDateTime(page, 'Work day', '2026-06-09');
  await pickDateTime(page, 'Time', '06:05');
  await pressButton(page, 'Submit request');
  await expectRequestStatus(page, 'Pending');

  const [request] = (await team.callAs('ana', 'GET', '/requests')).items;
  expect(Date.parse(request.start)).toBe(Date.parse(toTaipeiTime('06:05')));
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

test('a withdrawn request shows as withdrawn in the list', async ({ page }) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('ana'));
  await openFirstRequest(page);

  await confirmAction(page, 'Withdraw');
  await expectRequestStatus(page, 'Withdrawn');
  await pressButton(page, 'Back');

  await expect(page.getByTestId('request-card')).toContainText('Withdrawn');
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
  await expect(page.getByTestId('request-card')).toHaveCount(2);

  await pressButton(page, 'Search');
  await page.getByPlaceholder('Name, type or reason').fill('ana');

  await expect(page.getByTestId('request-card')).toHaveText([/Ana Reyes/]);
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
  await page.getByTestId('notification-card').click();

  await expect(page.getByText('Waiting for your decision')).toBeVisible();
});
