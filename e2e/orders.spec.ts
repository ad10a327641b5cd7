import { getButton } from './support/buttons';
import { pickDateTime, updatePhoneSettings } from './support/phone';
import { createPlant, openOrder, openTile } from './support/production';
import { expect, test } from './support/test';

let plant;

test.beforeEach(async () => {
  plant = await createPlant();
});

const openOrders = (page, account = 'planner') =>
  openTile(page, plant.getLogin(account), 'Orders');

const openAsPlanner = (page, order) =>
  openOrder(page, plant.getLogin('planner'), order);

const getSummary = page => page.getByTestId('orderSummary');

async function reportOutput(page, mode, quantity) {
  await getButton(page, 'Report output').click();
  await page.getByRole('tab', { name: mode }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(quantity);
  await getButton(page, 'Save output').click();
}

test.describe('the command center', () => {
  test.beforeEach(async () => {
    await plant.createOrder({ product: 'Latch set', dueDate: '2026-06-08' });
    const order = await plant.createOrder({ customer: 'Metro Carts' });
    await plant.createJob(order, '08:00', '12:00', { qty: 100 });
  });

  test('a count filters the list', async ({ page }) => {
    await openOrders(page);

    await page.getByRole('switch', { name: '1 At risk' }).click();

    await expect(page.getByTestId('orderCard')).toHaveText([
      /Latch set.*2 days overdue/,
    ]);
  });

  test('a status chip filters the list', async ({ page }) => {
    await openOrders(page);

    await page.getByRole('radio', { name: 'Scheduled' }).click();

    await expect(page.getByTestId('orderCard')).toHaveText([/Metro Carts/]);
  });

  test('search finds a customer', async ({ page }) => {
    await openOrders(page);

    await page.getByLabel('Number, customer or product').fill('metro');

    await expect(page.getByTestId('orderCard')).toHaveText([/Metro Carts/]);
  });

  test('offline, search covers the stored orders', async ({ page }) => {
    await openOrders(page);
    await expect(page.getByTestId('orderCard')).toHaveCount(2);
    await updatePhoneSettings(page, { isOffline: true });

    await page.getByLabel('Number, customer or product').fill('latch');

    await expect(page.getByTestId('orderCard')).toHaveText([/Latch set/]);
  });

  test('another planner’s order appears live', async ({ page }) => {
    await openOrders(page);
    await expect(page.getByRole('switch', { name: '2 Open' })).toBeVisible();

    await plant.createOrder({ product: 'Shelf pin' });

    await expect(page.getByText('Shelf pin')).toBeVisible();
    await expect(page.getByRole('switch', { name: '3 Open' })).toBeVisible();
  });

  test('a supervisor reads orders and has no action', async ({ page }) => {
    await openOrders(page, 'supervisor');
    await page.getByText('Latch set').click();

    await expect(getSummary(page)).toContainText('Latch set');
    await expect(
      page.getByText(/New order|Report output|Add job|Edit order/),
    ).toHaveCount(0);
  });
});

test('the list loads every page and mounts only the rows near the viewport', async ({
  page,
}) => {
  for (let index = 0; index < 95; index++) {
    await plant.createOrder();
  }
  await openOrders(page);
  await page.getByText('MO-2026-0095').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('MO-2026-0001')).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [100] });

  expect(await page.getByTestId('orderCard').count()).toBeLessThan(20);
});

