import { PRINTER_SETTINGS } from '../test/printers/builders';
import { getButton, pressButton } from './support/buttons';
import { signIn, updatePhoneSettings } from './support/phone';
import { getTemplateRow, openAttendancePrint } from './support/print';
import {
  getPrintouts,
  storePrinters,
  updateSimulatedPrinter,
} from './support/printers';
import { createEmployeeLogin } from './support/session';
import { expect, test } from './support/test';

const SECOND_LASER = { ...PRINTER_SETTINGS.a4, name: 'Second laser' };

let login;

test.beforeAll(async () => {
  login = await createEmployeeLogin();
});

/** Opens the Print screen for this month's attendance, whose first template is A4. */
async function openPrintWith(page, savedPrinters) {
  await storePrinters(page, savedPrinters);
  await signIn(page, login);
  await openAttendancePrint(page);
  await getPrinterRow(page).waitFor();
}

function getPrinterRow(page) {
  return page.getByRole('button', { name: /^Printer/ });
}

function expectPrinted(page) {
  return expect(page.getByText('Printed', { exact: true })).toBeVisible();
}

test('acceptance 9: a printer whose IP address changed is found by its MAC address and prints', async ({
  page,
}) => {
  await openPrintWith(page, [PRINTER_SETTINGS.a4]);
  await updateSimulatedPrinter(page, 'a4', { ip: '192.0.2.145' });

  await pressButton(page, 'Print');

  await expectPrinted(page);
  expect(await getPrintouts(page)).toEqual({ a4: ['pdf'] });
  await getPrinterRow(page).click();
  await expect(page.getByRole('radio', { name: /Office laser/ })).toContainText(
    '192.0.2.145',
  );
});

test('the chosen number of copies is printed', async ({ page }) => {
  await openPrintWith(page, [PRINTER_SETTINGS.a4]);
  await pressButton(page, 'More copies');

  await pressButton(page, 'Print');

  await expectPrinted(page);
  expect(await getPrintouts(page)).toEqual({ a4: ['pdf', 'pdf'] });
});

test('only printers that suit the template are offered', async ({ page }) => {
  await openPrintWith(page, [PRINTER_SETTINGS.receipt, PRINTER_SETTINGS.a4]);
  await getPrinterRow(page).click();
  await expect(page.getByRole('radio')).toContainText([
    'Office laser',
    'Manage printers',
  ]);
  await expect(page.getByRole('radio')).toHaveCount(2);
});

test('without a suitable printer, Print is disabled', async ({ page }) => {
  await openPrintWith(page, [PRINTER_SETTINGS.receipt]);
  await page.getByText('Page 1 of 1').waitFor();

  await expect(getButton(page, 'Print')).toBeDisabled();
});

test('"Add a printer" scans, and returns with the saved printer selected', async ({
  page,
}) => {
  await openPrintWith(page, []);

  await getPrinterRow(page).click();
  await page.getByText('HP LaserJet Pro M404dn').click();
  await getButton(page, 'Protocol, IPP').waitFor();
  await pressButton(page, 'Save');

  await expect(getPrinterRow(page)).toContainText('M404dn');
});

test('the default template is the first that a saved printer suits', async ({
  page,
}) => {
  await openPrintWith(page, [PRINTER_SETTINGS.dotMatrix]);

  await expect(getTemplateRow(page)).toContainText('report paper');
});

test('each template names the printers that suit it', async ({ page }) => {
  await openPrintWith(page, [PRINTER_SETTINGS.dotMatrix]);

  await getTemplateRow(page).click();

  await expect(page.getByRole('radio', { name: /Report printer/ })).toHaveText([
    /report paper/,
  ]);
});

test('an offset that moves the content off the paper gives a warning', async ({
  page,
}) => {
  await openPrintWith(page, [{ ...PRINTER_SETTINGS.a4, offsetXmm: 25 }]);
  await expect(page.getByText(/may cut off an edge/)).toBeVisible();
});

test('the last used printer is remembered', async ({ page }) => {
  await openPrintWith(page, [PRINTER_SETTINGS.a4, SECOND_LASER]);
  await getPrinterRow(page).click();
  await page.getByRole('radio', { name: /Second laser/ }).click();
  await pressButton(page, 'Print');
  await expectPrinted(page);

  await pressButton(page, 'Back');
  await openAttendancePrint(page);

  await expect(getPrinterRow(page)).toContainText('Second laser');
});

for (const [reason, changes] of [
  ['out of paper', { fault: 'outOfPaper' }],
  ['cover open', { fault: 'coverOpen' }],
  ['not reachable', { isPoweredOn: false }],
]) {
  test(`Retry prints once after "Print failed: ${reason}"`, async ({
    page,
  }) => {
    await openPrintWith(page, [PRINTER_SETTINGS.a4]);
    await updateSimulatedPrinter(page, 'a4', changes);
    await pressButton(page, 'Print');
    await page.getByText(`Print failed: ${reason}`).waitFor();

    await updateSimulatedPrinter(page, 'a4', {
      fault: null,
      isPoweredOn: true,
    });
    await pressButton(page, 'Retry');

    await expectPrinted(page);
    expect(await getPrintouts(page)).toEqual({ a4: ['pdf'] });
  });
}

test('a document prints while the server is unreachable', async ({ page }) => {
  await openPrintWith(page, [PRINTER_SETTINGS.a4]);
  await updatePhoneSettings(page, { isOffline: true });
  await pressButton(page, 'Print');
  await expectPrinted(page);
});

test('a printer set to print as image gets a PDF of captured pages', async ({
  page,
}) => {
  await openPrintWith(page, [{ ...PRINTER_SETTINGS.a4, printsAsImage: true }]);
  await pressButton(page, 'Print');
  await expectPrinted(page);

  const pdfText = await page.evaluate(() =>
    new TextDecoder('latin1').decode(
      window.preview.simulatedPrinters.a4.printouts[0].data,
    ),
  );
  expect(pdfText).toContain('/Subtype /Image');
});
