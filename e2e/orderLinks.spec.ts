import { getButton } from './support/buttons';
import { APP_PATH } from './support/environment';
import {
  openApp,
  openLink,
  openTab,
  signIn,
  submitSignIn,
} from './support/phone';
import { createPlant } from './support/production';
import { expect, test } from './support/test';

let plant;
let link;

test.beforeEach(async () => {
  plant = await createPlant();
  link = `shiftline://orders/${(await plant.createOrder()).id}`;
});

function expectOrderDetail(page) {
  return expect(page.getByTestId('orderSummary')).toContainText('MO-2026-0001');
}

test('a link opens the order over the current tab', async ({ page }) => {
  await signIn(page, plant.getLogin('planner'));
  await openTab(page, 'Settings');

  await openLink(page, link);

  await expectOrderDetail(page);
});

test('a link that arrives on the sign-in screen opens after sign-in', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByTestId('password')).toBeVisible();
  await openLink(page, link);

  await submitSignIn(page, plant.getLogin('planner'));

  await expectOrderDetail(page);
});

test('back from the link that launched the app leads to Today', async ({
  page,
}) => {
  await openApp(page);
  await page.goto(`${APP_PATH}&link=${encodeURIComponent(link)}`);
  await submitSignIn(page, plant.getLogin('planner'));
  await expectOrderDetail(page);

  await getButton(page, 'Back').click();

  await expect(page.getByTestId('tab-Today')).toBeVisible();
});

test('an employee who opens a link is told that they have no access', async ({
  page,
}) => {
  await signIn(page, plant.getLogin('employee'));

  await openLink(page, link);

  await expect(page.getByText(/You don’t have access to this/)).toBeVisible();
});

test('a malformed link is explained', async ({ page }) => {
  await signIn(page, plant.getLogin('planner'));

  await openLink(page, 'shiftline://orders/42');

  await expect(
    page.getByText('This link doesn’t lead to an order.'),
  ).toBeVisible();
});