test.describe('the order form', () => {
  test('creates an order from suggested values', async ({ page }) => {
    await plant.createOrder({ customer: 'Oakline Furniture' });
    await openOrders(page);
    await getButton(page, 'New order').click();

    await page.getByTestId('customer').fill('oak');
    await getButton(page, 'Oakline Furniture').click();
    await getButton(page, 'Hinge bracket').click();
    await page.getByTestId('qty').fill('1200');
    await pickDateTime(page, 'Due date', '2026-06-26');
    await getButton(page, 'Create order').click();

    await expect(getSummary(page)).toHaveText(
      /MO-2026-0002.*Received.*Hinge bracket.*Oakline Furniture.*0 \/ 1,200.*Due Fri 26 Jun/,
    );
  });

  test('names the error of each invalid quantity', async ({ page }) => {
    await openOrders(page);
    await getButton(page, 'New order').click();
    await getButton(page, 'Create order').click();

    for (const [text, expectedMessage] of [
      ['0', 'The quantity must be at least 1.'],
      ['-4', 'A quantity can’t be negative.'],
      ['2.5', 'Enter a whole number, using digits only.'],
      ['99999999999', 'The quantity can be at most 1,000,000.'],
    ]) {
      await page.getByTestId('qty').fill(text);
      await expect(page.getByText(expectedMessage)).toBeVisible();
    }
  });

  test('asks before discarding typed text', async ({ page }) => {
    await openOrders(page);
    await getButton(page, 'New order').click();
    await page.getByTestId('customer').fill('Metro');

    await getButton(page, 'Back').click();

    await expect(page.getByText('Discard changes?')).toBeVisible();
  });

  test('refuses a quantity below the output', async ({ page }) => {
    const order = await plant.addBatch(await plant.createOrder(), 60);
    await openAsPlanner(page, order);
    await getButton(page, 'Edit order').click();

    await page.getByTestId('qty').fill('50');
    await getButton(page, 'Save changes').click();

    await expect(
      page.getByText('The quantity can’t be less than the 60 already made.'),
    ).toBeVisible();
  });

  test('after a stale edit is refused, saving again keeps both planners’ changes', async ({
    page,
  }) => {
    const order = await plant.createOrder();
    await openAsPlanner(page, order);
    await getButton(page, 'Edit order').click();
    await page.getByTestId('qty').fill('150');
    await plant.callApi('PATCH', `/orders/${order.id}`, { product: 'Latch' });
    await expect(page.getByTestId('product')).toHaveValue('Latch');

    await getButton(page, 'Save changes').click();
    await expect(page.getByText(/Someone else changed this/)).toBeVisible();
    await getButton(page, 'Save changes').click();

    await expect(getSummary(page)).toBeVisible();
    await expect(getSummary(page)).toHaveText(/Latch.*0 \/ 150/);
  });
});

test.describe('output', () => {
  let order;

  test.beforeEach(async () => {
    order = await plant.addBatch(await plant.createOrder({ qty: 100 }), 90);
  });

  test('acceptance 6: setting 90 of 100 to 100 makes the order done', async ({
    page,
  }) => {
    await openAsPlanner(page, order);

    await reportOutput(page, 'Set the total', '100');

    await expect(getSummary(page)).toHaveText(/Done.*100 \/ 100/);
  });

  test('a total above the quantity is refused', async ({ page }) => {
    await openAsPlanner(page, order);

    await reportOutput(page, 'Set the total', '101');

    await expect(
      page.getByText('The total can’t be more than the 100 ordered.'),
    ).toBeVisible();
  });

  test('a batch appears in the progress log', async ({ page }) => {
    await openAsPlanner(page, order);
    await reportOutput(page, 'Add a batch', '4');

    await getButton(page, 'Progress log, 2').click();

    await expect(page.getByText('Batch added, total 94')).toBeVisible();
    await expect(page.getByText('Jun Huang', { exact: true })).toBeVisible();
  });

  test('offline, a batch is refused and stays typed', async ({ page }) => {
    await openAsPlanner(page, order);
    await updatePhoneSettings(page, { isOffline: true });

    await reportOutput(page, 'Add a batch', '4');

    await expect(page.getByText(/Nothing was sent/)).toBeVisible();
    await expect(page.getByLabel('Batch quantity')).toHaveValue('4');
  });
});

test('a cancelled order has no job and no action', async ({ page }) => {
  const order = await plant.createOrder();
  await plant.createJob(order, '13:00', '15:00');
  await openAsPlanner(page, order);

  await getButton(page, 'Cancel order').click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();

  await expect(getSummary(page)).toContainText('Cancelled');
  await expect(getButton(page, 'Jobs, 0')).toBeVisible();
  await expect(getButton(page, 'Add job')).toBeHidden();
});

test('the print button opens the order’s document', async ({ page }) => {
  await openAsPlanner(page, await plant.createOrder());

  await getButton(page, 'Print').click();

  await expect(getButton(page, 'Export')).toBeVisible();
});
