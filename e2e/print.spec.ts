import type { Page } from '@playwright/test';
import { pressButton } from './support/buttons';
import { extractPdfText, measureDarkPixelRatio } from './support/pdf';
import { openTab, signIn, updatePhoneSettings } from './support/phone';
import {
  breakFileSharing,
  chooseTemplate,
  editTemplateResponses,
  exportPdf,
  getTemplateRow,
  makeA4Unreadable,
  openAttendancePrint,
  openOrderPrint,
  openPrintScreen,
  openRequestPrint,
} from './support/print';
import {
  createApiCaller,
  createCompany,
  setServerTime,
} from './support/server';
import { expect, test } from './support/test';

/** An attendance page without its glyphs stays below this. */
const MIN_DARK_PIXEL_RATIO = 0.008;

/** Signs in on 2 June 2026 as an employee who was 7 minutes late the day before. */
async function signInAsEmployee(page: Page, name = 'Wei Chen') {
  await setServerTime('2026-06-02T10:00:00+08:00');
  const company = await createCompany({
    employees: [{ account: 'wei', name }],
    shifts: [
      { account: 'wei', date: '2026-06-01', start: '09:00', end: '18:00' },
    ],
    punches: [
      { account: 'wei', kind: 'in', time: '2026-06-01T09:07:00+08:00' },
      { account: 'wei', kind: 'out', time: '2026-06-01T18:00:00+08:00' },
    ],
  });
  await signIn(page, company.getLogin('wei'));
}

/** Enlarges the first page and returns it. Its accessible name is the page's text. */
async function enlargePage(page: Page) {
  await page.getByRole('button', { name: /^(Enlarge page|放大第) 1/ }).click();
  return page.getByRole('dialog').getByRole('img');
}

test('acceptance 11: Export hands a PDF to the share sheet', async ({
  page,
}) => {
  await signInAsEmployee(page);
  await openAttendancePrint(page);

  const { fileName, bytes } = await exportPdf(page);

  expect(fileName).toBe('Attendance Wei Chen 2026-06.pdf');
  expect(await measureDarkPixelRatio(bytes)).toBeGreaterThan(
    MIN_DARK_PIXEL_RATIO,
  );
});

test('an exported PDF has selectable text', async ({ page }) => {
  await signInAsEmployee(page);
  await openAttendancePrint(page);

  const { bytes } = await exportPdf(page);

  expect(await extractPdfText(bytes)).toContain('Wei Chen');
});

test('a name outside the bundled fonts is exported as an image PDF', async ({
  page,
}) => {
  await signInAsEmployee(page, 'สมชาย ใจดี');
  await openAttendancePrint(page);

  const { bytes } = await exportPdf(page);

  expect(await extractPdfText(bytes)).toBe('');
  expect(await measureDarkPixelRatio(bytes)).toBeGreaterThan(
    MIN_DARK_PIXEL_RATIO,
  );
});

test('a failed export says so', async ({ page }) => {
  await signInAsEmployee(page);
  await openAttendancePrint(page);
  await breakFileSharing(page);

  await pressButton(page, 'Export');

  await expect(page.getByText('Couldn’t export the PDF')).toBeVisible();
});

test('an attendance month prints its days in the company’s time zone', async ({
  page,
}) => {
  await signInAsEmployee(page);

  await openAttendancePrint(page);

  await expect(await enlargePage(page)).toHaveAccessibleName(
    /1 Jun Mon Day shift 09:00 – 18:00 09:07 18:00 8 h 53 min Late 7 min 2 Jun/,
  );
});

test('an order prints its jobs', async ({ page }) => {
  await setServerTime('2026-06-02T10:00:00+08:00');
  const company = await createCompany({
    employees: [{ account: 'jun', name: 'Jun Huang', role: 'planner' }],
    lines: ['Line A'],
  });
  const callAsPlanner = await createApiCaller(company.getLogin('jun'));
  const order = await callAsPlanner('POST', '/orders', {
    customer: 'Harbor Fittings',
    product: 'Hinge',
    qty: 1200,
    dueDate: '2026-06-20',
  });
  await callAsPlanner('POST', '/schedule-jobs', {
    orderId: order.id,
    line: 'Line A',
    start: '2026-06-03T08:00:00+08:00',
    end: '2026-06-03T12:00:00+08:00',
    qty: 400,
  });
  await signIn(page, company.getLogin('jun'));

  await openOrderPrint(page, order.id);

  await expect(await enlargePage(page)).toHaveAccessibleName(
    /Harbor Fittings.*1 Line A 3 Jun 08:00 3 Jun 12:00 Planned 400/,
  );
});

