import { test as baseTest, expect } from '@playwright/test';
import { setServerTime } from './server';

/** Starts each test at the real time, and fails it on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await setServerTime(null);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
