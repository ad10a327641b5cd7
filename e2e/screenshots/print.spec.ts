import { pressButton } from '../support/buttons';
import { signIn } from '../support/phone';
import {
  breakFileSharing,
  chooseTemplate,
  editTemplateResponses,
  getTemplateRow,
  makeA4Unreadable,
  openAttendancePrint,
  openOrderPrint,
  openRequestPrint,
} from '../support/print';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  test,
} from '../support/screenshots';
import { createApiCaller, getSeedLogin } from '../support/server';

const login = getSeedLogin('planner');

test('order', async ({ page }) => {
  const callAsPlanner = await createApiCaller(login);
  const { items } = await callAsPlanner('GET', '/orders?status=inProduction');
  await signIn(page, login);
  await openOrderPrint(page, items[0].id);
  await page.getByText('Page 1 of 1').waitFor();
  await captureScreen(page, 'print/print-order');

  await getTemplateRow(page).click();
  await captureScreen(page, 'print/templates');
  await page.getByRole('radio', { name: /80 mm receipt/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(page, 'print/print-receipt');
  await chooseTemplate(page, /label/);
  await captureScreen(page, 'print/print-label');

  await breakFileSharing(page);
  await pressButton(page, 'Export');
  await captureScreen(page, 'print/print-export-failed');
});

test.describe('in Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('request', async ({ page }) => {
    await signIn(page, getSeedLogin('employee'));
    await openRequestPrint(page, /.已核准|已核准./);
    await page.getByText('第 1 頁').waitFor();
    await captureScreen(page, 'print/print-request-chinese');
  });
});

test('attendance month', async ({ page }) => {
  await signIn(page, login);
  await openAttendancePrint(page);
  await page.getByText('Page 1 of 1').waitFor();
  await captureScreen(page, 'print/print-attendance');

  await pressButton(page, 'Enlarge page 1');
  await captureScreen(page, 'print/enlarged-fitted');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'print/enlarged-zoomed');
  await pressButton(page, 'Close');

  await chooseTemplate(page, /report paper/);
  await captureOffline(page, 'print/print');
});

test('loading and error', async ({ page }) => {
  await captureLoadingAndError(
    page,
    'print/print',
    '/print-templates*',
    async () => {
      await signIn(page, login);
      await openAttendancePrint(page);
    },
  );
});

test('no template', async ({ page }) => {
  await editTemplateResponses(page, changes => {
    changes.items = [];
  });
  await signIn(page, login);
  await openAttendancePrint(page);
  await captureScreen(page, 'print/print-empty');
});

test('unreadable template', async ({ page }) => {
  await editTemplateResponses(page, makeA4Unreadable);
  await signIn(page, login);
  await openAttendancePrint(page);
  await getTemplateRow(page).click();
  await captureScreen(page, 'print/templates-unreadable');

  await page.getByRole('radio', { name: /A4/ }).click();
  await captureScreen(page, 'print/print-unreadable');
});
