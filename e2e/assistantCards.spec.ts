import {
  askQuestion,
  FRIDAY_LEAVE,
  openAssistant,
  reopenAssistant,
} from './support/assistant';
import { buildPunch, buildShift, signInAt } from './support/attendance';
import { getButton } from './support/buttons';
import { openTab, pickDateTime } from './support/phone';
import { createApiCaller } from './support/server';
import { expect, test } from './support/test';

test.describe('a leave draft', () => {
  test('shows its values and sends nothing', async ({ page }) => {
    const { listRequests } = await openAssistant(page);

    await askQuestion(page, 'take tomorrow afternoon off');

    await expect(page.getByTestId('card')).toContainText(
      /Annual leave.*not sent yet.*Thu 11 Jun.*14:00 – 18:00.*4 h/,
    );
    expect(await listRequests()).toEqual([]);
  });

  test('becomes one request on Confirm, even on a double tap', async ({
    page,
  }) => {
    const { listRequests } = await openAssistant(page);
    await askQuestion(page, 'take tomorrow afternoon off');

    await getButton(page, 'Confirm').dblclick();

    await expect(page.getByText('Sent to Grace Ho')).toBeAttached();
    expect(await listRequests()).toMatchObject([
      { status: 'pending', workDate: '2026-06-11', leaveSpan: 'secondHalf' },
    ]);
  });

  test('keeps its outcome after a restart', async ({ page }) => {
    const { company } = await openAssistant(page);
    await askQuestion(page, 'take Friday off');
    await getButton(page, 'Confirm').click();
    await expect(page.getByTestId('card')).toContainText('Pending');

    await reopenAssistant(page, company);

    await expect(page.getByTestId('card')).toContainText('Pending');
    await expect(getButton(page, 'Confirm')).toHaveCount(0);
  });

  test('shows the decision when it is made', async ({ page }) => {
    const { company, listRequests } = await openAssistant(page);
    await askQuestion(page, 'take Friday off');
    await getButton(page, 'Confirm').click();
    await expect(page.getByTestId('card')).toContainText('Pending');
    const [{ id }] = await listRequests();
    const callAsSupervisor = await createApiCaller(company.getLogin('grace'));

    await callAsSupervisor('POST', `/requests/${id}/decision`, {
      status: 'approved',
    });

    await expect(page.getByTestId('card')).toContainText('Approved');
  });

  test('shows what was submitted through Edit', async ({ page }) => {
    await openAssistant(page);
    await askQuestion(page, 'take Friday off because of a wedding');

    await getButton(page, 'Edit').click();
    await pickDateTime(page, 'Last day', '2026-06-15');
    await getButton(page, 'Submit request').click();

    await expect(page.getByTestId('card')).toContainText(
      /Pending.*Fri 12 Jun.*Mon 15 Jun.*2 days.*a wedding/,
    );
  });

  test('without a date is completed in the form', async ({ page }) => {
    await openAssistant(page);
    await askQuestion(page, 'I need a day off');

    await getButton(page, 'Add details').click();
    await pickDateTime(page, 'First day', '2026-06-16');
    await getButton(page, 'Submit request').click();

    await expect(page.getByTestId('card')).toContainText(/Pending.*Tue 16 Jun/);
  });

  test('shows why the request was refused', async ({ page }) => {
    const { callAsEmployee } = await openAssistant(page);
    await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);
    await askQuestion(page, 'take Friday off');

    await getButton(page, 'Confirm').click();

    await expect(page.getByRole('alert')).toContainText(
      'This overlaps another request of yours',
    );
  });
});

test('a missed-punch draft is confirmed with the end of the shift', async ({
  page,
}) => {
  const { listRequests } = await openAssistant(page);
  await askQuestion(page, 'forgot to clock out yesterday');

  await getButton(page, 'Confirm').click();

  await expect(page.getByTestId('card')).toContainText('Pending');
  expect(await listRequests()).toMatchObject([
    { punchKind: 'out', start: '2026-06-09T10:00:00Z' },
  ]);
});

test('overtime after a night shift shows the date on which it starts', async ({
  page,
}) => {
  await signInAt(page, '02:00', {
    shifts: [buildShift('2026-06-09', { start: '22:00', end: '06:00' })],
    punches: [buildPunch('in', '21:55', '2026-06-09')],
  });
  await openTab(page, 'Assistant');

  await askQuestion(page, 'overtime today until 8');

  await expect(page.getByTestId('card')).toContainText('Wed 10 Jun, 06:00');
});

test('a withdrawal card withdraws its request', async ({ page }) => {
  const { callAsEmployee, listRequests } = await openAssistant(page);
  await callAsEmployee('POST', '/requests', FRIDAY_LEAVE);
  await askQuestion(page, 'cancel my leave');

  await getButton(page, 'Confirm withdrawal').click();

  await expect(page.getByTestId('card')).toContainText('Withdrawn');
  expect(await listRequests()).toMatchObject([{ status: 'withdrawn' }]);
});

test('a punch card records a punch through the clock confirmation', async ({
  page,
}) => {
  await openAssistant(page);
  await askQuestion(page, 'clock me in');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Confirm').click();

  await expect(page.getByTestId('card')).toContainText(/Recorded at 08:5\d/);
});

test('an app card opens its app', async ({ page }) => {
  await openAssistant(page);
  await askQuestion(page, 'open printers');

  await getButton(page, 'Open').click();

  await expect(
    page.getByRole('heading', { name: 'Printers', exact: true }),
  ).toBeVisible();
});
