import { expect } from '@playwright/test';
import { listAccessibilityViolations } from './accessibility';

const ANIMATION_DURATION_MS = 700;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/** axe rules about a web page's structure and its Tab key order, which a native screen does not have. */
const WEB_PAGE_RULE_IDS = [
  'bypass',
  'heading-order',
  'landmark-one-main',
  'page-has-heading-one',
  'region',
  'scrollable-region-focusable',
];

/**
 * Writes `screenshots/<name>.{light,dark,320}.png` and runs axe in both color
 * schemes. `name` is `<feature>/<screen>-<state>`. A violation fails the test
 * without stopping it, so the remaining screenshots are written.
 */
export async function captureScreen(page, name) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}.${colorScheme}`);
    const violations = await listAccessibilityViolations(
      page,
      WEB_PAGE_RULE_IDS,
    );
    expect.soft(violations, `${name}.${colorScheme}`).toEqual([]);
  }

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await writeScreenshot(page, `${name}.320`);
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function writeScreenshot(page, fileName) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}
