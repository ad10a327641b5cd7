import { expect } from '@playwright/test';
import { buildPrinter } from '../../test/printers/builders';
import { pressButton } from './buttons';
import { openTab } from './phone';

export async function openPrinters(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /Printers.*Find printers/ }).click();
  await expect(page.getByRole('button', { name: 'Add by IP' })).toBeVisible();
}

/** Starts a scan and selects the host whose card contains `text`. */
export async function scanAndSelect(page, text) {
  await pressButton(page, 'Scan');
  await page.getByRole('button').filter({ hasText: text }).click();
}

/** Stores printers on the phone before the app starts. Each entry overrides `buildPrinter`. */
export function storePrinters(page, entries) {
  const printers = entries.map(buildPrinter);
  return page.addInitScript(
    json =>
      localStorage.setItem(
        'asyncStorage:printers',
        localStorage.getItem('asyncStorage:printers') ?? json,
      ),
    JSON.stringify({ formatVersion: 1, printers, recentPrinterIds: [] }),
  );
}

/** `name` is a key of `createFactoryPrinters()`. */
export function updateSimulatedPrinter(page, name, changes) {
  return page.evaluate(
    ([key, values]) => window.preview.simulatedPrinters[key].update(values),
    [name, changes],
  );
}

export function setWifiState(page, state) {
  return page.evaluate(value => window.preview.setWifiState(value), state);
}

/** Returns the kinds of the printouts of each simulated printer that printed something. */
export function getPrintouts(page) {
  return page.evaluate(() =>
    Object.fromEntries(
      Object.entries(window.preview.simulatedPrinters)
        .map(([name, { printouts }]) => [
          name,
          printouts.map(({ kind }) => kind),
        ])
        .filter(([, kinds]) => kinds.length > 0),
    ),
  );
}
