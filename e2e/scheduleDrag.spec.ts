import { getButton } from './support/buttons';
import { updatePhoneSettings } from './support/phone';
import {
  createPlant,
  dragJobBlock,
  getJobBlock,
  HOUR_HEIGHT,
  openTile,
} from './support/production';
import { expect, test } from './support/test';

const COLUMN_WIDTH = 170;

let plant;
let order;

test.beforeEach(async () => {
  plant = await createPlant();
  order = await plant.createOrder();
  await plant.createJob(order, '08:00', '12:00');
});

const openSchedule = page =>
  openTile(page, plant.getLogin('planner'), 'Schedule');

const getFirstBlock = page => getJobBlock(page, 'Line A', '08:00 – 12:00');

test.describe('dragging a job', () => {
  async function dragOntoBusyLine(page) {
    await plant.createJob(order, '07:00', '09:00', { line: 'Line B' });
    await openSchedule(page);
    await dragJobBlock(page, getFirstBlock(page), { x: COLUMN_WIDTH });
    await page.mouse.up();
    await expect(page.getByText('Line busy', { exact: true })).toBeVisible();
  }

  test('moves it to another line in 15-minute steps', async ({ page }) => {
    await openSchedule(page);

    await dragJobBlock(page, getFirstBlock(page), {
      x: COLUMN_WIDTH,
      y: HOUR_HEIGHT * 1.3,
    });
    await page.mouse.up();

    await expect(getJobBlock(page, 'Line B', '09:15 – 13:15')).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('scrolls the timeline at its edge', async ({ page }) => {
    await openSchedule(page);

    await dragJobBlock(page, getFirstBlock(page), { y: 380 });

    await expect(page.getByTestId('movePreview')).toHaveText(/^2[0-3]:/);
  });

  test('returns it when the line is busy', async ({ page }) => {
    await dragOntoBusyLine(page);

    await getButton(page, 'Cancel').click();

    await expect(getFirstBlock(page)).toBeEnabled();
    await expect(page.getByTestId('movePreview')).toBeHidden();
  });

  test('offers the next free interval when the line is busy', async ({
    page,
  }) => {
    await dragOntoBusyLine(page);

    await getButton(page, 'Use next free time').click();

    await expect(getJobBlock(page, 'Line B', '09:00 – 13:00')).toBeVisible();
  });

  test('is refused offline', async ({ page }) => {
    await openSchedule(page);
    await expect(getFirstBlock(page)).toBeVisible();
    await updatePhoneSettings(page, { isOffline: true });

    await dragJobBlock(page, getFirstBlock(page), { y: HOUR_HEIGHT });
    await page.mouse.up();

    await expect(page.getByText('The job was not moved')).toBeVisible();
    await expect(getFirstBlock(page)).toBeEnabled();
  });

  test('reaches a line that was out of view at the right edge', async ({
    page,
  }) => {
    plant = await createPlant([...'ABCDEF'].map(letter => `Line ${letter}`));
    await plant.createJob(await plant.createOrder(), '08:00', '12:00');
    await openSchedule(page);

    await dragJobBlock(page, getFirstBlock(page), { x: 300 });
    await expect(page.getByText('Line F')).toBeInViewport({ ratio: 1 });
    await page.mouse.up();

    await expect(getJobBlock(page, 'Line F', '08:00 – 12:00')).toBeInViewport();
  });
});
