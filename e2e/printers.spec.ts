import { LPD_SETTINGS, PRINTER_SETTINGS } from '../test/printers/builders';
import { pressButton } from './support/buttons';
import { signIn } from './support/phone';
import {
  getPrintouts,
  openPrinters,
  scanAndSelect,
  setWifiState,
  storePrinters,
  updateSimulatedPrinter,
} from './support/printers';
import { createEmployeeLogin } from './support/session';
import { expect, test } from './support/test';

let login;

test.beforeAll(async () => {
  login = await createEmployeeLogin();
});

async function openPrintersWith(page, savedPrinters = []) {
  await storePrinters(page, savedPrinters);
  await signIn(page, login);
  await openPrinters(page);
}

async function addByIp(page, ip) {
  await pressButton(page, 'Add by IP');
  await page.getByTestId('ip').fill(ip);
  await pressButton(page, 'Continue');
}

async function chooseProtocol(page, name) {
  await pressButton(page, 'Protocol');
  await page.getByRole('radio', { name }).click();
}

function getSavedPrinters(page) {
  return page.getByTestId('savedPrinter');
}

test('acceptance 8: an unknown host cannot be saved without a type, and nothing prints', async ({
  page,
}) => {
  await openPrintersWith(page);
  await scanAndSelect(page, 'Unknown device');
  const saveButton = page.getByRole('button', { name: 'Save' });
  await expect(saveButton).toBeDisabled();

  await page.getByRole('radio', { name: 'Receipt' }).click();

  await expect(saveButton).toBeEnabled();
  await expect(page.getByText('Scan finished')).toBeVisible({
    timeout: 60_000,
  });
  expect(await getPrintouts(page)).toEqual({});
});

test('a scan lists each host with its IP address, MAC address and type', async ({
  page,
}) => {
  await openPrintersWith(page);
  await pressButton(page, 'Scan');

  await expect(
    page.getByRole('button').filter({ hasText: '192.0.2.' }),
  ).toContainText([
    /TM-m30III\s*Receipt\s*192.0.2.21 · 00:00:5E:00:53:15/,
    /LQ-690\s*Dot matrix\s*192.0.2.31 · 00:00:5E:00:53:1F/,
    /G500\s*Label\s*192.0.2.40 · 00:00:5E:00:53:28/,
    /M404dn\s*A4\s*192.0.2.45 · 00:00:5E:00:53:2D/,
    /Unknown device\s*Choose type\s*192.0.2.57 · 00:00:5E:00:53:39/,
  ]);
});

test('Stop ends the scan and keeps its results', async ({ page }) => {
  await openPrintersWith(page);
  await pressButton(page, 'Scan');
  await page.getByText('Scanning · 5 found').waitFor();

  await pressButton(page, 'Stop');

  await expect(page.getByText('Scan stopped · 5 found')).toBeVisible();
});

for (const [wifiState, expectedText] of [
  ['disconnected', 'No Wi-Fi'],
  ['permissionDenied', 'Local network access is off'],
  ['largeSubnet', 'only 192.0.2.0/24 is scanned'],
]) {
  test(`a scan with Wi-Fi state ${wifiState} says "${expectedText}"`, async ({
    page,
  }) => {
    await openPrintersWith(page);
    await setWifiState(page, wifiState);
    await pressButton(page, 'Scan');
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test('an identified A4 printer has IPP preselected', async ({ page }) => {
  await openPrintersWith(page);

  await scanAndSelect(page, 'LaserJet');

  await expect(
    page.getByRole('button', { name: 'Protocol, IPP' }),
  ).toBeVisible();
});

test('a saved printer survives a restart', async ({ page }) => {
  await openPrintersWith(page);
  await addByIp(page, '192.0.2.45');
  await pressButton(page, 'Save');
  await getSavedPrinters(page).waitFor();

  await page.reload();
  await page.getByTestId('password').fill(login.password);
  await page.getByTestId('password').press('Enter');
  await openPrinters(page);

  await expect(getSavedPrinters(page)).toContainText(/M404dn.*IPP · 631/);
});

test('the protocol of an unknown host must be chosen', async ({ page }) => {
  await openPrintersWith(page);
  await scanAndSelect(page, 'Unknown device');
  await page.getByRole('radio', { name: 'Receipt' }).click();

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Choose the protocol');
});

test('a printer added by IP address gets its MAC address', async ({ page }) => {
  await openPrintersWith(page);
  await addByIp(page, '192.0.2.40');
  await pressButton(page, 'Save');
  await expect(getSavedPrinters(page)).toContainText(/G500.*00:00:5E:00:53:28/);
});

test('adding a saved printer again says that it is saved', async ({ page }) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.label]);

  await addByIp(page, PRINTER_SETTINGS.label.ip);

  await expect(
    page.getByText('This printer is already saved as Line A labels.'),
  ).toBeVisible();
});

