import {
  ADMIN_URL,
  DESKTOP_VIEWPORT,
  signInToBackOffice,
} from './support/backOffice';
import { getButton } from './support/buttons';
import { pickDateTime, signIn, updatePhoneSettings } from './support/phone';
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

  test('a search without a match under a filter continues among all orders', async ({
    page,
  }) => {
    await openOrders(page);
    await page.getByRole('switch', { name: '1 At risk' }).click();
    await page.getByLabel('Number, customer or product').fill('metro');

    await getButton(page, 'Search all orders').click();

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

  test('shows the error of an invalid quantity at its field', async ({
    page,
  }) => {
    await openOrders(page);
    await getButton(page, 'New order').click();
    await page.getByTestId('qty').fill('2.5');

    await getButton(page, 'Create order').click();

    await expect(
      page.getByText('Enter a whole number, using digits only.'),
    ).toBeVisible();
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
});

test.describe('while a planner changes an order’s quantity to 150', () => {
  const changeAsColleague = (order, changes) =>
    plant.callApi('PATCH', `/orders/${order.id}`, changes);
  let order;

  test.beforeEach(async ({ page }) => {
    order = await plant.createOrder();
    await openAsPlanner(page, order);
    await getButton(page, 'Edit order').click();
    await page.getByTestId('qty').fill('150');
  });

  test('another planner’s change to the product is kept', async ({ page }) => {
    await changeAsColleague(order, { product: 'Latch' });
    await expect(page.getByTestId('product')).toHaveValue('Latch');

    await getButton(page, 'Save changes').click();

    await expect(getSummary(page)).toHaveText(/Latch.*0 \/ 150/);
  });

  test('another planner’s quantity is shown', async ({ page }) => {
    await changeAsColleague(order, { qty: 120 });

    await expect(page.getByText('Quantity: 120')).toBeVisible();
  });

  test('another planner’s quantity is replaced only by a second save', async ({
    page,
  }) => {
    await changeAsColleague(order, { qty: 120 });
    await getButton(page, 'Save changes').click();
    await expect(page.getByText(/Someone else changed this/)).toBeVisible();
    await page.getByText('Quantity: 120').waitFor();

    await getButton(page, 'Save changes').click();

    await expect(getSummary(page)).toContainText('0 / 150');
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

  test('a done order warns of its unfinished jobs', async ({ page }) => {
    await plant.createJob(order, '13:00', '15:00', { qty: 10 });
    await openAsPlanner(page, order);

    await reportOutput(page, 'Add a batch', '10');

    await expect(page.getByText(/still take up line time/)).toBeVisible();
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

test('Cancel order cancels after a confirmation', async ({ page }) => {
  await openAsPlanner(page, await plant.createOrder());

  await getButton(page, 'Cancel order').click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();

  await expect(getSummary(page)).toContainText('Cancelled');
});

test('a cancelled order has no action', async ({ page }) => {
  const order = await plant.createOrder();
  await plant.callApi('POST', `/orders/${order.id}/cancel`);

  await openAsPlanner(page, order);

  await expect(page.getByText(/Report output|Add job|Edit order/)).toHaveCount(
    0,
  );
});

test('an employee who is promoted to planner sees new orders live', async ({
  page,
  browser,
}) => {
  await signIn(page, plant.getLogin('employee'));
  const adminPage = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
  await signInToBackOffice(adminPage, plant.getLogin('admin'));
  await adminPage.goto(`${ADMIN_URL}/employees/${plant.employeeIds.employee}`);
  await adminPage.getByLabel('Role').selectOption('planner');
  await getButton(adminPage, 'Save').click();
  await getButton(page, 'Orders').click();
  await adminPage.close();
  await page.getByText('No orders yet').waitFor();

  await plant.createOrder({ product: 'Shelf pin' });

  await expect(page.getByText('Shelf pin')).toBeVisible();
});

test('the print button opens the order’s document', async ({ page }) => {
  await openAsPlanner(page, await plant.createOrder());

  await getButton(page, 'Print').click();

  await expect(getButton(page, 'Export')).toBeVisible();
});
