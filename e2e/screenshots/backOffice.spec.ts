import { DESKTOP_VIEWPORT } from '../support/backOffice';
import { tourNewCompany, tourSeededCompany } from '../support/backOfficeTour';
import { test } from '../support/test';

const VARIANTS = [
  {
    suffix: 'phone',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
  { suffix: 'dark', colorScheme: 'dark', viewport: DESKTOP_VIEWPORT },
  { suffix: 'light', colorScheme: 'light', viewport: DESKTOP_VIEWPORT },
];

test.use({ viewport: DESKTOP_VIEWPORT, reducedMotion: 'reduce' });

async function capturePage(page, name) {
  await page.waitForLoadState();
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.screenshot({
      path: `screenshots/backOffice/${name}.${suffix}.png`,
      fullPage: true,
    });
  }
}

for (const tour of [tourNewCompany, tourSeededCompany]) {
  test(`back office: ${tour.name}`, async ({ page }) => {
    page.on('dialog', dialog => dialog.accept());
    await tour(page, name => capturePage(page, name));
  });
}
