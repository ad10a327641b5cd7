const ANIMATION_DURATION_MS = 500;

const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { suffix: '320', colorScheme: 'light', width: 320, height: 568 },
  { suffix: 'light', colorScheme: 'light', width: 390, height: 844 },
];

/** Writes `screenshots/<name>.{light,dark,320}.png`; `name` is `<feature>/<screen>-<state>`. */
export async function captureScreen(page, name) {
  for (const { suffix, colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
  }
}
