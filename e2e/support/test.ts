import { test as baseTest, expect } from '@playwright/test';
import { START_TIME } from './environment';
import { setServerTime } from './server';

/** Starts each test at `START_TIME`, and fails it on an uncaught error in the page. */
export const test = baseTest.extend({
  // Automatic, so that it runs before a `beforeEach` hook that sets the time.
  initialServerTime: [
    async ({}, runTest) => runTest(await setServerTime(START_TIME)),
    { auto: true },
  ],
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
