import { LPD_SETTINGS, PRINTER_SETTINGS } from '../../test/printers/builders';
import { pressButton } from '../support/buttons';
import { signIn } from '../support/phone';
import { openAttendancePrint } from '../support/print';
import {
  openPrinters,
  setWifiState,
  storePrinters,
  updateSimulatedPrinter,
} from '../support/printers';
import { captureScreen, test } from '../support/screenshots';
import { getSeedLogin } from '../support/server';

const login = getSeedLogin('employee');

test('scan', async ({ page }) => {
  await signIn(page, login);
  await openPrinters(page);
  await captureScreen(page, 'printers/list-empty');

  await pressButton(page, 'Scan');
  await captureScreen(page, 'printers/list-scanning');

  await page.getByRole('button').filter({ hasText: 'Unknown device' }).click();
  await captureScreen(page, 'printers/form-unknown-host');

  await page.getByRole('radio', { name: 'Receipt' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'printers/form-error');

  await pressButton(page, 'Protocol');
  await captureScreen(page, 'printers/form-protocols');
});

test('scan problems', async ({ page }) => {
  await signIn(page, login);
  await openPrinters(page);
  for (const state of ['disconnected', 'permissionDenied']) {
    await setWifiState(page, state);
    await pressButton(page, 'Scan');
    await page.getByText(/^(No Wi-Fi|Local network access is off)$/).waitFor();
    await captureScreen(page, `printers/list-${state}`);
  }

  await setWifiState(page, 'largeSubnet');
  for (const name of ['receipt', 'label', 'dotMatrix', 'a4', 'unknown']) {
    await updateSimulatedPrinter(page, name, { isPoweredOn: false });
  }
  await pressButton(page, 'Scan');
  await captureScreen(page, 'printers/list-loading');
  await page.getByText('No printers found').waitFor();
  await captureScreen(page, 'printers/list-nothing-found');

  await pressButton(page, 'Add by IP');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'printers/add-by-ip-error');
});

test('saved printers', async ({ page }) => {
  await storePrinters(page, [
    PRINTER_SETTINGS.receipt,
    { ...PRINTER_SETTINGS.dotMatrix, offsetXmm: 0.5, offsetYmm: -1.2 },
    {
      ...PRINTER_SETTINGS.label,
      ...LPD_SETTINGS,
      name: 'Finished goods warehouse, second floor, by the north lift',
      macAddresses: [],
    },
  ]);
  await signIn(page, login);
  await openPrinters(page);
  await captureScreen(page, 'printers/list-loaded');

  await pressButton(page, 'Edit, Packing desk');
  await pressButton(page, 'More settings');
  await captureScreen(page, 'printers/form-edit');
  await pressButton(page, 'Delete printer');
  await captureScreen(page, 'printers/form-delete');
  await pressButton(page.getByRole('dialog', { name: /^Delete/ }), 'Cancel');
  await pressButton(
    page.getByRole('dialog', { name: 'Edit printer' }),
    'Cancel',
  );

  await updateSimulatedPrinter(page, 'receipt', { fault: 'outOfPaper' });
  await pressButton(page, 'Test page, Packing desk');
  await captureScreen(page, 'printers/test-page-papers');
  await page.getByRole('radio').first().click();
  await page.getByText('Print failed').waitFor();
  await captureScreen(page, 'printers/job-error');

  await updateSimulatedPrinter(page, 'receipt', { fault: null });
  await pressButton(page, 'Retry');
  await page.getByText('Printed', { exact: true }).waitFor();
  await captureScreen(page, 'printers/job-printed');

  await pressButton(page, 'Test page, Report printer');
  await page.getByText('Waiting for the printer').waitFor();
  await captureScreen(page, 'printers/job-submitting');
});

test('printer section of the Print screen', async ({ page }) => {
  await storePrinters(page, [PRINTER_SETTINGS.a4]);
  await signIn(page, login);
  await openAttendancePrint(page);
  await page.getByText('Online').waitFor();
  await captureScreen(page, 'printers/print-loaded');

  await page.getByRole('button', { name: /^Printer/ }).click();
  await captureScreen(page, 'printers/print-choose-printer');
});

test('a page that the printer cuts off', async ({ page }) => {
  await storePrinters(page, [{ ...PRINTER_SETTINGS.a4, offsetXmm: 25 }]);
  await signIn(page, login);
  await openAttendancePrint(page);
  await page.getByText('Online').waitFor();
  await captureScreen(page, 'printers/print-clipped');
});

test('unreadable saved printers', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('asyncStorage:printers', '{"formatVersion":2}'),
  );
  await signIn(page, login);
  await page.getByTestId('tab-Settings').click();
  await page.getByRole('button', { name: /Find printers/ }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'printers/list-error');
});

test.describe('in Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('form', async ({ page }) => {
    await signIn(page, login);
    await page.getByTestId('tab-Settings').click();
    await page.getByRole('button', { name: /印表機.*測試頁/ }).click();
    await pressButton(page, '掃描');
    await page.getByRole('button').filter({ hasText: 'LaserJet' }).click();
    await captureScreen(page, 'printers/form-chinese');
  });
});
