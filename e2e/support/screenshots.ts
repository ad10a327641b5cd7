import { listAccessibilityViolations } from './accessibility';
import { getButton } from './buttons';
import { API_URL } from './environment';
import { restoreApiCalls, updatePhoneSettings } from './phone';
import { test as baseTest, expect } from './test';

export { expect };

export const LONG_NAME = 'María Fernanda Villanueva-Santiago';

const ANIMATION_DURATION_MS = 700;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const LARGE_TEXT_VIEWPORT = { width: 360, height: 740 };
const LARGE_FONT_SCALE = 1.3;

/** axe rules about a web page's structure and its Tab key order, which a native screen does not have. */
const WEB_PAGE_RULE_IDS = [
  'bypass',
  'heading-order',
  'landmark-one-main',
  'page-has-heading-one',
  'region',
  'scrollable-region-focusable',
];

/** Disables the app's API timeout, so that a stalled call's state lasts for all of its screenshots. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await page.addInitScript(() => {
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
        set: () => undefined,
      });
    });
    await runTest(page);
  },
});

/**
 * Writes `screenshots/<name>.{light,dark,large-text,320}.png` and runs axe in both
 * color schemes. `name` is `<feature>/<screen>-<state>`. A violation fails the
 * test without stopping it, so the remaining screenshots are written.
 */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    await writeScreenshot(page, `${name}.${colorScheme}`);
    const violations = await listAccessibilityViolations(
      page,
      WEB_PAGE_RULE_IDS,
    );
    expect.soft(violations, `${name}.${colorScheme}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });

  await setDisplay(page, LARGE_TEXT_VIEWPORT, LARGE_FONT_SCALE);
  await writeScreenshot(page, `${name}.large-text`);
  await setDisplay(page, SMALL_PHONE_VIEWPORT, 1);
  await writeScreenshot(page, `${name}.320`);
  await setDisplay(page, PHONE_VIEWPORT, 1);
}

/**
 * Captures `<name>-loading` and `<name>-error` of the screen that `openScreen` opens,
 * by failing the calls to `pathPattern`. Then loads the screen with Retry.
 */
export async function captureLoadingAndError(
  page,
  name,
  pathPattern,
  openScreen,
) {
  let failCalls;
  const failure = new Promise(resolve => {
    failCalls = resolve;
  });
  await page.route(API_URL + pathPattern, async route => {
    await failure;
    await route.abort();
  });
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  failCalls();
  const retryButton = getButton(page, 'Retry');
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await restoreApiCalls(page);
  await retryButton.click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}

/** Takes the phone offline and captures `<name>-offline`. */
export async function captureOffline(page, name) {
  await updatePhoneSettings(page, { isOffline: true });
  await captureScreen(page, `${name}-offline`);
}

/** Writes `screenshots/<name>.png` at once, for a state that does not last. */
export function writeScreenshot(page, name) {
  return page.screenshot({ path: `screenshots/${name}.png` });
}

/** Waits for the second animation frame, by which React has committed a pending update. */
function waitForRender(page) {
  return page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );
}

async function setDisplay(page, viewport, fontScale) {
  await page.setViewportSize(viewport);
  await updatePhoneSettings(page, { fontScale });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
