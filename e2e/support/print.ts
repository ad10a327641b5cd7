import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { buildOrderLink } from '../../src/models/orderLink';
import type { PrintTemplateChanges } from '../../src/models/printTemplate';
import { API_URL } from './environment';
import { openLink, openTab } from './phone';

const TEMPLATE_ROW_NAME = /^(Template|範本)/;

/** Presses the current screen's Print button. */
export async function openPrintScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Print|列印)$/ }).click();
}

export async function openAttendancePrint(page: Page): Promise<void> {
  await openTab(page, 'Attendance');
  await openPrintScreen(page);
}

/** Opens the order's link, as a scan of its QR code does, and presses Print. */
export async function openOrderPrint(
  page: Page,
  orderId: string,
): Promise<void> {
  await openLink(page, buildOrderLink(orderId));
  await openPrintScreen(page);
}

/** Opens the first request whose card shows `cardText`, and presses Print. */
export async function openRequestPrint(
  page: Page,
  cardText: RegExp,
): Promise<void> {
  await openTab(page, 'Requests');
  await page.getByRole('button', { name: cardText }).first().click();
  await openPrintScreen(page);
}

export function getTemplateRow(page: Page) {
  return page.getByRole('button', { name: TEMPLATE_ROW_NAME });
}

export async function chooseTemplate(page: Page, name: RegExp): Promise<void> {
  await getTemplateRow(page).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses Export and returns the file that the share sheet's stand-in received. */
export async function exportPdf(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: /^(Export|匯出)$/ }).click();
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    bytes: readFileSync(await download.path()),
  };
}

/** Makes the share sheet's stand-in throw, as a phone without free storage does. */
export function breakFileSharing(page: Page): Promise<void> {
  return page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
}

/** Edits the server's template responses, to stand in for a newer server or another company's setup. */
export function editTemplateResponses(
  page: Page,
  edit: (changes: PrintTemplateChanges) => void,
) {
  return page.route(`${API_URL}/print-templates*`, async route => {
    const response = await route.fetch();
    const json = await response.json();
    edit(json);
    await route.fulfill({ response, json });
  });
}

/** Gives the A4 templates a format version that the app does not know. */
export function makeA4Unreadable({ items }: PrintTemplateChanges): void {
  for (const template of items.filter(({ target }) => target === 'a4')) {
    template.body = JSON.stringify({ formatVersion: 99 });
  }
}
