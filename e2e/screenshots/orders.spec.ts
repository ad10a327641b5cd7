import { getButton } from '../support/buttons';
import {
  abortApiCalls,
  restoreApiCalls,
  signIn,
  stallApiCalls,
  updatePhoneSettings,
} from '../support/phone';
import {
  createPlant,
  dragJobBlock,
  getJobBlock,
  HOUR_HEIGHT,
  openOrder,
  openTile,
} from '../support/production';
import { captureScreen, writeScreenshot } from '../support/screenshots';
import { getSeedLogin } from '../support/server';
import { expect, test } from '../support/test';

test('orders', async ({ page }) => {
  await openTile(page, getSeedLogin('planner'), 'Orders');
  await page.getByRole('switch', { name: /Open/ }).click();
  await expect(page.getByText('Strike plate')).toBeVisible();
  await captureScreen(page, 'orders/list-loaded');

  await page.getByLabel('Number, customer or product').fill('Hinge');
  await expect(page.getByTestId('orderCard')).toHaveCount(1);
  await page.getByTestId('orderCard').click();
  await captureScreen(page, 'orders/detail-loaded');

  await getButton(page, 'Report output').click();
  // Unlike `fill`, `click` waits for the sheet's animation to end.
  await page.getByLabel('Batch quantity').click();
  await page.getByLabel('Batch quantity').fill('20');
  await captureScreen(page, 'orders/output-sheet');

  await getButton(page, 'Save output').click();
  await page.getByRole('button', { name: /^Progress log/ }).click();
  await captureScreen(page, 'orders/progress-loaded');

  await getButton(page, 'Back').dispatchEvent('click');
  await page.getByRole('button', { name: /^Jobs/ }).click();
  await captureScreen(page, 'orders/jobs-loaded');
});

test('order form', async ({ page }) => {
  await openTile(page, getSeedLogin('planner'), 'Orders');
  await getButton(page, 'New order').click();
  await captureScreen(page, 'orders/form-empty');

  await page.getByTestId('qty').fill('2.5');
  await getButton(page, 'Create order').click();
  await captureScreen(page, 'orders/form-invalid');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'orders/form-discard');
});

test('saving an order', async ({ page }) => {
  const plant = await createPlant();
  await openOrder(page, plant.getLogin('planner'), await plant.createOrder());
  await getButton(page, 'Edit order').click();
  await stallApiCalls(page, '/orders/*');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'orders/form-submitting');
});

test('loading an order', async ({ page }) => {
  const plant = await createPlant();
  const order = await plant.createOrder();
  await openTile(page, plant.getLogin('planner'), 'Orders');
  await stallApiCalls(page, `/orders/${order.id}`);
  await page.getByTestId('orderCard').click();
  await captureScreen(page, 'orders/detail-loading');

  await getButton(page, 'Retry').waitFor({ timeout: 40_000 });
  await captureScreen(page, 'orders/detail-error');
});

test('an order with long names', async ({ page }) => {
  const plant = await createPlant(['Precision stamping line 12']);
  const order = await plant.createOrder({
    customer: 'Northwestern Architectural Hardware and Fittings Cooperative',
    product: 'Stainless steel heavy-duty concealed hinge bracket, left-hand',
    qty: 1_000_000,
    dueDate: '2026-06-01',
  });
  await plant.createJob(order, '08:00', '12:00', {
    line: 'Precision stamping line 12',
  });
  await openOrder(
    page,
    plant.getLogin('planner'),
    await plant.addBatch(order, 420_500),
  );
  await captureScreen(page, 'orders/detail-long-names');

  await getButton(page, 'Cancel order').click();
  await captureScreen(page, 'orders/cancel-confirmation');

  await getButton(page.getByRole('dialog'), 'Cancel order').click();
  await captureScreen(page, 'orders/detail-cancelled');
});

for (const [title, name, pathPattern] of [
  ['Orders', 'orders/list', '/orders**'],
  ['Schedule', 'schedule/day', '/schedule-jobs**'],
]) {
  test(`states of ${title}`, async ({ page }) => {
    const login = (await createPlant()).getLogin('planner');
    await signIn(page, login);
    await stallApiCalls(page, pathPattern);
    await getButton(page, title).click();
    await captureScreen(page, `${name}-loading`);

    await abortApiCalls(page, pathPattern);
    await openTile(page, login, title);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `${name}-error`);

    await restoreApiCalls(page);
    await getButton(page, 'Retry').click();
    await captureScreen(page, `${name}-empty`);

    await updatePhoneSettings(page, { isOffline: true });
    await captureScreen(page, `${name}-offline`);
  });
}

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

  await getButton(page, 'Cancel').click();
  await block.click();
  await captureScreen(page, 'schedule/job-sheet');

  await getButton(page, 'Start job').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await block.click();
  await getButton(page, 'Finish job').click();
  await captureScreen(page, 'schedule/job-finish');
});

test('a schedule without lines', async ({ page }) => {
  await openTile(page, (await createPlant([])).getLogin('planner'), 'Schedule');
  await captureScreen(page, 'schedule/day-no-lines');
});

test.describe('in Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('orders and schedule', async ({ page }) => {
    await openTile(page, getSeedLogin('planner'), '訂單');
    await captureScreen(page, 'orders/list-chinese');

    await getButton(page, '生產排程').click();
    await captureScreen(page, 'schedule/day-chinese');
  });
});
