import { getButton, pressButton } from '../support/buttons';
import { signIn, stallApiCalls } from '../support/phone';
import { createPlant, openOrder, openTile } from '../support/production';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  expect,
  test,
} from '../support/screenshots';
import { getSeedLogin } from '../support/server';

test('orders', async ({ page }) => {
  await openTile(page, getSeedLogin('planner'), 'Orders');
  await page.getByRole('switch', { name: /Open/ }).click();
  await expect(page.getByText('Strike plate')).toBeVisible();
  await captureScreen(page, 'orders/list-loaded');

  await page.getByLabel('Number, customer or product').fill('Hinge');
  await expect(page.getByTestId('orderCard')).toHaveCount(1);
  await page.getByTestId('orderCard').click();
  await captureScreen(page, 'orders/detail-loaded');

  await pressButton(page, 'Report output');
  // Unlike `fill`, `click` waits for the sheet's animation to end.
  await page.getByLabel('Batch quantity').click();
  await page.getByLabel('Batch quantity').fill('20');
  await captureScreen(page, 'orders/output-sheet');

  await pressButton(page, 'Save output');
  await page.getByRole('button', { name: /^Progress log/ }).click();
  await captureScreen(page, 'orders/progress-loaded');

  await getButton(page, 'Back').dispatchEvent('click');
  await page.getByRole('button', { name: /^Jobs/ }).click();
  await captureScreen(page, 'orders/jobs-loaded');
});

test('order form', async ({ page }) => {
  await openTile(page, getSeedLogin('planner'), 'Orders');
  await pressButton(page, 'New order');
  await captureScreen(page, 'orders/form-empty');

  await page.getByTestId('qty').fill('2.5');
  await pressButton(page, 'Create order');
  await captureScreen(page, 'orders/form-invalid');

  await pressButton(page, 'Back');
  await captureScreen(page, 'orders/form-discard');
});

test('saving an order', async ({ page }) => {
  const plant = await createPlant();
  await openOrder(page, plant.getLogin('planner'), await plant.createOrder());
  await pressButton(page, 'Edit order');
  await stallApiCalls(page, '/orders/*');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'orders/form-submitting');
});

test('states of the list', async ({ page }) => {
  await signIn(page, (await createPlant()).getLogin('planner'));
  await captureLoadingAndError(page, 'orders/list', '/orders**', () =>
    pressButton(page, 'Orders'),
  );
  await captureScreen(page, 'orders/list-empty');
  await captureOffline(page, 'orders/list');
});

test('states of an order', async ({ page }) => {
  const plant = await createPlant();
  const order = await plant.createOrder();
  await openTile(page, plant.getLogin('planner'), 'Orders');
  await captureLoadingAndError(
    page,
    'orders/detail',
    `/orders/${order.id}`,
    () => page.getByTestId('orderCard').click(),
  );
  await captureOffline(page, 'orders/detail');

  await pressButton(page, 'Edit order');
  await page.getByTestId('qty').fill('120');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'orders/form-offline');
});

test('states of the job list', async ({ page }) => {
  const plant = await createPlant();
  await openOrder(page, plant.getLogin('planner'), await plant.createOrder());
  await page.getByRole('button', { name: /^Jobs/ }).click();
  await captureScreen(page, 'orders/jobs-empty');
  await captureOffline(page, 'orders/jobs');
});

test('states of the progress log', async ({ page }) => {
  const plant = await createPlant();
  await openOrder(page, plant.getLogin('planner'), await plant.createOrder());
  await captureLoadingAndError(
    page,
    'orders/progress',
    '/orders/*/progress*',
    () => page.getByRole('button', { name: /^Progress log/ }).click(),
  );
  await captureScreen(page, 'orders/progress-empty');
  await captureOffline(page, 'orders/progress');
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
  await plant.addBatch(order, 420_500);
  await openTile(page, plant.getLogin('planner'), 'Orders');
  await captureScreen(page, 'orders/list-long-names');

  await page.getByTestId('orderCard').click();
  await captureScreen(page, 'orders/detail-long-names');

  await pressButton(page, 'Cancel order');
  await captureScreen(page, 'orders/cancel-confirmation');

  await pressButton(page.getByRole('dialog'), 'Cancel order');
  await captureScreen(page, 'orders/detail-cancelled');
});

test.describe('in Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('orders and schedule', async ({ page }) => {
    await openTile(page, getSeedLogin('planner'), '訂單');
    await captureScreen(page, 'orders/list-chinese');

    await pressButton(page, '生產排程');
    await captureScreen(page, 'schedule/day-chinese');
  });
});
