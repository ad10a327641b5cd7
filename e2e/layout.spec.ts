import { getButton } from './support/buttons';
import {
  openLink,
  openTab,
  signIn,
  updatePhoneSettings,
} from './support/phone';
import { createPlant, openOrder } from './support/production';
import { createTeam, openFirstRequest, OVERTIME } from './support/requests';
import { expect, test } from './support/test';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('a title is centered beside two header actions', async ({ page }) => {
  await signIn(page, (await createTeam()).getLogin('mei'));
  await page.getByRole('button', { name: /Team present/ }).click();
  await page.getByRole('button', { name: 'Ben Wu' }).click();

  const title = page.getByRole('heading', { name: 'Ben Wu' });
  await expect
    .poll(() => getCenterX(title))
    .toBeCloseTo(page.viewportSize().width / 2, 0);
});

test('a banner without a message leaves the back button uncovered', async ({
  page,
}) => {
  const team = await createTeam();
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('ana'));
  await openFirstRequest(page);
  const backButton = await getButton(page, 'Back').boundingBox();

  await openLink(page, 'shiftline://unknown');

  const banner = await page.getByRole('status').boundingBox();
  expect(banner.x).toBeGreaterThan(backButton.x + backButton.width);
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE_VIEWPORT });

  test('the empty request list shows its action without scrolling', async ({
    page,
  }) => {
    await signIn(page, (await createTeam()).getLogin('mei'));
    await openTab(page, 'Requests');
    await page.getByRole('tab', { name: 'Mine' }).click();

    await expect(getButton(page, 'New request')).toBeInViewport({ ratio: 1 });
  });

  test('buttons in a row have one height when large text wraps a label', async ({
    page,
  }) => {
    const plant = await createPlant();
    await openOrder(page, plant.getLogin('planner'), await plant.createOrder());

    await updatePhoneSettings(page, { fontScale: 1.3 });

    await expect(page.getByText('Report output')).toHaveCSS(
      'font-size',
      '20.8px',
    );
    const wrappedButton = await getButton(page, 'Report output').boundingBox();
    const otherButton = await getButton(page, 'Add job').boundingBox();
    expect(otherButton.height).toBe(wrappedButton.height);
  });
});
