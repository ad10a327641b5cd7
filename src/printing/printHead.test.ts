import { buildPrinter, PRINTER_SETTINGS } from '../../test/printers/builders';
import {
  DEFAULT_TEMPLATE_KEYS,
  readDefaultTemplate,
} from '../../test/printing/templates';
import { isContentClipped, isTemplateSuitable } from './printHead';

test.each([
  ['orderReceipt80', PRINTER_SETTINGS.receipt, true],
  ['orderReceipt58', PRINTER_SETTINGS.receipt, true],
  ['orderReceipt58', { printableWidthMm: 48 }, true],
  ['orderReceipt80', { printableWidthMm: 48 }, false],
  ['orderReport', PRINTER_SETTINGS.dotMatrix, true],
  ['orderLabel', PRINTER_SETTINGS.a4, false],
])('%s on %j is suitable: %s', (templateKey, settings, isSuitable) => {
  expect(
    isTemplateSuitable(
      readDefaultTemplate(templateKey),
      buildPrinter(settings),
    ),
  ).toBe(isSuitable);
});

test.each(DEFAULT_TEMPLATE_KEYS)('%s is not clipped without offsets', key => {
  const template = readDefaultTemplate(key);
  const printer = buildPrinter(PRINTER_SETTINGS[template.target]);
  expect(isContentClipped(template, printer)).toBe(false);
});

test.each([
  ['orderReport', { offsetXmm: 2.9 }, false],
  ['orderReport', { offsetXmm: 3.5 }, true],
  ['orderReport', { offsetXmm: -3.5 }, true],
  ['orderReport', { offsetYmm: 8 }, true],
  ['orderReceipt80', { offsetYmm: 30 }, false],
  ['orderReceipt80', { offsetYmm: -4 }, true],
  ['orderA4', { offsetXmm: 17 }, false],
])('%s with %j is clipped: %s', (key, offsets, isClipped) => {
  const template = readDefaultTemplate(key);
  const printer = buildPrinter({
    ...PRINTER_SETTINGS[template.target],
    ...offsets,
  });
  expect(isContentClipped(template, printer)).toBe(isClipped);
});
