import { buildPunch, buildShift, toTaipeiTime } from './support/attendance';
import { pressButton } from './support/buttons';
import { pickDateTime, signIn, updatePhoneSettings } from './support/phone';
import {
  attachFiles,
  createTeam,
  expectRequestStatus,
  openFirstRequest,
  openRequestForm,
  OVERTIME,
  PDF_FILE,
} from './support/requests';
import { expect, test } from './support/test';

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

    await expect(page.getByTestId('leavePreview')).toContainText(
      'Time charged3 days',
    );
    await expect(page.getByTestId('leavePreview')).toContainText(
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

    await expect(page.getByTestId('requestSummary')).toContainText(
      /4 h.*Sick leave.*14:00.*18:00/,
    );
  });

  test('starts exact times on the chosen day', async ({ page }) => {
    await openRequestForm(page);
    await pickDateTime(page, 'First day', '2026-06-12');

    await page.getByRole('radio', { name: 'Exact times' }).click();

    await expect(
      page.getByRole('button', { name: 'Start date, Fri 12 Jun' }),
    ).toBeVisible();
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

test('a missed punch defaults to the kind that its day lacks', async ({
  page,
}) => {
  const team = await createTeam({
    punches: [buildPunch('in', '08:55', '2026-06-09')],
  });
  await signIn(page, team.getLogin('ana'));
  await openRequestForm(page, 'Missed punch');

  await pickDateTime(page, 'Work day', '2026-06-09');

  await expect(page.getByRole('radio', { name: 'Clock out' })).toBeChecked();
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

test('overtime that is shortened to before midnight keeps its date', async ({
  page,
}) => {
  const team = await createTeam({
    shifts: [buildShift('2026-06-10', { start: '14:00', end: '22:00' })],
  });
  await signIn(page, team.getLogin('ana'));
  await expect(page.getByTestId('clockButton')).toBeVisible();
  await openRequestForm(page, 'Overtime');
  await pickDateTime(page, 'End time', '23:30');
  await pressButton(page, 'Submit request');

  await expect(page.getByTestId('requestSummary')).toContainText('1 h 30 min');
});