test('a request prints its timeline', async ({ page }) => {
  await setServerTime('2026-06-02T10:00:00+08:00');
  const company = await createCompany({
    employees: [
      { account: 'mei', name: 'Mei Lin', role: 'supervisor' },
      { account: 'wei', name: 'Wei Chen', supervisor: 'mei' },
    ],
  });
  const callAsEmployee = await createApiCaller(company.getLogin('wei'));
  await callAsEmployee('POST', '/requests', {
    type: 'overtime',
    start: '2026-06-03T18:00:00+08:00',
    end: '2026-06-03T20:00:00+08:00',
    reason: 'Rush order',
  });
  await signIn(page, company.getLogin('wei'));

  await openRequestPrint(page, /Overtime/);

  await expect(await enlargePage(page)).toHaveAccessibleName(
    /Overtime request.*2 h Reason Rush order.*Submitted Wei Chen/,
  );
});

test('the preview pages through a document', async ({ page }) => {
  await signInAsEmployee(page);
  await openAttendancePrint(page);
  await chooseTemplate(page, /report paper/);

  await pressButton(page, 'Next page');

  await expect(page.getByText('Page 2 of 2 · 241.3 × 139.7 mm')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Enlarge page 2' }),
  ).toBeInViewport();
});

test('Zoom in makes the enlarged page wider than the screen', async ({
  page,
}) => {
  await signInAsEmployee(page);
  await openAttendancePrint(page);
  const enlargedPage = await enlargePage(page);

  await pressButton(page, 'Zoom in');

  await expect
    .poll(async () => (await enlargedPage.boundingBox())!.width)
    .toBeGreaterThan(page.viewportSize()!.width);
});

test('the last template is remembered', async ({ page }) => {
  await signInAsEmployee(page);
  await openAttendancePrint(page);
  await chooseTemplate(page, /report paper/);
  await pressButton(page, 'Back');

  await openPrintScreen(page);

  await expect(getTemplateRow(page)).toContainText('report paper');
});

test('a cached document is exported offline', async ({ page }) => {
  const templatesResponse = page.waitForResponse(/print-templates/);
  await signInAsEmployee(page);
  await templatesResponse;
  await openTab(page, 'Attendance');
  await page.getByText('Late 7 min').first().waitFor();
  await updatePhoneSettings(page, { isOffline: true });
  await openPrintScreen(page);

  const { bytes } = await exportPdf(page);

  expect(await extractPdfText(bytes)).toContain('Late 7 min');
});

test('an unreadable template gives a message', async ({ page }) => {
  await editTemplateResponses(page, makeA4Unreadable);
  await signInAsEmployee(page);
  await openAttendancePrint(page);

  await chooseTemplate(page, /A4/);

  await expect(page.getByRole('alert')).toContainText(
    'This template can’t be used',
  );
});

test('other templates work beside an unreadable one', async ({ page }) => {
  await editTemplateResponses(page, makeA4Unreadable);
  await signInAsEmployee(page);

  await openAttendancePrint(page);

  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('Retry prepares the preview after a font failed to load', async ({
  page,
}) => {
  await page.route('**/NotoSansTC-*', route => route.abort());
  await signInAsEmployee(page, '陳偉');
  await openAttendancePrint(page);
  await page.getByText('Couldn’t prepare the preview').waitFor();
  await page.unrouteAll();

  await pressButton(page, 'Retry');

  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});

test.describe('on a Chinese phone', () => {
  test.use({ locale: 'zh-TW' });

  test('labels and dates are Chinese', async ({ page }) => {
    await signInAsEmployee(page);

    await openAttendancePrint(page);

    await expect(await enlargePage(page)).toHaveAccessibleName(
      /出勤報表.*2026 年 6 月/,
    );
  });
});
