import { toTaipeiTime } from './support/attendance';
import { getButton } from './support/buttons';
import { pickDateTime } from './support/phone';
import {
  createPlant,
  getJobBlock,
  openOrder,
  openTile,
} from './support/production';
import { setServerTime } from './support/server';
import { expect, test } from './support/test';

let plant;
let order;
let job;

// Line A holds 40 of the order's 100 from 08:00 to 12:00.
test.beforeEach(async () => {
  plant = await createPlant();
  order = await plant.createOrder();
  job = await plant.createJob(order, '08:00', '12:00');
});

const openSchedule = (page, account = 'planner') =>
  openTile(page, plant.getLogin(account), 'Schedule');

const getFirstBlock = page => getJobBlock(page, 'Line A', '08:00 – 12:00');

async function openFormFromTray(page) {
  await openSchedule(page);
  await page.getByRole('button', { name: /1 order to schedule/ }).click();
  await page.getByRole('dialog').getByText('Hinge bracket').click();
}

async function saveOverlappingJob(page) {
  await openFormFromTray(page);
  await getButton(page, 'Line, Line B').click();
  await page.getByRole('radio', { name: 'Line A' }).click();
  await pickDateTime(page, 'Start time', '10:00');
  await pickDateTime(page, 'End time', '11:00');
  await getButton(page, 'Save job').click();
}

test.describe('adding a job', () => {
  test('acceptance 7: a job at 10:00–11:00 on a line that is occupied 08:00–12:00 shows "Line busy"', async ({
    page,
  }) => {
    await saveOverlappingJob(page);

    await expect(page.getByText('Line busy', { exact: true })).toBeVisible();
    await expect(
      page.getByText(
        'Line A has MO-2026-0001 (Hinge bracket) at 08:00 – 12:00. Next free: 12:00 – 13:00.',
      ),
    ).toBeVisible();
  });

  test('one tap saves a refused job in the next free interval', async ({
    page,
  }) => {
    await saveOverlappingJob(page);

    await getButton(page, 'Use next free time').click();

    await expect(getJobBlock(page, 'Line A', '12:00 – 13:00')).toBeVisible();
  });

  test('an order’s form has the remaining quantity and the next free interval', async ({
    page,
  }) => {
    await openOrder(page, plant.getLogin('planner'), order);

    await getButton(page, 'Add job').click();
    await getButton(page, 'Save job').click();

    await expect(
      page.getByRole('button', { name: /Line B · 60.*09:15 – 11:15/ }),
    ).toBeVisible();
  });

  test('tapping free time adds a job there', async ({ page }) => {
    await openSchedule(page);

    await page.getByTestId('hourCell-Line A-13').click();
    await page.getByRole('dialog').getByText('Hinge bracket').click();
    await getButton(page, 'Save job').click();

    await expect(getJobBlock(page, 'Line A', '13:00 – 15:00')).toBeVisible();
  });

  test('each line lists its jobs on that day', async ({ page }) => {
    await openFormFromTray(page);

    await getButton(page, 'Line, Line B').click();

    await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
      /Line ABooked 08:00 – 12:00/,
      /Line BNothing else planned that day/,
    ]);
  });

  test('a quantity above the unscheduled one gives a warning', async ({
    page,
  }) => {
    await openFormFromTray(page);

    await page.getByTestId('qty').fill('75');

    await expect(
      page.getByText('This is at least 15 more than the order still needs.'),
    ).toBeVisible();
  });

  test('an end before the start is refused', async ({ page }) => {
    await openFormFromTray(page);

    await pickDateTime(page, 'End time', '07:00');

    await expect(
      page.getByText('The end must be after the start.'),
    ).toBeVisible();
  });

  test('an order that was cancelled meanwhile is refused', async ({ page }) => {
    await openFormFromTray(page);
    await expect(getButton(page, 'Save job')).toBeVisible();
    await plant.callApi('POST', `/orders/${order.id}/cancel`);

    await getButton(page, 'Save job').click();

    await expect(page.getByText(/MO-2026-0001 is cancelled/)).toBeVisible();
  });
});

