import { toTaipeiTime } from '../support/attendance';
import { getButton, pressButton } from '../support/buttons';
import { signIn, stallApiCalls } from '../support/phone';
import {
  createPlant,
  dragJobBlock,
  getJobBlock,
  HOUR_HEIGHT,
  openOrder,
  openTile,
} from '../support/production';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  writeScreenshot,
  expect,
  test,
} from '../support/screenshots';
import { getSeedLogin, setServerTime } from '../support/server';

test('schedule', async ({ page }) => {
  await openTile(page, getSeedLogin('planner'), 'Schedule');
  await getJobBlock(page, 'Line B', '07:30').waitFor();
  await captureScreen(page, 'schedule/day-loaded');

  await page.getByRole('button', { name: /orders to schedule/ }).click();
  await captureScreen(page, 'schedule/tray');

  await page.getByRole('dialog').getByText('Caster plate').click();
  await captureScreen(page, 'schedule/job-form');
});

test('a job', async ({ page }) => {
  const plant = await createPlant(['Line A', 'Line B', 'Line C']);
  const order = await plant.createOrder();
  await plant.createJob(order, '08:00', '12:00');
  await plant.createJob(order, '07:30', '09:30', { line: 'Line B' });
  await plant.createJob(order, '10:00', '10:15', { line: 'Line C' });
  await plant.createJob(order, '10:15', '11:00', { line: 'Line C' });
  await openTile(page, plant.getLogin('planner'), 'Schedule');
  const block = getJobBlock(page, 'Line B', '07:30');

  await dragJobBlock(page, block, { x: -110, y: HOUR_HEIGHT * 3.5 });
  await writeScreenshot(page, 'schedule/day-dragging.light');
  await page.mouse.up();
  await captureScreen(page, 'schedule/line-busy');

  await pressButton(page, 'Cancel');
  await block.click();
  await captureScreen(page, 'schedule/job-sheet');

  await pressButton(page, 'Start job');
  await expect(page.getByRole('dialog')).toBeHidden();
  await block.click();
  await pressButton(page, 'Finish job');
  await captureScreen(page, 'schedule/job-finish');
});

test('an early start', async ({ page }) => {
  const plant = await createPlant();
  const order = await plant.createOrder();
  await plant.createJob(order, '08:00', '12:00');
  await plant.createJob(order, '13:00', '15:00');
  await openTile(page, plant.getLogin('planner'), 'Schedule');
  await getJobBlock(page, 'Line A', '13:00').click();

  await pressButton(page, 'Start job');
  await pressButton(page, 'Start now');
  await page.getByText('Line busy').waitFor();
  await captureScreen(page, 'schedule/job-early-start');
});

test('a schedule without lines', async ({ page }) => {
  await openTile(page, (await createPlant([])).getLogin('planner'), 'Schedule');
  await captureScreen(page, 'schedule/day-no-lines');
});

test('states of a day', async ({ page }) => {
  await signIn(page, (await createPlant()).getLogin('planner'));
  await captureLoadingAndError(page, 'schedule/day', '/schedule-jobs**', () =>
    pressButton(page, 'Schedule'),
  );
  await captureScreen(page, 'schedule/day-empty');
  await captureOffline(page, 'schedule/day');
});

test('states of the job form', async ({ page }) => {
  const plant = await createPlant();
  await openOrder(page, plant.getLogin('planner'), await plant.createOrder());
  await page.getByRole('button', { name: /^Jobs/ }).click();
  await captureLoadingAndError(
    page,
    'schedule/job-form',
    '/production-lines',
    () => pressButton(page, 'Add job'),
  );

  await stallApiCalls(page, '/schedule-jobs');
  await pressButton(page, 'Save job');
  await captureScreen(page, 'schedule/job-form-submitting');
});

test('a job that still runs from yesterday', async ({ page }) => {
  const plant = await createPlant();
  const job = await plant.createJob(
    await plant.createOrder(),
    '08:00',
    '12:00',
  );
  await plant.callApi('PATCH', `/schedule-jobs/${job.id}`, {
    status: 'running',
  });
  await setServerTime(toTaipeiTime('09:00', '2026-06-11'));
  await openTile(page, plant.getLogin('planner'), 'Schedule');
  await getButton(page, 'Open job').waitFor();
  await captureScreen(page, 'schedule/day-overrunning');
});