test('an address that does not answer is saved with a warning about IP changes', async ({
  page,
}) => {
  await openPrintersWith(page);
  await addByIp(page, '192.0.2.200');
  await page.getByRole('radio', { name: 'Dot matrix' }).click();
  await chooseProtocol(page, /^ESC\/P over LPD/);

  await pressButton(page, 'Save');

  await expect(getSavedPrinters(page)).toContainText(
    /LPD · 515.*can’t find it again/,
  );
});

test('the name, port and offsets are edited', async ({ page }) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.receipt]);
  await pressButton(page, 'Edit, Packing desk');
  await page.getByTestId('name').fill('Dispatch');
  await page.getByTestId('port').fill('9101');
  await page.getByTestId('offsetXmm').fill('1.4');
  await pressButton(page, 'Increase Offset X (mm)');
  await pressButton(page, 'Decrease Offset Y (mm)');

  await pressButton(page, 'Save');

  await expect(getSavedPrinters(page)).toContainText(
    /Dispatch.*9101.*X 1.5 mm · Y -0.1 mm/,
  );
});

test('an edited IP address replaces the MAC address', async ({ page }) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.receipt]);
  await pressButton(page, 'Edit, Packing desk');
  await pressButton(page, 'More settings');
  await page.getByTestId('ip').fill(PRINTER_SETTINGS.label.ip);

  await pressButton(page, 'Save');

  await expect(page.getByTestId('savedPrinter')).toContainText(
    PRINTER_SETTINGS.label.macAddresses[0],
  );
});

test('an invalid port is explained beside its field', async ({ page }) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.receipt]);
  await pressButton(page, 'Edit, Packing desk');
  await page.getByTestId('port').fill('70000');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Use 1 to 65535.');
});

test('a printer is deleted after a confirmation', async ({ page }) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.receipt]);
  await pressButton(page, 'Edit, Packing desk');
  await pressButton(page, 'Delete printer');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No printers yet')).toBeVisible();
});

test('a scan updates the address of a saved printer that has moved', async ({
  page,
}) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.receipt]);
  await updateSimulatedPrinter(page, 'receipt', { ip: '192.0.2.121' });
  await pressButton(page, 'Scan');
  await page.getByText('Online').waitFor();

  await pressButton(page, 'Stop');

  await expect(getSavedPrinters(page)).toContainText('192.0.2.121');
});

test('a test page that the printer confirms is "Printed"', async ({ page }) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.label]);
  await pressButton(page, 'Test page, Line A labels');

  await expect(page.getByText('Printed', { exact: true })).toBeVisible();
  expect(await getPrintouts(page)).toEqual({ label: ['bitmap'] });
});

test('a test page over LPD is "Sent"', async ({ page }) => {
  await openPrintersWith(page, [
    { ...PRINTER_SETTINGS.dotMatrix, ...LPD_SETTINGS },
  ]);
  await pressButton(page, 'Test page, Report printer');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(await getPrintouts(page)).toEqual({ dotMatrix: ['bitmap'] });
});

test('Cancel ends the search for a printer that is switched off', async ({
  page,
}) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.label]);
  await updateSimulatedPrinter(page, 'label', { isPoweredOn: false });
  await pressButton(page, 'Test page, Line A labels');

  await pressButton(page, 'Cancel');

  await expect(page.getByText('Printing cancelled')).toBeVisible();
});

test('cancelling an edited form asks before it discards the changes', async ({
  page,
}) => {
  await openPrintersWith(page, [PRINTER_SETTINGS.receipt]);
  await pressButton(page, 'Edit, Packing desk');
  await page.getByTestId('name').fill('Dispatch');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');

  await expect(page.getByTestId('name')).toHaveValue('Dispatch');
});