test.describe('a job’s sheet', () => {
  async function openSheet(page, account = 'planner') {
    await openSchedule(page, account);
    await getFirstBlock(page).click();
  }

  async function editStartTime(page) {
    await openSheet(page);
    await getButton(page, 'Move or edit').click();
    await pickDateTime(page, 'Start time', '10:00');
  }

  test('moves the job through a form, keeping its length', async ({ page }) => {
    await editStartTime(page);

    await getButton(page, 'Save job').click();

    await expect(getJobBlock(page, 'Line A', '10:00 – 14:00')).toBeVisible();
  });

  test('an edit of the time keeps another planner’s change of line', async ({
    page,
  }) => {
    await editStartTime(page);
    await plant.updateJob(job, { line: 'Line B' });
    await expect(getButton(page, 'Line, Line B')).toBeVisible();

    await getButton(page, 'Save job').click();

    await expect(getJobBlock(page, 'Line B', '10:00 – 14:00')).toBeVisible();
  });

  test('an edit of the time is refused after another planner changed it', async ({
    page,
  }) => {
    await editStartTime(page);
    await plant.updateJob(job, { start: toTaipeiTime('07:00') });
    await page.getByText('Line A · Wed 10 Jun, 07:00 – 12:00 · 40').waitFor();

    await getButton(page, 'Save job').click();

    await expect(page.getByText(/Someone else changed this/)).toBeVisible();
  });

  test('shows the order’s progress and due date', async ({ page }) => {
    await plant.addBatch(order, 25);

    await openSheet(page);

    await expect(page.getByText('25 / 100 · Due Sat 20 Jun')).toBeVisible();
  });

  test('leaves the removal step when another planner starts the job', async ({
    page,
  }) => {
    await openSheet(page);
    await getButton(page, 'Remove job').click();

    await plant.updateJob(job, { status: 'running' });

    await expect(getButton(page, 'Finish job')).toBeVisible();
  });

  test('offers no move once the order is done', async ({ page }) => {
    await plant.addBatch(order, 100);

    await openSheet(page);

    await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
      /Open order/,
      /Remove job/,
      /Start job/,
    ]);
  });

  test('starts the job', async ({ page }) => {
    await openSheet(page);

    await getButton(page, 'Start job').click();

    await expect(getFirstBlock(page)).toContainText('Running');
  });

  test('finishing adds only the output that is not reported yet', async ({
    page,
  }) => {
    await plant.updateJob(job, { status: 'running' });
    await plant.addBatch(order, 25);
    await openSheet(page);

    await getButton(page, 'Finish job').click();
    await expect(page.getByText('25 / 100')).toBeVisible();
    await getButton(page, 'Finish job').click();

    await expect(getJobBlock(page, 'Line A', '08:00')).toContainText(
      'Finished',
    );
    const { doneQty } = await plant.callApi('GET', `/orders/${order.id}`);
    expect(doneQty).toBe(40);
  });

  test('removes a planned job', async ({ page }) => {
    await openSheet(page);

    await getButton(page, 'Remove job').click();
    await expect(page.getByText('Remove this job?')).toBeVisible();
    await getButton(page, 'Remove job').click();

    await expect(page.getByText(/No jobs on this day/)).toBeVisible();
  });

  test('offers a supervisor only the order', async ({ page }) => {
    await openSheet(page, 'supervisor');

    await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
      /Open order/,
    ]);
  });
});

test.describe('starting a 14:00–16:00 job at 09:00', () => {
  async function startEarly(page, line) {
    await plant.createJob(order, '14:00', '16:00', { line });
    await openSchedule(page);
    await getJobBlock(page, line, '14:00 – 16:00').click();
    await getButton(page, 'Start job').click();
    await getButton(page, 'Start now').click();
  }

  test('moves it to the current time', async ({ page }) => {
    await startEarly(page, 'Line B');

    await expect(getJobBlock(page, 'Line B', '09:0. – 11:0.')).toContainText(
      'Running',
    );
  });

  test('names the job that occupies its line', async ({ page }) => {
    await startEarly(page, 'Line A');

    await expect(page.getByRole('alert')).toContainText(
      'Line A has MO-2026-0001 at Wed 10 Jun, 08:00 – 12:00.',
    );
  });
});

test('a planned job whose start has passed shows "Not started"', async ({
  page,
}) => {
  await openSchedule(page);

  await expect(getFirstBlock(page)).toContainText('Not started');
});

test('another day opens at its first job', async ({ page }) => {
  const [start, end] = ['20:00', '22:00'].map(time =>
    toTaipeiTime(time, '2026-06-11'),
  );
  await plant.createJob(order, '20:00', '22:00', { start, end });
  await openSchedule(page);

  await page.getByRole('radio', { name: 'Thursday, 11 June' }).click();

  await expect(getJobBlock(page, 'Line A', '20:00 – 22:00')).toBeInViewport();
});

test('the tray says that an order is overdue', async ({ page }) => {
  await plant.createOrder({ dueDate: '2026-06-08' });
  await openSchedule(page);

  await page.getByRole('button', { name: /2 orders to schedule/ }).click();

  await expect(page.getByRole('dialog')).toContainText('2 days overdue');
});

test('an empty tray leads to the order form', async ({ page }) => {
  await plant.addBatch(order, 100);
  await openSchedule(page);

  await page.getByRole('button', { name: /Everything is scheduled/ }).click();
  await getButton(page, 'New order').click();

  await expect(getButton(page, 'Create order')).toBeVisible();
});

test('a 22:00–06:00 job shows on both days', async ({ page }) => {
  await plant.createJob(order, '22:00', '06:00', {
    end: toTaipeiTime('06:00', '2026-06-11'),
  });
  const nightBlock = getJobBlock(page, 'Line A', '22:00 – Thu 11 Jun, 06:00');
  await openSchedule(page);
  await expect(nightBlock).toBeVisible();

  await page.getByRole('radio', { name: 'Thursday, 11 June' }).click();

  await expect(getFirstBlock(page)).toBeHidden();
  await expect(nightBlock).toBeVisible();
});

test('another planner’s move appears live', async ({ page }) => {
  await openSchedule(page);
  await expect(getFirstBlock(page)).toBeVisible();

  await plant.updateJob(job, { line: 'Line B' });

  await expect(getJobBlock(page, 'Line B', '08:00 – 12:00')).toBeVisible();
});

test("a job that still runs from yesterday opens from today's schedule", async ({
  page,
}) => {
  await plant.callApi('PATCH', `/schedule-jobs/${job.id}`, {
    status: 'running',
  });
  await setServerTime(toTaipeiTime('09:00', '2026-06-11'));
  await openSchedule(page);

  await getButton(page, 'Open job').click();

  await expect(page.getByRole('dialog')).toContainText('Overrunning');
});
